package models

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"vanfolk/server/api"
)

// Event is a show or meetup. StartDate and EndDate are calendar dates, held as midnight UTC.
type Event struct {
	ID          uuid.UUID
	Name        string
	Keywords    pq.StringArray `gorm:"type:text[]"`
	Kind        api.EventKind
	StartDate   time.Time
	EndDate     time.Time
	Venue       string
	Lat         float64
	Lon         float64
	Country     string
	URL         *string
	Description string
	// AttendeeCount is maintained by a trigger.
	AttendeeCount int `gorm:"->"`
	Submission
	CreatedAt time.Time
}

// ToSummary returns the API representation for lists, without the viewer's attendance.
func (event Event) ToSummary() api.EventSummary {
	return api.EventSummary{
		ID:            event.ID,
		Name:          event.Name,
		Kind:          event.Kind,
		StartDate:     api.Date{Time: event.StartDate},
		EndDate:       api.Date{Time: event.EndDate},
		Venue:         event.Venue,
		Lat:           event.Lat,
		Lon:           event.Lon,
		Country:       event.Country,
		AttendeeCount: event.AttendeeCount,
		Status:        event.GetStatus(),
	}
}
