package notifications

import (
	"context"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/pagination"
	"vanfolk/server/internal/services/messages"
)

var inboxOrder = pagination.Order[models.Notification]{
	Columns:      []string{"notifications.created_at", "notifications.id"},
	IsDescending: true,
	GetKey:       func(row *models.Notification) []any { return []any{&row.CreatedAt, &row.ID} },
}

// appealableKinds carry the contact address.
var appealableKinds = []api.NotificationKind{
	api.NotificationKindRejected, api.NotificationKindHidden, api.NotificationKindSuspended,
}

// ListNotifications returns one page of the viewer's inbox.
func (s *Service) ListNotifications(ctx context.Context, viewer access.Viewer, request pagination.Request) (api.NotificationPage, error) {
	items, nextCursor, err := pagination.FindPage(s.queryInbox(ctx, viewer).Joins("Actor"), inboxOrder, request, s.convertNotification)
	return api.NotificationPage{Items: items, NextCursor: nextCursor}, err
}

// GetUnreadCounts returns the numbers on the header's two badges.
func (s *Service) GetUnreadCounts(ctx context.Context, viewer access.Viewer) (api.UnreadCounts, error) {
	var count int64
	if err := s.queryInbox(ctx, viewer).Where("NOT is_read").Count(&count).Error; err != nil {
		return api.UnreadCounts{}, fmt.Errorf("count unread notifications of user %s: %w", viewer.ID, err)
	}
	messageCount, err := messages.CountUnreadMessages(ctx, s.DB, viewer)
	return api.UnreadCounts{MessageCount: messageCount, NotificationCount: int(count)}, err
}

// MarkRead marks the notifications created at or before until, so that one that the app has not
// shown yet stays unread. It signals a change to the viewer's other devices.
func (s *Service) MarkRead(ctx context.Context, viewer access.Viewer, until time.Time) error {
	result := s.queryInbox(ctx, viewer).Where("NOT is_read AND created_at <= ?", until).Update("is_read", true)
	if result.Error != nil {
		return fmt.Errorf("mark notifications of user %s as read: %w", viewer.ID, result.Error)
	}
	if result.RowsAffected > 0 {
		s.Hub.PublishToOtherSessions(ctx, signalFrame, api.NotificationSignal{}, viewer.ID, viewer.SessionID)
	}
	return nil
}

func (s *Service) queryInbox(ctx context.Context, viewer access.Viewer) *gorm.DB {
	return s.DB.WithContext(ctx).Model(&models.Notification{}).Where("user_id = ?", viewer.ID).
		Where("NOT EXISTS (SELECT FROM blocks WHERE blocker_id = user_id AND blocked_id = actor_id)")
}

func (s *Service) convertNotification(row models.Notification) api.Notification {
	notification := api.Notification{
		ID:          row.ID,
		Kind:        row.Kind,
		TargetType:  row.TargetType,
		TargetID:    row.TargetID,
		ParentID:    row.ParentID,
		Title:       row.Title,
		Reason:      row.Reason,
		IsAutomatic: row.IsAutomatic,
		IsRead:      row.IsRead,
		CreatedAt:   row.CreatedAt,
	}
	if row.Actor != nil {
		notification.Actor = new(row.Actor.ToAPI())
	}
	if slices.Contains(appealableKinds, row.Kind) {
		notification.ContactEmail = &s.Config.ContactEmail
	}
	return notification
}
