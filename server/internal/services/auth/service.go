// Package auth signs members in.
package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"vanfolk/server/api"
	"vanfolk/server/internal/jobs"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/services"
	"vanfolk/server/internal/services/appletokens"
	"vanfolk/server/internal/services/sessions"
)

// Service signs members in.
type Service struct {
	services.Dependencies
	sessions    *sessions.Service
	appleTokens *appletokens.Service
	hasher      identityHasher
	mailJob     *jobs.Job[signInMail]
}

// NewService returns a Service and registers its jobs.
func NewService(dependencies services.Dependencies) *Service {
	s := &Service{
		Dependencies: dependencies,
		sessions:     sessions.NewService(dependencies),
		appleTokens:  appletokens.NewService(dependencies),
		hasher:       identityHasher{secret: dependencies.Config.SessionSecret},
	}
	s.mailJob = jobs.Register(s.Jobs, "auth:send-code", s.sendSignInMail)
	jobs.RegisterPeriodic(s.Jobs, "auth:delete-expired", time.Hour, s.deleteExpiredRows)
	return s
}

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

func (s *Service) deleteExpiredRows(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.DB.NowFunc()
	return errors.Join(
		db.Delete(&models.SignInCode{}, "expires_at <= ?", now).Error,
		db.Delete(&models.Session{}, "last_used_at <= ?", now.Add(-sessions.IdleTimeout)).Error,
	)
}
