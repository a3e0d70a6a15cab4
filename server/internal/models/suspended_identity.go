package models

import "time"

// SuspendedIdentity keeps a suspension in force after its account was deleted.
type SuspendedIdentity struct {
	// IdentityHash is the keyed hash of an email address or of a provider's subject.
	IdentityHash string `gorm:"primaryKey"`
	Reason       *string
	CreatedAt    time.Time
}
