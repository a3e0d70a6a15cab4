package messages

import (
	"html/template"

	"github.com/google/uuid"

	"vanfolk/server/api"
	"vanfolk/server/internal/webpage"
)

// The paths of the web pages that a reminder links to.
const (
	OpenPagePath    = "/open/conversations"
	UnsubscribePath = "/unsubscribe"
)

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
