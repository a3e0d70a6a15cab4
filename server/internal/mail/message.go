package mail

import (
	"embed"
	"fmt"
	htmltemplate "html/template"
	netmail "net/mail"
	texttemplate "text/template"

	gomail "github.com/wneessen/go-mail"
)

//go:embed layout.html layout.txt
var layoutFiles embed.FS

var (
	htmlLayout = htmltemplate.Must(htmltemplate.ParseFS(layoutFiles, "layout.html"))
	textLayout = texttemplate.Must(texttemplate.ParseFS(layoutFiles, "layout.txt"))
)

// Message is the translated content of one mail. All fields are plain text.
type Message struct {
	To         string
	Language   string
	Subject    string
	Heading    string
	Paragraphs []string
	// Action is rendered as a button below Paragraphs.
	Action *Link
	Code   *Code
	Footer string
	// Unsubscribe also sets the one-click headers of RFC 8058, so its URL must accept a POST.
	Unsubscribe *Link
}

// Link is a labelled http or https URL.
type Link struct {
	Label string
	URL   string
}

// Code is a labelled value that the recipient copies.
type Code struct {
	Label string
	Value string
}

func (m Message) encode(from *netmail.Address) (*gomail.Msg, error) {
	encoded := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	encoded.FromMailAddress(from)
	encoded.ToMailAddress(&netmail.Address{Address: m.To})
	encoded.Subject(m.Subject)
	encoded.SetGenHeader("Auto-Submitted", "auto-generated")
	if m.Unsubscribe != nil {
		encoded.SetListUnsubscribe(m.Unsubscribe.URL)
		encoded.SetListUnsubscribePost()
	}
	if err := encoded.SetBodyTextTemplate(textLayout, m); err != nil {
		return nil, fmt.Errorf("render text part: %w", err)
	}
	if err := encoded.AddAlternativeHTMLTemplate(htmlLayout, m); err != nil {
		return nil, fmt.Errorf("render HTML part: %w", err)
	}
	return encoded, nil
}
