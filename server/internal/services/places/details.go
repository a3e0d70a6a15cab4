package places

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/visibility"
)

const latestReviewCount = 3

// GetPlace returns a place with its latest reviews.
func (s *Service) GetPlace(ctx context.Context, viewer access.Viewer, id uuid.UUID) (api.Place, error) {
	db := s.DB.WithContext(ctx)
	var place models.Place
	if err := db.Scopes(visibility.FilterByID(visibility.Places, viewer, id)).Take(&place).Error; err != nil {
		return api.Place{}, fmt.Errorf("find place %s: %w", id, err)
	}
	details, err := loadDetails(db, viewer, []models.Place{place})
	return lo.FirstOrEmpty(details), err
}

// loadDetails converts places, and reads their latest reviews and the viewer's own in one statement.
func loadDetails(db *gorm.DB, viewer access.Viewer, places []models.Place) ([]api.Place, error) {
	placeIDs := lo.Map(places, func(place models.Place, _ int) uuid.UUID { return place.ID })
	rankedReviews := db.Table("reviews").
		Select("*, row_number() OVER (PARTITION BY place_id ORDER BY visit_month DESC, id DESC) AS recency_rank").
		Where("place_id = ANY (?)", pq.Array(placeIDs)).Scopes(visibility.FilterRows(visibility.Reviews, viewer))
	var reviews []models.Review
	err := db.Table("(?) AS reviews", rankedReviews).InnerJoins("Author").
		Where("recency_rank <= ? OR author_id = ?", latestReviewCount, viewer.ID).Order("recency_rank").Find(&reviews).Error
	if err != nil {
		return nil, fmt.Errorf("find latest reviews of %d places: %w", len(places), err)
	}
	reviewsByPlace := lo.GroupBy(reviews, func(review models.Review) uuid.UUID { return review.PlaceID })
	return lo.Map(places, func(place models.Place, _ int) api.Place {
		detail := convertPlace(viewer, place)
		attachReviews(&detail, viewer, reviewsByPlace[place.ID])
		return detail
	}), nil
}

func attachReviews(place *api.Place, viewer access.Viewer, reviews []models.Review) {
	for _, review := range reviews {
		if len(place.LatestReviews) < latestReviewCount {
			place.LatestReviews = append(place.LatestReviews, convertReview(review))
		}
		if place.LatestVisitMonth == nil && !review.IsHidden() {
			place.LatestVisitMonth = &review.VisitMonth
		}
		if review.AuthorID == viewer.ID {
			place.OwnReview = new(convertReview(review))
		}
	}
}

func convertPlace(viewer access.Viewer, place models.Place) api.Place {
	summary := place.ToSummary()
	return api.Place{
		ID:                 place.ID,
		Name:               place.Name,
		Type:               place.Type,
		Lat:                place.Lat,
		Lon:                place.Lon,
		Country:            place.Country,
		Town:               place.Town,
		Description:        place.Description,
		Amenities:          summary.Amenities,
		IsFree:             place.IsFree,
		PriceText:          place.PriceText,
		MaxHeightM:         place.MaxHeightM,
		MaxWidthM:          place.MaxWidthM,
		MaxLengthM:         place.MaxLengthM,
		MaxWeightT:         place.MaxWeightT,
		MaxStayHours:       place.MaxStayHours,
		IsOvernightAllowed: place.IsOvernightAllowed,
		URL:                place.URL,
		PhotoKeys:          place.PhotoKeys,
		CoverKey:           summary.CoverKey,
		CoverBlurhash:      lo.EmptyableToPtr(place.CoverBlurhash),
		Rating:             summary.Rating,
		ReviewCount:        place.ReviewCount,
		LatestReviews:      []api.Review{},
		Source:             lo.Ternary(place.ImportKey == nil, api.PlaceSourceMember, api.PlaceSourceOsm),
		SubmitterID:        viewer.GetVisibleSubmitterID(place.Submission),
		Status:             summary.Status,
		RejectReason:       place.RejectReason,
		HiddenReason:       place.HiddenReason,
	}
}
