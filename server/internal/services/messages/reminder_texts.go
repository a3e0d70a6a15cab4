package messages

import "vanfolk/server/api"

type reminderTexts struct {
	// The mail.
	subjectFormat, listingSummaryFormat, directSummary, openLabel, footer, unsubscribeLabel string
	// The pages that it links to.
	openTitle, openText, formTitle, successTitle, failureTitle, settingsHint string
}

// The German, French and Dutch texts are machine-translated.
var textsByLanguage = map[api.Language]reminderTexts{
	api.LanguageEn: {
		subjectFormat:        "%s sent you a message",
		listingSummaryFormat: "You have an unread message about “%s” on Vanfolk.",
		directSummary:        "You have an unread message on Vanfolk.",
		openLabel:            "Open the conversation",
		footer:               "You won’t get another email about this conversation until you have read it.",
		unsubscribeLabel:     "Unsubscribe",
		openTitle:            "Read your message",
		openText:             "Open this page on the phone where you use Vanfolk.",
		formTitle:            "Stop emails about unread messages?",
		successTitle:         "You’re unsubscribed",
		failureTitle:         "This link didn’t work",
		settingsHint:         "You can turn these emails on or off at any time in the app’s settings.",
	},
	api.LanguageDe: {
		subjectFormat:        "%s hat dir geschrieben",
		listingSummaryFormat: "Du hast auf Vanfolk eine ungelesene Nachricht zu „%s“.",
		directSummary:        "Du hast auf Vanfolk eine ungelesene Nachricht.",
		openLabel:            "Unterhaltung öffnen",
		footer:               "Zu dieser Unterhaltung bekommst du keine weitere E-Mail, bis du sie gelesen hast.",
		unsubscribeLabel:     "Abbestellen",
		openTitle:            "Nachricht lesen",
		openText:             "Öffne diese Seite auf dem Handy, auf dem du Vanfolk nutzt.",
		formTitle:            "Keine E-Mails mehr zu ungelesenen Nachrichten?",
		successTitle:         "Du hast die E-Mails abbestellt",
		failureTitle:         "Dieser Link hat nicht funktioniert",
		settingsHint:         "Du kannst diese E-Mails jederzeit in den Einstellungen der App ein- oder ausschalten.",
	},
	api.LanguageFr: {
		subjectFormat:        "%s t’a envoyé un message",
		listingSummaryFormat: "Tu as un message non lu à propos de «\u00a0%s\u00a0» sur Vanfolk.",
		directSummary:        "Tu as un message non lu sur Vanfolk.",
		openLabel:            "Ouvrir la conversation",
		footer:               "Tu ne recevras pas d’autre e-mail pour cette conversation avant de l’avoir lue.",
		unsubscribeLabel:     "Se désabonner",
		openTitle:            "Lire ton message",
		openText:             "Ouvre cette page sur le téléphone où tu utilises Vanfolk.",
		formTitle:            "Ne plus recevoir d’e-mails pour les messages non lus\u00a0?",
		successTitle:         "Désabonnement confirmé",
		failureTitle:         "Ce lien n’a pas fonctionné",
		settingsHint:         "Tu peux activer ou désactiver ces e-mails à tout moment dans les réglages de l’app.",
	},
	api.LanguageNl: {
		subjectFormat:        "%s heeft je een bericht gestuurd",
		listingSummaryFormat: "Je hebt op Vanfolk een ongelezen bericht over ‘%s’.",
		directSummary:        "Je hebt op Vanfolk een ongelezen bericht.",
		openLabel:            "Gesprek openen",
		footer:               "Je krijgt geen nieuwe e-mail over dit gesprek totdat je het hebt gelezen.",
		unsubscribeLabel:     "Afmelden",
		openTitle:            "Lees je bericht",
		openText:             "Open deze pagina op de telefoon waarop je Vanfolk gebruikt.",
		formTitle:            "Geen e-mails meer over ongelezen berichten?",
		successTitle:         "Je bent afgemeld",
		failureTitle:         "Deze link werkte niet",
		settingsHint:         "Je kunt deze e-mails altijd aan- of uitzetten in de instellingen van de app.",
	},
}
