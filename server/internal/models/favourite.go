package models

import (
	"time"

	"github.com/google/uuid"
)

// Favourite is a place that a member saved.
type Favourite struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	PlaceID   uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time
}
