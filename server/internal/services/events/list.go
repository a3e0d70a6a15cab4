package events

import (
	"context"
	"fmt"
	"time"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/database"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/pagination"
	"vanfolk/server/internal/visibility"
)

// eventRow is an event with the viewer's attendance. IsListed is nil if the viewer does not attend.
type eventRow struct {
	models.Event
	IsListed *bool
}

const summaryColumns = "id, name, kind, start_date, end_date, venue, lat, lon, country, attendee_count, status, hidden_at, is_listed"

var startDateOrder = pagination.Order[eventRow]{
	Columns: []string{"start_date", "id"},
	GetKey:  func(row *eventRow) []any { return []any{&row.StartDate, &row.ID} },
}

// ListEvents returns one page of events, and with the first page the spans of params.CalendarMonth.
func (s *Service) ListEvents(ctx context.Context, viewer access.Viewer, params api.ListEventsParams) (api.EventPage, error) {
	db := s.DB.WithContext(ctx)
	query := filterEvents(db, viewer, params).Select(summaryColumns).Scopes(joinOwnAttendance(viewer))
	if params.From != nil {
		query = query.Where("end_date >= ?", params.From.Time)
	}
	if params.To != nil {
		query = query.Where("start_date <= ?", params.To.Time)
	}
	request := pagination.Request{Cursor: params.Cursor, Limit: params.Limit}
	items, nextCursor, err := pagination.FindPage(query, startDateOrder, request, convertSummary)
	page := api.EventPage{Items: items, NextCursor: nextCursor}
	if err != nil || params.CalendarMonth == nil || params.Cursor != nil {
		return page, err
	}
	spans, err := findSpans(filterEvents(db, viewer, params), *params.CalendarMonth)
	page.Spans = &spans
	return page, err
}

// filterEvents applies the filters that the list and the calendar share.
func filterEvents(db *gorm.DB, viewer access.Viewer, params api.ListEventsParams) *gorm.DB {
	query := db.Table("events").Scopes(visibility.FilterRows(visibility.Events, viewer))
	if !lo.FromPtr(params.Past) {
		query = query.Where("end_date >= ?", lo.FromPtrOr(params.Today, api.Date{Time: db.NowFunc()}).Time)
	}
	if params.Country != nil {
		query = query.Where("country = ?", *params.Country)
	}
	if params.Kind != nil {
		query = query.Where("kind = ?", *params.Kind)
	}
	if params.Q != nil {
		query = query.Scopes(database.MatchSearchText("search_text", *params.Q))
	}
	return query
}

// findSpans returns the distinct date ranges that overlap month, which bounds the response
// however many events the month has.
func findSpans(query *gorm.DB, month api.Month) ([]api.EventSpan, error) {
	firstDay, err := time.Parse("2006-01", month)
	if err != nil {
		return nil, fmt.Errorf("parse calendarMonth: %w", err)
	}
	var events []models.Event
	err = query.Distinct("start_date", "end_date", "kind").
		Where("end_date >= ? AND start_date < ?", firstDay, firstDay.AddDate(0, 1, 0)).
		Order("start_date, end_date, kind").Find(&events).Error
	if err != nil {
		return nil, fmt.Errorf("find event spans of %s: %w", month, err)
	}
	return lo.Map(events, func(event models.Event, _ int) api.EventSpan {
		return api.EventSpan{Kind: event.Kind, StartDate: api.Date{Time: event.StartDate}, EndDate: api.Date{Time: event.EndDate}}
	}), nil
}

func joinOwnAttendance(viewer access.Viewer) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return db.Joins("LEFT JOIN attendances ON event_id = events.id AND user_id = ?", viewer.ID)
	}
}

func convertSummary(row eventRow) api.EventSummary {
	summary := row.ToSummary()
	if row.IsListed != nil {
		summary.OwnAttendance = &api.Attendance{IsListed: *row.IsListed}
	}
	return summary
}
