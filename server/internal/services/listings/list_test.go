package listings_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

func listTitles(client *apitest.Client, query string) []string {
	page := apitest.DecodeBody[api.ListingPage](client.Get("/listings?" + query))
	return lo.Map(page.Items, func(listing api.ListingSummary, _ int) string { return listing.Title })
}

func TestMarketFiltersAndSorts(t *testing.T) {
	server := apitest.StartServer(t)
	seller := server.CreateMember()
	seller.CreateListing(apitest.JSON{"title": "Kühlbox", "kind": "gear", "price": 30000})
	seller.CreateListing(apitest.JSON{"title": "Fan", "price": 20000, "currency": "CHF", "country": "CH", "city": "Zürich"})
	seller.CreateListing(apitest.JSON{
		"title": "Camper", "kind": "rental", "price": 9000, "availableFrom": "2090-06-01", "availableTo": "2090-06-30",
	})

	for query, expected := range map[string][]string{
		"":                              {"Camper", "Fan", "Kühlbox"},
		"kind=gear":                     {"Kühlbox"},
		"country=CH":                    {"Fan"},
		"q=KUHL":                        {"Kühlbox"},
		"q=zurich":                      {"Fan"},
		"min=9001":                      {"Kühlbox"},
		"max=20000":                     {"Camper"},
		"max=20000&currency=CHF":        {"Fan"},
		"sort=price_asc":                {"Camper", "Kühlbox"},
		"sort=price_desc":               {"Kühlbox", "Camper"},
		"from=2090-06-01&to=2090-06-30": {"Camper"},
		"from=2090-06-20&to=2090-07-01": {},
	} {
		assert.Equal(t, expected, listTitles(server.Guest, query), "query %q", query)
	}
}

func TestPriceCursorContinuesWithinOnePrice(t *testing.T) {
	seller := apitest.StartServer(t).CreateMember()
	for _, title := range []string{"First", "Second", "Third"} {
		seller.CreateListing(apitest.JSON{"title": title})
	}

	page := apitest.DecodeBody[api.ListingPage](seller.Get("/listings?sort=price_asc&limit=2"))

	assert.Equal(t, []string{"Third"}, listTitles(seller, "sort=price_asc&cursor="+*page.NextCursor))
}

func TestSoldListingIsListedOnlyOnItsSellersOwnProfile(t *testing.T) {
	server := apitest.StartServer(t)
	seller := server.CreateMember()
	profileQuery := "sellerId=" + seller.ID.String()

	setStatus(seller, seller.CreateListing(nil), "sold")

	assert.Len(t, listTitles(seller, profileQuery), 1)
	assert.Empty(t, listTitles(seller, ""))
	assert.Empty(t, listTitles(server.Guest, profileQuery))
}

func TestMarketOmitsARentalAfterItsAvailability(t *testing.T) {
	seller := apitest.StartServer(t).CreateMember()

	seller.CreateListing(apitest.JSON{"kind": "rental", "availableFrom": "2020-06-01", "availableTo": "2020-06-30"})

	assert.Empty(t, listTitles(seller, "kind=rental"))
}

func TestListingOfASuspendedSellerIsNotPublic(t *testing.T) {
	server := apitest.StartServer(t)
	seller := server.CreateMember()
	listing := seller.CreateListing(nil)

	server.SuspendMember(seller, "Fake listings")

	assert.Empty(t, listTitles(server.CreateMember(), ""))
	server.Guest.Get(getPath(listing)).RequireProblem(api.ProblemCodeNotFound)
}

func TestMarketRunsTwoStatements(t *testing.T) {
	server := apitest.StartServer(t)
	seller := server.CreateMember()
	seller.CreateListing(nil)

	assert.Equal(t, 2, server.CountStatements(func() { listTitles(seller, "") }))
}

func TestGetListingRunsThreeStatements(t *testing.T) {
	server := apitest.StartServer(t)
	seller := server.CreateMember()
	listing := seller.CreateListing(nil)

	assert.Equal(t, 3, server.CountStatements(func() { seller.Get(getPath(listing)) }))
}
