package messages

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"html/template"
	"strings"

	"github.com/google/uuid"

	"vanfolk/server/api"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/webpage"
)

// The paths of the web pages that a reminder links to.
const (
	OpenPagePath    = "/open/conversations"
	UnsubscribePath = "/unsubscribe"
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

// BuildOpenPage returns the page that links to a conversation in the app.
// Mail clients do not open the app's URL scheme directly.
func BuildOpenPage(language string, conversationID uuid.UUID) webpage.Page {
	texts := textsByLanguage[api.Language(language)]
	appURL := template.URL("vanfolk://conversations/" + conversationID.String()) //nolint:gosec // A UUID needs no escaping.
	return webpage.Page{
		Language:   language,
		Title:      texts.openTitle,
		Paragraphs: []string{texts.openText},
		Action:     &webpage.Link{Label: texts.openLabel, URL: appURL},
	}
}

// BuildUnsubscribeForm returns the page that asks for a POST, which a mail scanner does not send.
func BuildUnsubscribeForm(language string) webpage.Page {
	texts := textsByLanguage[api.Language(language)]
	return webpage.Page{Language: language, Title: texts.formTitle, Paragraphs: []string{texts.settingsHint}, SubmitLabel: texts.unsubscribeLabel}
}

// BuildUnsubscribeResult returns the page that answers the form.
func BuildUnsubscribeResult(language string, isUnsubscribed bool) webpage.Page {
	texts := textsByLanguage[api.Language(language)]
	title := texts.failureTitle
	if isUnsubscribed {
		title = texts.successTitle
	}
	return webpage.Page{Language: language, Title: title, Paragraphs: []string{texts.settingsHint}}
}
