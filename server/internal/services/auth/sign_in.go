package auth

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"vanfolk/server/api"
	"vanfolk/server/internal/models"
)

// signIn opens a session for the user that findUser returns from its transaction.
func (s *Service) signIn(ctx context.Context, findUser func(tx *gorm.DB) (models.User, error)) (api.Session, error) {
	var user models.User
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		user, err = findUser(tx)
		return err
	})
	if err != nil {
		return api.Session{}, fmt.Errorf("sign in: %w", err)
	}
	token, err := s.sessions.CreateSession(ctx, user.ID)
	return api.Session{Token: token, User: user.ToAccount()}, err
}

// findOrCreateUser returns the user with newUser's email address, or stores newUser.
// A new user inherits the suspension that was retained for any of identityHashes.
func findOrCreateUser(tx *gorm.DB, newUser models.User, identityHashes []string) (models.User, error) {
	if err := applyRetainedSuspension(tx, &newUser, identityHashes); err != nil {
		return newUser, err
	}
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&newUser)
	if result.Error != nil || result.RowsAffected > 0 {
		return newUser, result.Error
	}
	var existingUser models.User
	err := tx.Take(&existingUser, "email = ?", newUser.Email).Error
	return existingUser, err
}
