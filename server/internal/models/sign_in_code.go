package models

import (
	"time"

	"vanfolk/server/api"
)

// SignInCode is a mailed code that has not been used. Both hashes are keyed.
type SignInCode struct {
	EmailHash string `gorm:"primaryKey"`
	CodeHash  string `gorm:"primaryKey"`
	// Language becomes the language of an account that the code creates.
	Language  api.Language
	ExpiresAt time.Time
}
