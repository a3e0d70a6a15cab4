package models

import "vanfolk/server/api"

// ToAccount returns the API representation that only the user may see.
func (user User) ToAccount() api.Account {
	return api.Account{
		ID:                   user.ID,
		Email:                user.Email,
		DisplayName:          user.DisplayName,
		IsProfileComplete:    user.DisplayName != "",
		AvatarURL:            BuildAvatarURL(user.AvatarKey),
		Bio:                  user.Bio,
		Country:              user.Country,
		VanType:              user.VanType,
		VehicleDimensions:    user.VehicleDimensions,
		Language:             user.Language,
		IsMessageMailEnabled: user.IsMessageMailEnabled,
		Role:                 user.Role,
		Status:               user.Status,
		SuspensionReason:     user.SuspensionReason,
		CreatedAt:            user.CreatedAt,
	}
}
