package models

import (
	"time"

	"github.com/google/uuid"

	"vanfolk/server/api"
)

// BuildPost shows or asks about part of a van conversion.
// A trigger derives AnswerCount and AcceptedAnswerID from its visible answers.
type BuildPost struct {
	ID               uuid.UUID
	AuthorID         uuid.UUID
	Author           UserSummary `gorm:"->"`
	Title            string
	Body             string
	Category         api.BuildCategory
	IsQuestion       bool
	AnswerCount      int        `gorm:"->"`
	AcceptedAnswerID *uuid.UUID `gorm:"->"`
	Photos
	Hiding
	CreatedAt time.Time
}
