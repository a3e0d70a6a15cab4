package moderation

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/pagination"
)

type queueRow struct {
	models.ModerationTarget
	QueuedAt time.Time
	Owner    *models.User
	Event    *models.Event     `gorm:"foreignKey:TargetID"`
	Place    *models.Place     `gorm:"foreignKey:TargetID"`
	History  api.AuthorHistory `gorm:"serializer:json"`
	Reports  []api.Report      `gorm:"serializer:json"`
}

// An automatic hiding is not a moderator's finding, so the author's history does not count it.
const queueColumns = `moderation_targets.*, queued_at,
	(
		SELECT json_build_object(
			'approvedCount', count(*) FILTER (WHERE action = 'approve'),
			'rejectedCount', count(*) FILTER (WHERE action = 'reject'),
			'hiddenCount', count(*) FILTER (WHERE action = 'hide' AND NOT is_automatic),
			'suspensionCount', count(*) FILTER (WHERE action = 'suspend')
		)
		FROM moderation_actions WHERE owner_id = moderation_targets.owner_id
	) AS history,
	(
		SELECT coalesce(json_agg(json_build_object(
			'id', id, 'reporterId', reporter_id, 'targetType', target_type, 'targetId', target_id, 'reason', reason,
			'note', note, 'status', status, 'messages', messages, 'photoMatch', photo_match,
			'deletedItem', deleted_item, 'createdAt', created_at
		) ORDER BY created_at), '[]')
		FROM reports
		WHERE status = 'open' AND (target_id, target_type) = (moderation_targets.target_id, moderation_targets.target_type)
	) AS reports`

const countsSQL = `SELECT
	(SELECT count(*) FROM events WHERE status = 'pending') AS event_count,
	(SELECT count(*) FROM places WHERE status = 'pending') AS place_count,
	(SELECT count(*) FROM (SELECT DISTINCT target_id, target_type FROM reports WHERE status = 'open') AS items) AS reported_item_count`

// oldestReportsSQL selects the oldest open report on each item. Unlike GROUP BY, it lets a page
// stop reading the reports after its last item.
const oldestReportsSQL = `SELECT target_id, target_type, created_at AS queued_at FROM reports
	WHERE status = 'open' AND id = (
		SELECT id FROM reports AS sibling
		WHERE status = 'open' AND (target_id, target_type) = (reports.target_id, reports.target_type)
		ORDER BY created_at, id LIMIT 1
	)
	ORDER BY queued_at, target_id`

var queueOrder = pagination.Order[queueRow]{
	Columns: []string{"queued_at", "target_id"},
	GetKey:  func(row *queueRow) []any { return []any{&row.QueuedAt, &row.TargetID} },
}

// ListPendingItems returns one page of the events or places that await review.
func (s *Service) ListPendingItems(ctx context.Context, targetType api.TargetType, request pagination.Request) (api.ModerationQueue, error) {
	db := s.DB.WithContext(ctx)
	query := db.Joins("CROSS JOIN LATERAL (SELECT created_at AS queued_at) AS queue").
		Where("target_type = ? AND moderation_targets.status = 'pending'", targetType)
	return findQueuePage(db, query, request)
}

// ListReportedItems returns one page of the items with open reports.
func (s *Service) ListReportedItems(ctx context.Context, request pagination.Request) (api.ModerationQueue, error) {
	db := s.DB.WithContext(ctx)
	query := db.Joins("JOIN (" + oldestReportsSQL + ") AS queue USING (target_id, target_type)")
	return findQueuePage(db, query, request)
}

// findQueuePage takes a query on moderation_targets that defines the column queued_at.
func findQueuePage(db, query *gorm.DB, request pagination.Request) (api.ModerationQueue, error) {
	query = query.Select(queueColumns).Joins("Owner").Joins("Event").Joins("Place")
	items, nextCursor, err := pagination.FindPage(query, queueOrder, request, convertQueueRow)
	queue := api.ModerationQueue{Items: items, NextCursor: nextCursor}
	if err != nil {
		return queue, err
	}
	if err := db.Raw(countsSQL).Scan(&queue.Counts).Error; err != nil {
		return queue, fmt.Errorf("count moderation queues: %w", err)
	}
	return queue, nil
}

func convertQueueRow(row queueRow) api.ModerationItem {
	item := api.ModerationItem{
		TargetType: row.TargetType,
		TargetID:   row.TargetID,
		ParentID:   row.ParentID,
		Title:      row.Title,
		Body:       row.Body,
		PhotoKeys:  row.PhotoKeys,
		IsHidden:   row.IsHidden(),
		QueuedAt:   row.QueuedAt,
		Reports:    row.Reports,
		Revision:   &row.Revision,
	}
	for index, report := range item.Reports {
		// PostgreSQL writes JSON timestamps in the session's time zone.
		item.Reports[index].CreatedAt = report.CreatedAt.UTC()
	}
	if row.TargetType == api.TargetTypeEvent {
		item.Event = new(row.Event.ToSummary())
		item.Body = joinLines(strings.Join(row.Event.Keywords, ", "), row.Body)
	}
	if row.TargetType == api.TargetTypePlace {
		item.Place = new(row.Place.ToSummary())
		item.Body = joinLines(lo.FromPtr(row.Place.PriceText), row.Body)
	}
	if owner := row.Owner; owner != nil {
		row.History.User = api.UserSummary{ID: owner.ID, DisplayName: owner.DisplayName, AvatarURL: models.BuildAvatarURL(owner.AvatarKey)}
		row.History.Status, row.History.CreatedAt = owner.Status, owner.CreatedAt
		item.Author = &row.History
	}
	return item
}

func joinLines(lines ...string) string {
	return strings.Join(lo.Compact(lines), "\n")
}
