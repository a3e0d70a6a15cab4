package account

import (
	"fmt"

	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/services/auth"
)

// SetRole gives role to the account with the email address.
func SetRole(db *gorm.DB, email string, role api.Role) error {
	normalizedEmail, err := auth.NormalizeEmail(email)
	if err != nil {
		return fmt.Errorf("%q is not an email address", email)
	}
	result := db.Model(&models.User{}).Where("email = ?", normalizedEmail).Update("role", role)
	if result.Error != nil {
		return fmt.Errorf("set role %s: %w", role, result.Error)
	}
	if result.RowsAffected == 0 {
		return fmt.Errorf("no account has the address %s; the member must sign in with it first", normalizedEmail)
	}
	return nil
}
