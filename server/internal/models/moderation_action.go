package models

import (
	"time"

	"github.com/google/uuid"

	"vanfolk/server/api"
)

// ModerationAction is an entry in the moderation log.
type ModerationAction struct {
	ID         uuid.UUID
	Action     api.RecordedActionKind
	TargetType api.TargetType
	TargetID   uuid.UUID
	// ParentID is the post of an answer or the place of a review.
	ParentID *uuid.UUID
	// Title is empty once the target's owner has deleted the account.
	Title       string
	OwnerID     *uuid.UUID
	ModeratorID *uuid.UUID
	Reason      *string
	IsAutomatic bool
	CreatedAt   time.Time
}
