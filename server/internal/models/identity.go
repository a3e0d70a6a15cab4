package models

import (
	"time"

	"github.com/google/uuid"

	"vanfolk/server/api"
)

// Identity links an Apple or Google subject to an account.
type Identity struct {
	Provider  api.SignInProvider `gorm:"primaryKey"`
	Subject   string             `gorm:"primaryKey"`
	UserID    uuid.UUID
	CreatedAt time.Time
}
