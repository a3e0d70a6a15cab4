package account

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/services/auth"
)

// SetRole gives role to the account with the email address.
func SetRole(db *gorm.DB, email string, role api.Role) error {
	user, err := findUserByEmail(db, email)
	if err != nil {
		return err
	}
	return db.Model(&user).Update("role", role).Error
}

// DeleteByEmail deletes the account with the email address, as DeleteAccount does for its owner.
func (s *Service) DeleteByEmail(ctx context.Context, email string) error {
	user, err := findUserByEmail(s.DB.WithContext(ctx), email)
	if err != nil {
		return err
	}
	return s.DeleteAccount(ctx, user.ID)
}

func findUserByEmail(db *gorm.DB, email string) (models.User, error) {
	var user models.User
	normalizedEmail, err := auth.NormalizeEmail(email)
	if err != nil {
		return user, fmt.Errorf("%q is not an email address", email)
	}
	err = db.Take(&user, "email = ?", normalizedEmail).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return user, fmt.Errorf("no account has the address %s; signing in with it creates one", normalizedEmail)
	}
	return user, err
}
