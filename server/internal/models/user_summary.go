package models

import (
	"github.com/google/uuid"

	"vanfolk/server/api"
)

// UserSummary is the part of a user that appears beside their content.
// Associations use it so that a join never loads a private column.
type UserSummary struct {
	ID              uuid.UUID
	DisplayName     string
	PublicAvatarKey *string
}

// TableName implements schema.Tabler.
func (UserSummary) TableName() string { return "users" }

// ToAPI returns the API representation.
func (user UserSummary) ToAPI() api.UserSummary {
	return api.UserSummary{ID: user.ID, DisplayName: user.DisplayName, AvatarURL: BuildAvatarURL(user.PublicAvatarKey)}
}

// BuildAvatarURL returns the API path of the avatar with key, or nil without a key.
func BuildAvatarURL(key *string) *string {
	if key == nil {
		return nil
	}
	return new("/media/" + *key)
}
