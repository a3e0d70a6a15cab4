// Package webpage renders the server's few HTML pages in one layout, without scripts.
package webpage

import (
	_ "embed"
	"html/template"
	"net/http"

	"golang.org/x/text/language"
)

//go:embed layout.html
var layoutSource string

var layout = template.Must(template.New("layout").Parse(layoutSource))

var (
	languages       = []language.Tag{language.English, language.German, language.French, language.Dutch}
	languageMatcher = language.NewMatcher(languages)
)

// Page is the translated content of one page. All text is escaped, and empty fields are omitted.
type Page struct {
	Language   string
	ImageURL   string
	Title      string
	Subtitle   string
	Paragraphs []string
	Sections   []Section
	Action     *Link
	// SubmitLabel adds a button that sends a POST to the page's own URL.
	SubmitLabel string
	Note        string
	Code        string
	StoreLinks  []Link
	FooterLinks []Link
	// Preview adds Open Graph tags.
	Preview *Preview
	// IsIndexable lets search engines list the page.
	IsIndexable bool
}

// Section is a paragraph with a heading.
type Section struct {
	Heading string
	Text    string
}

// Link is a labelled URL. The URL can have any scheme, so it must not come from a request.
type Link struct {
	Label string
	URL   template.URL
}

// Preview is what a messenger shows for the page's link.
type Preview struct {
	URL         string
	Description string
	ImageURL    string
}

// Write sends page. Its URL can hold a secret, so the response forbids caching and referrers.
func Write(writer http.ResponseWriter, status int, page Page) {
	header := writer.Header()
	header.Set("Content-Type", "text/html; charset=utf-8")
	header.Set("Cache-Control", "no-store")
	header.Set("Referrer-Policy", "no-referrer")
	header.Set("Content-Security-Policy",
		"default-src 'none'; img-src 'self'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'")
	writer.WriteHeader(status)
	// The layout accepts every Page, so only a closed connection can fail here.
	_ = layout.Execute(writer, page)
}

// GetLanguage returns the supported language that best matches the lang parameter or Accept-Language.
func GetLanguage(request *http.Request) string {
	_, index := language.MatchStrings(languageMatcher, request.URL.Query().Get("lang"), request.Header.Get("Accept-Language"))
	return languages[index].String()
}
