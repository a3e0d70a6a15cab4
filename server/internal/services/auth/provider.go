package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/identity"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/problem"
)

// SignInWithApple exchanges an Apple identity token for a session.
func (s *Service) SignInWithApple(ctx context.Context, request api.AppleSignIn) (api.Session, error) {
	verified, err := s.IdentityVerifier.VerifyAppleToken(ctx, request.IdentityToken, request.Nonce)
	if err != nil {
		return api.Session{}, s.convertVerificationError(ctx, err)
	}
	session, err := s.signInWithIdentity(ctx, api.SignInProviderApple, verified)
	if err != nil {
		return api.Session{}, err
	}
	s.appleTokens.EnqueueExchange(ctx, verified, lo.FromPtr(request.AuthorizationCode))
	return session, nil
}

// SignInWithGoogle exchanges a Google identity token for a session.
func (s *Service) SignInWithGoogle(ctx context.Context, request api.GoogleSignIn) (api.Session, error) {
	verified, err := s.IdentityVerifier.VerifyGoogleToken(ctx, request.IdentityToken)
	if err != nil {
		return api.Session{}, s.convertVerificationError(ctx, err)
	}
	return s.signInWithIdentity(ctx, api.SignInProviderGoogle, verified)
}

func (s *Service) convertVerificationError(ctx context.Context, err error) error {
	if errors.Is(err, identity.ErrProviderDisabled) {
		return problem.New(api.ProblemCodeProviderDisabled, "The server has no client id for this provider")
	}
	if !errors.Is(err, identity.ErrInvalidToken) {
		return err
	}
	s.Logger.WarnContext(ctx, "identity token was refused", "error", err)
	return problem.New(api.ProblemCodeInvalidIdentityToken, "identityToken could not be verified")
}

func (s *Service) signInWithIdentity(ctx context.Context, provider api.SignInProvider, verified identity.Identity) (api.Session, error) {
	link := models.Identity{Provider: provider, Subject: verified.Subject}
	newUser := models.NewUser()
	// Storing any other address would let its current owner sign in to this account by mail.
	if email, err := NormalizeEmail(verified.Email); err == nil && verified.IsEmailAuthoritative {
		newUser.Email = &email
	}
	return s.signIn(ctx, func(tx *gorm.DB) (models.User, error) {
		user, err := findLinkedUser(tx, link)
		if !errors.Is(err, gorm.ErrRecordNotFound) {
			return user, err
		}
		if user, err = findOrCreateUser(tx, newUser, s.hasher.hashIdentities(newUser.Email, link)); err != nil {
			return user, err
		}
		link.UserID = user.ID
		return user, tx.Create(&link).Error
	})
}

// findLinkedUser locks the subject until tx ends, so that concurrent first sign-ins create one account.
func findLinkedUser(tx *gorm.DB, link models.Identity) (models.User, error) {
	var user models.User
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", link.Subject).Error; err != nil {
		return user, fmt.Errorf("lock %s subject: %w", link.Provider, err)
	}
	err := tx.Take(&user, "id = (SELECT user_id FROM identities WHERE provider = ? AND subject = ?)", link.Provider, link.Subject).Error
	return user, err
}
