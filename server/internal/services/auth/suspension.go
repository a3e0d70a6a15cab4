package auth

import (
	"fmt"

	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/models"
)

// RetainSuspension records the status of user, who is about to be deleted, for the next account
// with the same email address or provider subject. secret is SESSION_SECRET.
func RetainSuspension(tx *gorm.DB, secret string, user models.User) error {
	var identities []models.Identity
	if err := tx.Find(&identities, "user_id = ?", user.ID).Error; err != nil {
		return fmt.Errorf("find identities: %w", err)
	}
	hashes := identityHasher{secret: secret}.hashIdentities(user.Email, identities...)
	if user.Status != api.UserStatusSuspended {
		return tx.Delete(&models.SuspendedIdentity{}, "identity_hash IN ?", hashes).Error
	}
	for _, hash := range hashes {
		suspension := models.SuspendedIdentity{IdentityHash: hash, Reason: user.SuspensionReason, CreatedAt: tx.NowFunc()}
		if err := tx.Save(&suspension).Error; err != nil {
			return fmt.Errorf("retain suspension: %w", err)
		}
	}
	return nil
}

func applyRetainedSuspension(tx *gorm.DB, user *models.User, identityHashes []string) error {
	var suspensions []models.SuspendedIdentity
	if err := tx.Find(&suspensions, "identity_hash IN ?", identityHashes).Error; err != nil {
		return fmt.Errorf("find retained suspensions: %w", err)
	}
	if len(suspensions) > 0 {
		user.Status, user.SuspensionReason = api.UserStatusSuspended, suspensions[0].Reason
	}
	return nil
}
