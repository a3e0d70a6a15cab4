// Package pages builds the sign-in, legal and share pages.
package pages

import (
	_ "embed"
	"html/template"
	"net/http"
	"strings"

	"github.com/samber/lo"

	"vanfolk/server/internal/services"
	"vanfolk/server/internal/services/auth"
	"vanfolk/server/internal/webpage"
)

// IconJPEG is the app icon that the pages load from /icon.jpg.
//
//go:embed icon.jpg
var IconJPEG []byte

// Builder builds pages in one language.
type Builder struct {
	services.Dependencies
	language string
	texts    texts
}

// NewBuilder returns a Builder for a language that webpage.GetLanguage returned.
func NewBuilder(dependencies services.Dependencies, language string) Builder {
	return Builder{Dependencies: dependencies, language: language, texts: getTextsByLanguage()[language]}
}

// BuildRulesPage returns the community rules.
func (b Builder) BuildRulesPage() webpage.Page {
	return b.buildLegalPage(b.texts.Rules)
}

// BuildPrivacyPage returns the privacy notice.
func (b Builder) BuildPrivacyPage() webpage.Page {
	return b.buildLegalPage(b.texts.Privacy)
}

// BuildDeleteAccountPage returns the instructions for deleting an account.
func (b Builder) BuildDeleteAccountPage() webpage.Page {
	return b.buildLegalPage(b.texts.DeleteAccount)
}

// BuildSignInPage returns the target of the mailed link. It does not look the code up,
// so a mail scanner that follows the link consumes nothing.
func (b Builder) BuildSignInPage(input string) webpage.Page {
	code, isWellFormed := auth.ParseCode(input)
	if !isWellFormed {
		return b.addAppLink(b.texts.InvalidSignIn, "")
	}
	page := b.addAppLink(b.texts.SignIn, "sign-in?code="+code)
	page.Code = auth.FormatCode(code)
	return page
}

// BuildErrorPage returns the page for an HTTP error status.
func (b Builder) BuildErrorPage(status int) webpage.Page {
	return b.addAppLink(lo.Ternary(status == http.StatusNotFound, b.texts.Unavailable, b.texts.Failure), "")
}

func (b Builder) buildLegalPage(page webpage.Page) webpage.Page {
	placeholders := strings.NewReplacer("{contactEmail}", b.Config.ContactEmail)
	page.IsIndexable = true
	page.Paragraphs = lo.Map(page.Paragraphs, func(text string, _ int) string { return placeholders.Replace(text) })
	page.Sections = lo.Map(page.Sections, func(section webpage.Section, _ int) webpage.Section {
		section.Text = placeholders.Replace(section.Text)
		return section
	})
	return b.addFooter(page)
}

func (b Builder) addAppLink(page webpage.Page, appPath string) webpage.Page {
	page.Action = new(newLink(b.texts.OpenApp, "vanfolk://"+appPath))
	storeLinks := []webpage.Link{newLink("App Store", b.Config.AppStoreURL), newLink("Google Play", b.Config.PlayStoreURL)}
	page.StoreLinks = lo.Filter(storeLinks, func(link webpage.Link, _ int) bool { return link.URL != "" })
	return b.addFooter(page)
}

func (b Builder) addFooter(page webpage.Page) webpage.Page {
	page.Language = b.language
	page.FooterLinks = []webpage.Link{
		newLink(b.texts.Rules.Title, "/rules?lang="+b.language),
		newLink(b.texts.Privacy.Title, "/privacy?lang="+b.language),
		newLink(b.texts.DeleteAccount.Title, "/delete-account?lang="+b.language),
	}
	return page
}

func newLink(label, url string) webpage.Link {
	return webpage.Link{Label: label, URL: template.URL(url)}
}
