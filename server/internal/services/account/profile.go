package account

import (
	"context"
	"fmt"

	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/services/media"
	"vanfolk/server/internal/validation"
)

// editableFields holds the properties of the AccountPatch schema.
type editableFields struct {
	DisplayName          string                `json:"displayName"`
	AvatarKey            *string               `json:"avatarKey"`
	Bio                  string                `json:"bio"`
	Country              *string               `json:"country"`
	VanType              api.VanType           `json:"vanType"`
	VehicleDimensions    api.VehicleDimensions `json:"vehicleDimensions" gorm:"embedded;embeddedPrefix:vehicle_"`
	Language             api.Language          `json:"language"`
	IsMessageMailEnabled bool                  `json:"isMessageMailEnabled"`
}

// GetAccount returns the viewer's account.
func (s *Service) GetAccount(ctx context.Context, viewer access.Viewer) (api.Account, error) {
	var user models.User
	if err := s.DB.WithContext(ctx).Take(&user, "id = ?", viewer.ID).Error; err != nil {
		return api.Account{}, fmt.Errorf("find user %s: %w", viewer.ID, err)
	}
	return user.ToAccount(), nil
}

// UpdateAccount changes the viewer's profile and settings.
func (s *Service) UpdateAccount(ctx context.Context, viewer access.Viewer, patch api.AccountPatch) (api.Account, error) {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var current editableFields
		err := tx.Table("users").Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&current, "id = ?", viewer.ID).Error
		if err != nil {
			return err
		}
		patched, err := validation.ApplyPatch(current, patch)
		if err != nil {
			return err
		}
		if err := checkProfileChange(tx, viewer, current, patched); err != nil {
			return err
		}
		return tx.Table("users").Where("id = ?", viewer.ID).Select("*").Updates(&patched).Error
	})
	if err != nil {
		return api.Account{}, fmt.Errorf("update user %s: %w", viewer.ID, err)
	}
	return s.GetAccount(ctx, viewer)
}

func checkProfileChange(tx *gorm.DB, viewer access.Viewer, current, patched editableFields) error {
	hasNewAvatar := patched.AvatarKey != nil && (current.AvatarKey == nil || *patched.AvatarKey != *current.AvatarKey)
	changesPublicContent := patched.DisplayName != current.DisplayName || patched.Bio != current.Bio ||
		lo.FromPtr(patched.AvatarKey) != lo.FromPtr(current.AvatarKey)
	if changesPublicContent && viewer.Status == api.UserStatusSuspended {
		return viewer.CheckCanPublish()
	}
	if !hasNewAvatar {
		return nil
	}
	_, err := media.ResolvePhotos(tx, viewer, []string{*patched.AvatarKey}, nil)
	return err
}
