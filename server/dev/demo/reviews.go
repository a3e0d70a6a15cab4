package demo

import (
	"vanfolk/server/api"
	"vanfolk/server/internal/models"
)

type reviewRecord struct {
	Rating int
	Body   string
}

func (d *dataset) addReviews() {
	recordsByType := mustLoadData[map[api.PlaceType][]reviewRecord]("reviews")
	for _, place := range d.places.rows {
		if place.Status != api.SubmissionStatusApproved {
			continue
		}
		reviewCount := d.random.IntN(4)
		if len(place.PhotoKeys) > 0 {
			reviewCount += 3
		}
		records := sampleItems(d.random, recordsByType[place.Type], reviewCount)
		for index, authorID := range d.sampleMembers(reviewCount) {
			createdAt := d.now.AddDate(0, 0, -1-d.random.IntN(establishedAgeDays-1))
			d.reviews = append(d.reviews, models.Review{
				ID:         deriveID("review", place.ID, authorID),
				PlaceID:    place.ID,
				AuthorID:   authorID,
				Rating:     records[index].Rating,
				Body:       records[index].Body,
				VisitMonth: createdAt.Format("2006-01"),
				CreatedAt:  createdAt,
			})
		}
	}
}
