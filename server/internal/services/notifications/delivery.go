package notifications

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/realtime"
)

// signalFrame makes an app refetch its inbox and its unread counts.
const signalFrame = "notification:new"

// StoreNotification adds notification to its member's inbox. Call PublishSignal after tx commits.
func StoreNotification(tx *gorm.DB, notification models.Notification) error {
	notification.ID = models.NewID()
	if err := tx.Create(&notification).Error; err != nil {
		return fmt.Errorf("create %s notification for user %s: %w", notification.Kind, notification.UserID, err)
	}
	return nil
}

// PublishSignal tells the open apps of userID that their inbox has a new notification.
func PublishSignal(ctx context.Context, hub *realtime.Hub, userID uuid.UUID, kind api.NotificationKind) {
	hub.Publish(ctx, signalFrame, api.NotificationSignal{Kind: &kind}, userID)
}
