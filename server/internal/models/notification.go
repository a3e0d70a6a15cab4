package models

import (
	"time"

	"github.com/google/uuid"

	"vanfolk/server/api"
)

// Notification is an entry in a member's inbox.
type Notification struct {
	ID          uuid.UUID
	UserID      uuid.UUID
	Kind        api.NotificationKind
	TargetType  api.TargetType
	TargetID    uuid.UUID
	ParentID    *uuid.UUID
	Title       string
	ActorID     *uuid.UUID
	Actor       *UserSummary `gorm:"->"`
	Reason      *string
	IsAutomatic bool
	IsRead      bool
	CreatedAt   time.Time
}
