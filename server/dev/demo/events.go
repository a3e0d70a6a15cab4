package demo

import (
	"strings"
	"time"

	"vanfolk/server/api"
	"vanfolk/server/internal/geodata"
	"vanfolk/server/internal/models"
)

type eventRecord struct {
	Name        string
	Kind        api.EventKind
	Days        [2]int
	Venue       string
	Keywords    []string
	Description string
	Location    townRecord       `yaml:",inline"`
	Submission  submissionRecord `yaml:",inline"`
}

func (d *dataset) addEvents() {
	for _, record := range mustLoadData[[]eventRecord]("events") {
		point := record.Location.mustFindPoint()
		event := models.Event{
			ID:          deriveID("event", record.Name),
			Name:        record.Name,
			Keywords:    record.Keywords,
			Kind:        record.Kind,
			StartDate:   d.getDate(record.Days[0]),
			EndDate:     d.getDate(record.Days[1]),
			Venue:       record.Venue + ", " + record.Location.Town,
			Lat:         point.Lat(),
			Lon:         point.Lon(),
			Country:     record.Location.Country,
			URL:         new("https://example.org/" + strings.ReplaceAll(geodata.BuildSearchKey(record.Name), " ", "-")),
			Description: record.Description,
		}
		event.Submission, event.CreatedAt = d.buildSubmission(record.Submission)
		d.events.addRow(event.Name, event)
		d.recordEventDecision(event)
		if event.Status == api.SubmissionStatusApproved {
			d.addAttendances(event)
		}
	}
}

func (d *dataset) addAttendances(event models.Event) {
	for index, userID := range d.sampleMembers(3 + d.random.IntN(11)) {
		d.attendances = append(d.attendances, models.Attendance{
			UserID:    userID,
			EventID:   event.ID,
			IsListed:  index%3 != 2,
			CreatedAt: event.CreatedAt.Add(time.Duration(index+1) * day),
		})
	}
}
