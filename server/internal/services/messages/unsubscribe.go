package messages

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"strings"

	"vanfolk/server/internal/models"
	"vanfolk/server/internal/problem"
)

// Unsubscribe turns off the reminders of the member that token names.
func (s *Service) Unsubscribe(ctx context.Context, token string) error {
	userID, _, _ := strings.Cut(token, ".")
	if !hmac.Equal([]byte(token), []byte(s.signUserID(userID))) {
		return problem.NewNotFound()
	}
	err := s.DB.WithContext(ctx).Model(&models.User{}).Where("id = ?", userID).Update("is_message_mail_enabled", false).Error
	if err != nil {
		return fmt.Errorf("unsubscribe user %s: %w", userID, err)
	}
	return nil
}

// signUserID returns the unsubscribe token. The prefix separates it from other uses of the secret.
func (s *Service) signUserID(userID string) string {
	signature := hmac.New(sha256.New, []byte(s.Config.SessionSecret))
	signature.Write([]byte("unsubscribe:" + userID))
	return userID + "." + base64.RawURLEncoding.EncodeToString(signature.Sum(nil))
}
