package events

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/pagination"
	"vanfolk/server/internal/visibility"
)

var attendeeOrder = pagination.Order[models.Attendance]{
	Columns: []string{"attendances.created_at", "user_id"},
	GetKey:  func(attendance *models.Attendance) []any { return []any{&attendance.CreatedAt, &attendance.UserID} },
}

// SetAttendance records that the viewer attends an event.
func (s *Service) SetAttendance(ctx context.Context, viewer access.Viewer, eventID uuid.UUID, input api.Attendance) (api.Event, error) {
	db := s.DB.WithContext(ctx)
	if err := visibility.CheckVisible(db, visibility.Events, viewer, eventID); err != nil {
		return api.Event{}, err
	}
	attendance := models.Attendance{UserID: viewer.ID, EventID: eventID, IsListed: input.IsListed}
	if err := db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&attendance).Error; err != nil {
		return api.Event{}, fmt.Errorf("save attendance of event %s: %w", eventID, err)
	}
	return s.GetEvent(ctx, viewer, eventID)
}

// DeleteAttendance removes the viewer's attendance, if there is one.
func (s *Service) DeleteAttendance(ctx context.Context, viewer access.Viewer, eventID uuid.UUID) (api.Event, error) {
	err := s.DB.WithContext(ctx).Delete(&models.Attendance{}, "user_id = ? AND event_id = ?", viewer.ID, eventID).Error
	if err != nil {
		return api.Event{}, fmt.Errorf("delete attendance of event %s: %w", eventID, err)
	}
	return s.GetEvent(ctx, viewer, eventID)
}

// ListAttendees returns one page of the attendees who chose to be listed.
func (s *Service) ListAttendees(
	ctx context.Context, viewer access.Viewer, eventID uuid.UUID, request pagination.Request,
) (api.UserSummaryPage, error) {
	db := s.DB.WithContext(ctx)
	if err := visibility.CheckVisible(db, visibility.Events, viewer, eventID); err != nil {
		return api.UserSummaryPage{}, err
	}
	return findAttendeePage(db, viewer, eventID, request)
}

func findAttendeePage(db *gorm.DB, viewer access.Viewer, eventID uuid.UUID, request pagination.Request) (api.UserSummaryPage, error) {
	query := db.InnerJoins("User").Where("event_id = ? AND is_listed", eventID).
		Scopes(visibility.ExcludeBlockedUsers("user_id", viewer))
	convertAttendee := func(attendance models.Attendance) api.UserSummary { return attendance.User.ToAPI() }
	items, nextCursor, err := pagination.FindPage(query, attendeeOrder, request, convertAttendee)
	return api.UserSummaryPage{Items: items, NextCursor: nextCursor}, err
}
