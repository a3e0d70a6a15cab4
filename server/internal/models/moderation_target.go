package models

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"vanfolk/server/api"
)

// ModerationTarget is a row of the read-only view over every kind of item that can be reported.
type ModerationTarget struct {
	TargetType api.TargetType
	TargetID   uuid.UUID
	// OwnerID is nil for an event or place without a submitter.
	OwnerID *uuid.UUID
	// ParentID is the post of an answer or the place of a review. Title is then the parent's.
	ParentID  *uuid.UUID
	Title     string
	Body      string
	PhotoKeys pq.StringArray `gorm:"type:text[]"`
	// Status is the status column of the item's own table, if it has one.
	Status       string
	RejectReason *string
	Hiding
	CreatedAt time.Time
	// Revision changes with every update of the item.
	Revision string
}

// TableName implements schema.Tabler, also for the row types that embed ModerationTarget.
func (ModerationTarget) TableName() string { return "moderation_targets" }
