package appletokens

import (
	"context"
	"errors"
	"fmt"

	"github.com/hibiken/asynq"

	"vanfolk/server/internal/identity"
	"vanfolk/server/internal/models"
)

// exchangeRetryCount keeps the last attempt within the five minutes for which a code is valid.
const exchangeRetryCount = 9

type codeExchange struct {
	Subject  string
	ClientID string
	Code     string
}

// EnqueueExchange stores, in the background, the refresh token for the authorization code of a
// sign-in. It only logs a failure, because the sign-in is valid without the token.
func (s *Service) EnqueueExchange(ctx context.Context, verified identity.Identity, code string) {
	if s.AppleClient == nil || code == "" {
		return
	}
	payload := codeExchange{Subject: verified.Subject, ClientID: verified.ClientID, Code: code}
	if err := s.exchangeJob.Enqueue(ctx, payload, asynq.MaxRetry(exchangeRetryCount)); err != nil {
		s.Logger.ErrorContext(ctx, "Apple authorization code was not enqueued", "error", err)
	}
}

func (s *Service) exchangeCode(ctx context.Context, payload codeExchange) error {
	refreshToken, err := s.AppleClient.ExchangeCode(ctx, payload.ClientID, payload.Code)
	if errors.Is(err, identity.ErrInvalidGrant) {
		s.Logger.WarnContext(ctx, "Apple authorization code was refused", "error", err)
		return nil
	}
	if err != nil {
		return err
	}
	token := models.AppleToken{
		ID:                    models.NewID(),
		Subject:               payload.Subject,
		ClientID:              payload.ClientID,
		EncryptedRefreshToken: s.cipher.Seal(nil, nil, []byte(refreshToken), nil),
	}
	if err := s.DB.WithContext(ctx).Create(&token).Error; err != nil {
		return fmt.Errorf("store Apple refresh token: %w", err)
	}
	return nil
}
