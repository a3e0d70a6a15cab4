package models

import "github.com/google/uuid"

// AppleToken is the refresh token of one Sign in with Apple. It is stored only to be revoked.
type AppleToken struct {
	ID                    uuid.UUID
	Subject               string
	ClientID              string
	EncryptedRefreshToken []byte
}
