package auth

import (
	"context"
	"errors"

	"vanfolk/server/internal/models"
	"vanfolk/server/internal/services/sessions"
)

func (s *Service) deleteExpiredRows(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.DB.NowFunc()
	return errors.Join(
		db.Delete(&models.SignInCode{}, "expires_at <= ?", now).Error,
		db.Delete(&models.Session{}, "last_used_at <= ?", now.Add(-sessions.IdleTimeout)).Error,
	)
}
