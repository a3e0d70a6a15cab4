package models

import (
	"time"

	"github.com/google/uuid"
)

// Block records that one member blocked another.
type Block struct {
	BlockerID uuid.UUID `gorm:"primaryKey"`
	BlockedID uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time
}
