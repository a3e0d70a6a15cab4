package auth

import (
	"context"
	"errors"
	"time"

	"vanfolk/server/api"
	"vanfolk/server/internal/mail"
)

type signInMail struct {
	Email     string
	Code      string
	Language  api.Language
	ExpiresAt time.Time
}

type mailText struct {
	subject, body, action, codeLabel, footer string
}

var mailTexts = map[api.Language]mailText{
	api.LanguageEn: {
		subject:   "Sign in to Vanfolk",
		body:      "Open this link on your phone. It works once, for 15 minutes.",
		action:    "Sign in",
		codeLabel: "Or enter this code in the app:",
		footer:    "If you didn't ask for this email, you can ignore it. Never give the code to anyone.",
	},
	api.LanguageDe: {
		subject:   "Bei Vanfolk anmelden",
		body:      "Öffne diesen Link auf deinem Handy. Er gilt einmalig für 15 Minuten.",
		action:    "Anmelden",
		codeLabel: "Oder gib diesen Code in der App ein:",
		footer:    "Wenn du diese E-Mail nicht angefordert hast, kannst du sie ignorieren. Gib den Code nie weiter.",
	},
	api.LanguageFr: {
		subject:   "Connecte-toi à Vanfolk",
		body:      "Ouvre ce lien sur ton téléphone. Il fonctionne une seule fois, pendant 15 minutes.",
		action:    "Se connecter",
		codeLabel: "Ou saisis ce code dans l’appli :",
		footer:    "Si tu n’as pas demandé cet e-mail, tu peux l’ignorer. Ne donne jamais ce code à personne.",
	},
	api.LanguageNl: {
		subject:   "Inloggen bij Vanfolk",
		body:      "Open deze link op je telefoon. Hij werkt één keer, 15 minuten lang.",
		action:    "Inloggen",
		codeLabel: "Of voer deze code in de app in:",
		footer:    "Heb je deze e-mail niet aangevraagd? Dan kun je hem negeren. Geef de code nooit aan iemand anders.",
	},
}

func (s *Service) sendSignInMail(ctx context.Context, payload signInMail) error {
	if s.DB.NowFunc().After(payload.ExpiresAt) {
		return nil
	}
	text := mailTexts[payload.Language]
	err := s.MailSender.Send(ctx, mail.Message{
		To:         payload.Email,
		Language:   string(payload.Language),
		Subject:    text.subject,
		Heading:    text.subject,
		Paragraphs: []string{text.body},
		Action:     &mail.Link{Label: text.action, URL: s.Config.PublicURL + "/sign-in?code=" + payload.Code},
		Code:       &mail.Code{Label: text.codeLabel, Value: FormatCode(payload.Code)},
		Footer:     text.footer,
	})
	if errors.Is(err, mail.ErrRecipientRefused) {
		s.Logger.WarnContext(ctx, "sign-in mail was not delivered", "error", err)
		return nil
	}
	return err
}
