package listings_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/models"
)

func createListings(seller *apitest.Client, count int) []api.Listing {
	return lo.Times(count, func(int) api.Listing { return seller.CreateListing(nil) })
}

func postListing(seller *apitest.Client, overrides apitest.JSON) *apitest.Response {
	return seller.Post("/listings", seller.NewListingInput(overrides))
}

func createNewAccount(server *apitest.Server) *apitest.Client {
	return server.CreateMember(func(user *models.User) { user.CreatedAt = server.GetTime() })
}

func TestSixthListingInADayIsRefused(t *testing.T) {
	seller := apitest.StartServer(t).CreateMember()
	createListings(seller, 5)

	refusal := postListing(seller, nil).RequireProblem(api.ProblemCodeDailyListingLimit)

	assert.Equal(t, "Daily listing limit reached", refusal.Detail)
}

func TestTwentyConcurrentCreatesLeaveFiveListings(t *testing.T) {
	seller := apitest.StartServer(t).CreateMember()
	input := seller.NewListingInput(nil)

	statuses := parallel.Times(20, func(int) int { return seller.Post("/listings", input).Status })

	assert.Equal(t, map[int]int{201: 5, 429: 15}, lo.CountValues(statuses))
	assert.Len(t, listTitles(seller, ""), 5)
}

func TestDailyLimitEndsAfter24Hours(t *testing.T) {
	server := apitest.StartServer(t)
	seller := server.CreateMember()
	createListings(seller, 5)

	server.AdvanceClock(24 * time.Hour)

	postListing(seller, nil).RequireStatus(http.StatusCreated)
}

func TestReplayAtTheDailyLimitSucceeds(t *testing.T) {
	seller := apitest.StartServer(t).CreateMember()
	last := createListings(seller, 5)[4]

	assert.Equal(t, last, seller.CreateListing(apitest.JSON{"id": last.ID}))
}

func TestHiddenListingCountsEvenWhenSold(t *testing.T) {
	server := apitest.StartServer(t)
	seller := server.CreateMember()
	first := createListings(seller, 5)[0]
	server.HideRow("listings", first.ID)

	setStatus(seller, first, "sold")

	postListing(seller, nil).RequireProblem(api.ProblemCodeDailyListingLimit)
}

func TestDailyLimitAppliesToReactivation(t *testing.T) {
	seller := apitest.StartServer(t).CreateMember()
	sold := seller.CreateListing(nil)
	setStatus(seller, sold, "sold")
	createListings(seller, 5)

	setStatus(seller, sold, "active").RequireProblem(api.ProblemCodeDailyListingLimit)
}

func TestConcurrentReactivationsKeepTheDailyLimit(t *testing.T) {
	seller := apitest.StartServer(t).CreateMember()
	soldListings := createListings(seller, 5)
	for _, listing := range soldListings {
		setStatus(seller, listing, "sold")
	}
	createListings(seller, 4)

	parallel.ForEach(soldListings, func(listing api.Listing, _ int) { setStatus(seller, listing, "active") })

	assert.Len(t, listTitles(seller, ""), 5)
}

func TestNewAccountPriceCapIs20000MajorUnits(t *testing.T) {
	seller := createNewAccount(apitest.StartServer(t))

	postListing(seller, apitest.JSON{"price": 2_000_000}).RequireStatus(http.StatusCreated)
	postListing(seller, apitest.JSON{"price": 2_000_001}).RequireProblem(api.ProblemCodeNewAccountPriceCap)
}

func TestNewAccountPriceCapAppliesToEdits(t *testing.T) {
	seller := createNewAccount(apitest.StartServer(t))

	response := seller.Patch(getPath(seller.CreateListing(nil)), apitest.JSON{"price": 2_000_001})

	response.RequireProblem(api.ProblemCodeNewAccountPriceCap)
}

func TestNewAccountPriceCapEndsAfter24Hours(t *testing.T) {
	server := apitest.StartServer(t)
	seller := createNewAccount(server)

	server.AdvanceClock(24 * time.Hour)

	postListing(seller, apitest.JSON{"price": 2_000_001}).RequireStatus(http.StatusCreated)
}

func TestLimitsDescribeTheNextListing(t *testing.T) {
	seller := createNewAccount(apitest.StartServer(t))
	createdAt := seller.CreateListing(nil).Seller.CreatedAt

	limits := apitest.DecodeBody[api.ListingLimits](seller.Get("/me/listing-limits"))

	expected := api.ListingLimits{RemainingDailyCount: 4, PriceCap: new(2_000_000), PriceCapEndsAt: new(createdAt.Add(24 * time.Hour))}
	assert.Equal(t, expected, limits)
}
