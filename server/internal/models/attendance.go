package models

import (
	"time"

	"github.com/google/uuid"
)

// Attendance records that a member goes to an event.
type Attendance struct {
	UserID  uuid.UUID   `gorm:"primaryKey"`
	User    UserSummary `gorm:"->"`
	EventID uuid.UUID   `gorm:"primaryKey"`
	// IsListed shows the attendee's name to other members.
	IsListed  bool
	CreatedAt time.Time
}
