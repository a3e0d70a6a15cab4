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

// ListScanTargets implements database.DirectRow for summaryColumns.
func (row *eventRow) ListScanTargets() []any {
	return []any{
		&row.ID, &row.Name, &row.Kind, &row.StartDate, &row.EndDate, &row.Venue, &row.Lat, &row.Lon, &row.Country,
		&row.AttendeeCount, &row.Status, &row.HiddenAt, &row.IsListed,
	}
}

var startDateOrder = pagination.Order[eventRow]{
	Columns: []string{"start_date", "id"},
	GetKey:  func(row *eventRow) []any { return []any{&row.StartDate, &row.ID} },
}

// ListEvents returns one page of events, and with the first page the spans of params.CalendarMonth.
func (s *Service) ListEvents(ctx context.Context, viewer access.Viewer, params api.ListEventsParams) (api.EventPage, error) {
	db := s.DB.WithContext(ctx)
	query := filterEvents(db, viewer, params).Select(summaryColumns).Scopes(joinOwnAttendance(viewer))
	request := pagination.Request{Cursor: params.Cursor, Limit: params.Limit}
	items, nextCursor, err := pagination.FindPage(query, startDateOrder, request, convertSummary)
	page := api.EventPage{Items: items, NextCursor: nextCursor}
	if err != nil || params.CalendarMonth == nil || params.Cursor != nil {
		return page, err
	}
	spans, err := findSpans(db, viewer, params)
	page.Spans = &spans
	return page, err
}

func filterEvents(db *gorm.DB, viewer access.Viewer, params api.ListEventsParams) *gorm.DB {
	query := db.Table("events").Scopes(visibility.FilterRows(visibility.Events, viewer))
	minEndDate := lo.FromPtr(params.From).Time
	if !lo.FromPtr(params.Past) {
		minEndDate = lo.Latest(minEndDate, lo.FromPtrOr(params.Today, api.Date{Time: db.NowFunc()}).Time)
	}
	if !minEndDate.IsZero() {
		// The second condition follows from the first and lets the index scan start after the past events.
		query = query.Where("end_date >= ? AND start_date >= ?::date - (SELECT max(end_date - start_date) FROM events)", minEndDate, minEndDate)
	}
	if params.To != nil {
		query = query.Where("start_date <= ?", params.To.Time)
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

// findSpans returns the distinct date ranges that overlap params.CalendarMonth,
// which bounds the response however many events the month has.
func findSpans(db *gorm.DB, viewer access.Viewer, params api.ListEventsParams) ([]api.EventSpan, error) {
	month := *params.CalendarMonth
	firstDay, err := time.Parse("2006-01", month)
	if err != nil {
		return nil, fmt.Errorf("parse calendarMonth: %w", err)
	}
	params.From, params.To = &api.Date{Time: firstDay}, &api.Date{Time: firstDay.AddDate(0, 1, -1)}
	var events []models.Event
	err = filterEvents(db, viewer, params).Distinct("start_date", "end_date", "kind").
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
