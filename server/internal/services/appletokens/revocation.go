package appletokens

import (
	"context"
	"errors"
	"fmt"
	"time"

	"vanfolk/server/internal/identity"
	"vanfolk/server/internal/models"
)

const revocationInterval = time.Minute

// revokeOrphanedTokens revokes the tokens whose subject has no account. A token that fails stays for
// the next run. If its subject signs in again first, the new account keeps the authorization.
func (s *Service) revokeOrphanedTokens(ctx context.Context) error {
	// Without the timeout, overlapping runs would occupy every worker while Apple does not respond.
	ctx, cancel := context.WithTimeout(ctx, revocationInterval)
	defer cancel()

	var tokens []models.AppleToken
	err := s.DB.WithContext(ctx).
		Find(&tokens, "NOT EXISTS (SELECT FROM identities WHERE provider = 'apple' AND subject = apple_tokens.subject)").Error
	if err != nil {
		return fmt.Errorf("find Apple tokens of deleted accounts: %w", err)
	}
	var errs []error
	for _, token := range tokens {
		errs = append(errs, s.revokeToken(ctx, token))
	}
	return errors.Join(errs...)
}

// revokeToken deletes the row unless a later attempt can succeed.
func (s *Service) revokeToken(ctx context.Context, token models.AppleToken) error {
	// Decryption fails after a change of SESSION_SECRET.
	refreshToken, err := s.cipher.Open(nil, nil, token.EncryptedRefreshToken, nil)
	if err != nil {
		return s.discardToken(ctx, token, err)
	}
	err = s.AppleClient.RevokeToken(ctx, token.ClientID, string(refreshToken))
	if errors.Is(err, identity.ErrInvalidGrant) {
		return s.discardToken(ctx, token, err)
	}
	if err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Delete(&token).Error
}

func (s *Service) discardToken(ctx context.Context, token models.AppleToken, cause error) error {
	s.Logger.WarnContext(ctx, "Apple refresh token cannot be revoked and is discarded", "error", cause)
	return s.DB.WithContext(ctx).Delete(&token).Error
}
