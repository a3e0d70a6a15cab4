package models

import (
	"time"

	"github.com/google/uuid"
)

// Answer is a reply to a build post.
type Answer struct {
	ID         uuid.UUID
	PostID     uuid.UUID
	AuthorID   uuid.UUID
	Author     UserSummary `gorm:"->"`
	Body       string
	IsAccepted bool
	// SortRank is generated: 0 for the accepted answer, else 1.
	SortRank int16 `gorm:"->"`
	Hiding
	CreatedAt time.Time
}
