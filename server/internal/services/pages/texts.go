package pages

import (
	"embed"
	"encoding/json"
	"sync"

	"github.com/samber/lo"

	"vanfolk/server/internal/webpage"
)

//go:embed locales/*.json
var localeFiles embed.FS

// texts is the content of one file in locales.
type texts struct {
	OpenApp, Tagline, PerDay, Sold, Rented string

	SignIn, InvalidSignIn, Unavailable, Failure, Rules, Privacy, DeleteAccount webpage.Page
}

var getTextsByLanguage = sync.OnceValue(func() map[string]texts {
	return lo.SliceToMap([]string{"en", "de", "fr", "nl"}, func(language string) (string, texts) {
		var parsed texts
		lo.Must0(json.Unmarshal(lo.Must(localeFiles.ReadFile("locales/"+language+".json")), &parsed))
		return language, parsed
	})
})
