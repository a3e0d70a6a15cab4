package services

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// LockUser serialises the transactions that call it with the same userID.
func LockUser(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Exec("SELECT FROM users WHERE id = ? FOR NO KEY UPDATE", userID).Error; err != nil {
		return fmt.Errorf("lock user %s: %w", userID, err)
	}
	return nil
}
