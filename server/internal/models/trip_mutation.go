package models

import (
	"time"

	"github.com/google/uuid"
)

// TripMutation records the version that one save of a trip produced.
type TripMutation struct {
	OwnerID   uuid.UUID `gorm:"primaryKey"`
	TripID    uuid.UUID `gorm:"primaryKey"`
	ID        uuid.UUID `gorm:"primaryKey"`
	Version   int
	CreatedAt time.Time
}
