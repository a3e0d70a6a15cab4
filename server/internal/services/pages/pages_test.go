package pages_test

import (
	"net/http"
	"os"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/app"
)

var languages = []string{"en", "de", "fr", "nl"}

var collections = map[api.TargetType]string{"post": "builds", "event": "events", "place": "places", "listing": "listings"}

func getPage(server *apitest.Server, path string) string {
	return string(server.Guest.Get(path).RequireStatus(http.StatusOK).Body)
}

func readLocaleKeys(t *testing.T, language string) []string {
	t.Helper()
	content, err := os.ReadFile("locales/" + language + ".json")
	require.NoError(t, err)
	return regexp.MustCompile(`"\w+":`).FindAllString(string(content), -1)
}

func TestEveryLanguageHasTheEnglishKeys(t *testing.T) {
	for _, language := range languages {
		assert.Equal(t, readLocaleKeys(t, "en"), readLocaleKeys(t, language), language)
	}
}

func TestLegalPagesNameTheContactAddressInEveryLanguage(t *testing.T) {
	server := apitest.StartServer(t)
	for _, path := range []string{"/rules", "/privacy", "/delete-account"} {
		for _, language := range languages {
			page := getPage(server, path+"?lang="+language)

			assert.Contains(t, page, `<html lang="`+language+`">`)
			assert.Contains(t, page, server.Config.ContactEmail)
		}
	}
}

func TestSignInPageDoesNotRepeatAMalformedCode(t *testing.T) {
	page := getPage(apitest.StartServer(t), "/sign-in?code=CALL+0123+NOW+FOR+HELP")

	assert.Contains(t, page, "This link is incomplete")
	assert.NotContains(t, page, "CALL")
}

func TestSharePageHasOpenGraphTags(t *testing.T) {
	server := apitest.StartServer(t)
	ids := server.CreateMember().InsertContent("B&B <Süd>")
	for targetType, collection := range collections {
		page := getPage(server, "/share/"+collection+"/"+ids[targetType].String())

		assert.Contains(t, page, `property="og:title" content="B&amp;B &lt;Süd&gt;"`)
		assert.Contains(t, page, `property="og:image" content="`+server.URL)
	}
}

func TestSharePageLinksToTheItemInTheApp(t *testing.T) {
	server := apitest.StartServer(t)
	ids := server.CreateMember().InsertContent("B&B <Süd>")
	for targetType, collection := range collections {
		path := collection + "/" + ids[targetType].String()

		page := getPage(server, "/share/"+path)

		assert.Contains(t, page, `href="vanfolk://`+path+`"`)
	}
}

func TestSharedListingShowsItsStatusAndALocalPrice(t *testing.T) {
	server := apitest.StartServer(t)
	id := server.CreateMember().InsertContent("Sprinter")["listing"]

	server.UpdateRow("listings", id, apitest.JSON{"status": "sold", "price": 1850050})

	assert.Contains(t, getPage(server, "/share/listings/"+id.String()+"?lang=de"), "Verkauft · 18.500,50 EUR · Berlin")
}

func TestSharePageOfAHiddenItemIsNotFoundEvenForItsOwner(t *testing.T) {
	server := apitest.StartServer(t)
	owner, moderator := server.CreateMember(), server.CreateModerator()
	ids := owner.InsertContent("Confidential")
	for targetType, collection := range collections {
		moderator.ApplyAction("hide", targetType, ids[targetType])

		response := owner.Get("/share/" + collection + "/" + ids[targetType].String()).RequireStatus(http.StatusNotFound)

		assert.NotContains(t, string(response.Body), "Confidential")
	}
}

func TestMalformedSharePathIsNotFound(t *testing.T) {
	server := apitest.StartServer(t)

	server.Guest.Get("/share/builds/1").RequireStatus(http.StatusNotFound)
	server.Guest.Get("/share/users/" + server.CreateMember().ID.String()).RequireStatus(http.StatusNotFound)
}

func TestPagesLinkOnlyToTheConfiguredStores(t *testing.T) {
	server := apitest.StartServer(t, func(options *app.Options) { options.Config.AppStoreURL = "https://store.example/vanfolk" })

	page := getPage(server, "/sign-in")

	assert.Contains(t, page, `<a href="https://store.example/vanfolk">App Store</a>`)
	assert.NotContains(t, page, "Google Play")
}
