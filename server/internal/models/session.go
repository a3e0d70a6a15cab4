package models

import (
	"time"

	"github.com/google/uuid"
)

// Session is one signed-in device. Deleting the row revokes its token.
type Session struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	LastUsedAt time.Time
	CreatedAt  time.Time
}
