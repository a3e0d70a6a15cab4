package models

import (
	"time"

	"github.com/google/uuid"

	"vanfolk/server/api"
)

// User is an account. Its Hiding applies to the bio and the avatar.
type User struct {
	ID    uuid.UUID
	Email *string
	// DisplayName is empty until profile setup.
	DisplayName          string
	AvatarKey            *string
	Bio                  string
	Country              *string
	VanType              api.VanType
	VehicleDimensions    api.VehicleDimensions `gorm:"embedded;embeddedPrefix:vehicle_"`
	Language             api.Language
	IsMessageMailEnabled bool
	Role                 api.Role
	Status               api.UserStatus
	SuspensionReason     *string
	Hiding
	CreatedAt time.Time
}

// NewUser returns an active member with the default settings and no profile.
func NewUser() User {
	return User{
		ID:                   NewID(),
		VanType:              api.VanTypeOther,
		Language:             api.LanguageEn,
		IsMessageMailEnabled: true,
		Role:                 api.RoleMember,
		Status:               api.UserStatusActive,
	}
}
