// Package sessions issues, checks and revokes session tokens.
package sessions

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/services"
)

const (
	// IdleTimeout ends a session that was not used for this long.
	IdleTimeout = 180 * 24 * time.Hour
	// refreshInterval keeps the write of last_used_at out of almost every request.
	refreshInterval = 24 * time.Hour
)

// Service manages sessions. A token is a JWT that names a sessions row.
type Service struct {
	services.Dependencies
	parser *jwt.Parser
}

// NewService returns a Service.
func NewService(dependencies services.Dependencies) *Service {
	parser := jwt.NewParser(jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}))
	return &Service{Dependencies: dependencies, parser: parser}
}

// CreateSession stores a session for userID and returns its token.
func (s *Service) CreateSession(ctx context.Context, userID uuid.UUID) (string, error) {
	session := models.Session{ID: uuid.New(), UserID: userID, LastUsedAt: s.DB.NowFunc()}
	if err := s.DB.WithContext(ctx).Create(&session).Error; err != nil {
		return "", fmt.Errorf("create session of user %s: %w", userID, err)
	}
	return SignToken(s.Config.SessionSecret, session.ID)
}

// SignToken returns the token of the session with sessionID.
func SignToken(secret string, sessionID uuid.UUID) (string, error) {
	claims := jwt.RegisteredClaims{ID: sessionID.String()}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(secret))
}

// AuthenticateToken returns the viewer of token, or an unauthenticated problem.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (access.Viewer, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return []byte(s.Config.SessionSecret), nil }
	if _, err := s.parser.ParseWithClaims(token, &claims, getKey); err != nil {
		return access.Viewer{}, problem.New(api.ProblemCodeUnauthenticated, "The session token is invalid")
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return access.Viewer{}, problem.New(api.ProblemCodeUnauthenticated, "The token is not a session token")
	}
	return s.FindViewer(ctx, sessionID)
}

// FindViewer returns the current state of a session's member, or an unauthenticated problem.
func (s *Service) FindViewer(ctx context.Context, sessionID uuid.UUID) (access.Viewer, error) {
	db, now := s.DB.WithContext(ctx), s.DB.NowFunc()
	viewer := access.Viewer{SessionID: sessionID}
	var lastUsedAt time.Time
	err := db.Raw(`
		SELECT users.id, display_name, public_avatar_key, role, status, suspension_reason, users.created_at, last_used_at
		FROM sessions JOIN users ON users.id = sessions.user_id
		WHERE sessions.id = ? AND last_used_at > ?`, sessionID, now.Add(-IdleTimeout),
	).Row().Scan(
		&viewer.ID, &viewer.DisplayName, &viewer.PublicAvatarKey, &viewer.Role, &viewer.Status,
		&viewer.SuspensionReason, &viewer.CreatedAt, &lastUsedAt,
	)
	if errors.Is(err, sql.ErrNoRows) {
		return access.Viewer{}, problem.New(api.ProblemCodeUnauthenticated, "The session has expired or was revoked")
	}
	if err == nil && now.Sub(lastUsedAt) > refreshInterval {
		err = db.Model(&models.Session{ID: sessionID}).Update("last_used_at", now).Error
	}
	if err != nil {
		return access.Viewer{}, fmt.Errorf("find session: %w", err)
	}
	return viewer, nil
}

// RevokeSession ends the viewer's session and closes its sockets.
func (s *Service) RevokeSession(ctx context.Context, viewer access.Viewer) error {
	if err := s.DB.WithContext(ctx).Delete(&models.Session{ID: viewer.SessionID}).Error; err != nil {
		return fmt.Errorf("delete session of user %s: %w", viewer.ID, err)
	}
	s.Hub.CloseSession(viewer.ID, viewer.SessionID)
	return nil
}
