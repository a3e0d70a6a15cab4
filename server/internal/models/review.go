package models

import (
	"time"

	"github.com/google/uuid"
)

// Review is a member's one rating of a place.
type Review struct {
	ID       uuid.UUID
	PlaceID  uuid.UUID
	AuthorID uuid.UUID
	Author   UserSummary `gorm:"->"`
	Rating   int
	Body     string
	// VisitMonth has the form YYYY-MM.
	VisitMonth string
	Hiding
	CreatedAt time.Time
}
