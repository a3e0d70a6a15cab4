package builds_test

import (
	"net/url"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

func listTitles(client *apitest.Client, query string) []string {
	page := apitest.DecodeBody[api.BuildPage](client.Get("/builds?" + query))
	return lo.Map(page.Items, func(build api.BuildSummary, _ int) string { return build.Title })
}

func TestFeedFiltersAndSorts(t *testing.T) {
	server := apitest.StartServer(t)
	author, other := server.CreateMember(), server.CreateMember()
	answered := author.CreateBuild(apitest.JSON{"title": "Answered", "category": "solar", "isQuestion": true})
	author.CreateBuild(apitest.JSON{"title": "Unanswered", "category": "water", "isQuestion": true})
	other.CreateBuild(apitest.JSON{"title": "Showcase", "category": "solar"})
	other.CreateAnswer(answered.ID, "Use a fuse.")

	for query, expected := range map[string][]string{
		"":                              {"Showcase", "Unanswered", "Answered"},
		"category=&sort=&q=":            {"Showcase", "Unanswered", "Answered"},
		"category=solar":                {"Showcase", "Answered"},
		"sort=most_answered":            {"Answered", "Showcase", "Unanswered"},
		"unanswered=true":               {"Unanswered"},
		"authorId=" + other.ID.String(): {"Showcase"},
	} {
		assert.Equal(t, expected, listTitles(server.Guest, query), "query %q", query)
	}
}

func TestFeedSearchMatchesText(t *testing.T) {
	author := apitest.StartServer(t).CreateMember()
	for _, title := range []string{"Łódź", "Tromsø", "Straße", "Düsseldorf", "100% wool", "1000 W", "a_b", "Ben's", `C:\van`, "Dieselheizung (T5)"} {
		author.CreateBuild(apitest.JSON{"title": title, "body": ""})
	}

	for term, expected := range map[string]string{
		"lodz": "Łódź", "tromso": "Tromsø", "strasse": "Straße", "DUSSELDORF": "Düsseldorf", "Du\u0308sseldorf": "Düsseldorf",
		"100%": "100% wool", "_": "a_b", "'": "Ben's", "ben’s": "Ben's", `\`: `C:\van`,
		"heizung": "Dieselheizung (T5)", " t5  diesel ": "Dieselheizung (T5)",
	} {
		assert.Equal(t, []string{expected}, listTitles(author, "q="+url.QueryEscape(term)), "term %q", term)
	}
}

func TestFeedSearchUsesTheEditedBody(t *testing.T) {
	author := apitest.StartServer(t).CreateMember()
	build := author.CreateBuild(apitest.JSON{"body": "plywood"})

	author.Patch("/builds/"+build.ID.String(), apitest.JSON{"body": "aluminium"})

	assert.Empty(t, listTitles(author, "q=plywood"))
	assert.Len(t, listTitles(author, "q=aluminium"), 1)
}

func TestFeedCursorIsStableWhenAPostIsAdded(t *testing.T) {
	author := apitest.StartServer(t).CreateMember()
	for _, title := range []string{"First", "Second", "Third"} {
		author.CreateBuild(apitest.JSON{"title": title})
	}
	firstPage := apitest.DecodeBody[api.BuildPage](author.Get("/builds?limit=2"))

	author.CreateBuild(apitest.JSON{"title": "Fourth"})

	assert.Equal(t, []string{"First"}, listTitles(author, "limit=2&cursor="+*firstPage.NextCursor))
}

func TestFeedRefusesACursorOfAnotherSort(t *testing.T) {
	author := apitest.StartServer(t).CreateMember()
	author.CreateBuild(nil)
	author.CreateBuild(nil)
	page := apitest.DecodeBody[api.BuildPage](author.Get("/builds?limit=1"))

	response := author.Get("/builds?sort=most_answered&cursor=" + *page.NextCursor)

	response.RequireFieldError("cursor", api.FieldErrorCodeInvalid)
}

func TestFeedShowsAHiddenPostOnlyToItsAuthor(t *testing.T) {
	server := apitest.StartServer(t)
	author := server.CreateMember()
	server.HideRow("build_posts", author.CreateBuild(nil).ID)

	assert.Len(t, listTitles(author, ""), 1)
	assert.Empty(t, listTitles(author, "category=water"))
	assert.Empty(t, listTitles(server.CreateMember(), ""))
	assert.Empty(t, listTitles(server.Guest, ""))
}

func TestFeedOmitsPostsOfABlockedMember(t *testing.T) {
	server := apitest.StartServer(t)
	author, blocker := server.CreateMember(), server.CreateMember()
	author.CreateBuild(nil)

	blocker.BlockMember(author)

	assert.Empty(t, listTitles(blocker, ""))
}

func TestFeedCardCarriesItsAuthorAndCover(t *testing.T) {
	author := apitest.StartServer(t).CreateMember()
	coverKey := author.CreatePhotoKey()
	build := author.CreateBuild(apitest.JSON{"photoKeys": []string{coverKey, author.CreatePhotoKey()}})

	card := apitest.DecodeBody[api.BuildPage](author.Get("/builds")).Items[0]

	assert.Equal(t, build.Author, card.Author)
	assert.Equal(t, coverKey, card.CoverKey)
	assert.Equal(t, "blurhash-"+coverKey, card.CoverBlurhash)
}

func TestFeedRunsTwoStatements(t *testing.T) {
	server := apitest.StartServer(t)
	author := server.CreateMember()
	author.CreateBuild(nil)
	server.CreateMember().CreateBuild(nil)

	assert.Equal(t, 2, server.CountStatements(func() { listTitles(author, "") }))
}
