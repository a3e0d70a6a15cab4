package events

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/pagination"
	"vanfolk/server/internal/visibility"
)

// GetEvent returns an event. Only a signed-in member gets its listed attendees.
func (s *Service) GetEvent(ctx context.Context, viewer access.Viewer, id uuid.UUID) (api.Event, error) {
	db := s.DB.WithContext(ctx)
	var row eventRow
	err := db.Table("events").Select("events.*, is_listed").
		Scopes(joinOwnAttendance(viewer), visibility.FilterByID(visibility.Events, viewer, id)).Take(&row).Error
	if err != nil {
		return api.Event{}, fmt.Errorf("find event %s: %w", id, err)
	}
	attendees := api.UserSummaryPage{Items: []api.UserSummary{}}
	if !viewer.IsGuest() && row.AttendeeCount > 0 {
		attendees, err = findAttendeePage(db, viewer, id, pagination.Request{})
	}
	summary := convertSummary(row)
	return api.Event{
		ID:            row.ID,
		SubmitterID:   viewer.GetVisibleSubmitterID(row.Submission),
		Name:          row.Name,
		Keywords:      row.Keywords,
		Kind:          row.Kind,
		StartDate:     summary.StartDate,
		EndDate:       summary.EndDate,
		Venue:         row.Venue,
		Lat:           row.Lat,
		Lon:           row.Lon,
		Country:       row.Country,
		URL:           row.URL,
		Description:   row.Description,
		AttendeeCount: row.AttendeeCount,
		Attendees:     attendees,
		OwnAttendance: summary.OwnAttendance,
		Status:        summary.Status,
		RejectReason:  row.RejectReason,
		HiddenReason:  row.HiddenReason,
	}, err
}
