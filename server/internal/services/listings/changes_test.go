package listings_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

func getPath(listing api.Listing) string {
	return "/listings/" + listing.ID.String()
}

func setStatus(seller *apitest.Client, listing api.Listing, status string) *apitest.Response {
	return seller.Patch(getPath(listing), apitest.JSON{"status": status})
}

func TestCreateListingRefusesInvalidFields(t *testing.T) {
	seller := apitest.StartServer(t).CreateMember()

	for _, testCase := range []struct {
		overrides apitest.JSON
		field     string
		expected  api.FieldErrorCode
	}{
		{apitest.JSON{"price": -1}, "price", api.FieldErrorCodeTooSmall},
		{apitest.JSON{"price": 1_000_000_001}, "price", api.FieldErrorCodeTooLarge},
		{apitest.JSON{"price": 14.99}, "price", api.FieldErrorCodeInvalid},
		{apitest.JSON{"pricePer": "day"}, "pricePer", api.FieldErrorCodeInvalid},
		{apitest.JSON{"kind": "rental", "pricePer": "total"}, "pricePer", api.FieldErrorCodeInvalid},
		{apitest.JSON{"kind": "rental"}, "availableFrom", api.FieldErrorCodeRequired},
		{apitest.JSON{"kind": "rental", "availableFrom": "2090-06-02"}, "availableTo", api.FieldErrorCodeRequired},
		{apitest.JSON{"kind": "rental", "availableFrom": "2090-06-02", "availableTo": "2090-06-01"}, "availableTo", api.FieldErrorCodeBeforeStart},
	} {
		postListing(seller, testCase.overrides).RequireFieldError(testCase.field, testCase.expected)
	}
}

func TestPositionIsTheTownCentre(t *testing.T) {
	seller := apitest.StartServer(t).CreateMember()

	byName := seller.CreateListing(apitest.JSON{"city": "konstanz"})
	byPosition := seller.CreateListing(apitest.JSON{"lat": 47.66012, "lon": 9.17891})

	assert.InDelta(t, 47.66, *byName.Lat, 0.02)
	assert.Equal(t, [2]float64{*byName.Lat, *byName.Lon}, [2]float64{*byPosition.Lat, *byPosition.Lon})
}

func TestPositionElsewhereDoesNotMoveTheListingOutOfItsTown(t *testing.T) {
	seller := apitest.StartServer(t).CreateMember()

	listing := seller.CreateListing(apitest.JSON{"city": "Konstanz", "lat": 47.77, "lon": 9.0})

	assert.InDelta(t, 47.66, *listing.Lat, 0.02)
}

func TestPositionChoosesBetweenTownsOfOneName(t *testing.T) {
	seller := apitest.StartServer(t).CreateMember()

	for _, position := range []api.Position{{Lat: 52.81, Lon: 9.96}, {Lat: 47.81, Lon: 12.59}} {
		listing := seller.CreateListing(apitest.JSON{"city": "Bergen", "lat": position.Lat, "lon": position.Lon})

		assert.InDelta(t, position.Lat, *listing.Lat, 0.05)
	}
}

func TestChangingToAnUnknownTownClearsThePosition(t *testing.T) {
	seller := apitest.StartServer(t).CreateMember()

	response := seller.Patch(getPath(seller.CreateListing(nil)), apitest.JSON{"city": "Xqzw"})

	assert.Nil(t, apitest.DecodeBody[api.Listing](response).Lat)
}

func TestUpdateListingKeepsOmittedFields(t *testing.T) {
	seller := apitest.StartServer(t).CreateMember()
	expected := seller.CreateListing(apitest.JSON{"kind": "rental", "availableFrom": "2090-06-01", "availableTo": "2090-06-01", "year": 2019})
	expected.Price = 0

	response := seller.Patch(getPath(expected), apitest.JSON{"price": 0})

	assert.Equal(t, expected, apitest.DecodeBody[api.Listing](response))
}

func TestChangingTheKindDropsFieldsOfThePreviousKind(t *testing.T) {
	seller := apitest.StartServer(t).CreateMember()
	rental := seller.CreateListing(apitest.JSON{"kind": "rental", "availableFrom": "2090-06-01", "availableTo": "2090-06-30", "year": 2019})

	gear := apitest.DecodeBody[api.Listing](seller.Patch(getPath(rental), apitest.JSON{"kind": "gear"}))

	assert.Equal(t, api.PricePerTotal, gear.PricePer)
	assert.Nil(t, gear.AvailableFrom)
	assert.Nil(t, gear.Year)
}

func TestReactivationDoesNotRestoreAHiddenListing(t *testing.T) {
	server := apitest.StartServer(t)
	seller := server.CreateMember()
	listing := seller.CreateListing(nil)
	server.HideRow("listings", listing.ID)

	response := setStatus(seller, listing, "active")

	assert.Equal(t, api.ListingStatusHidden, apitest.DecodeBody[api.Listing](response).Status)
}

func TestSellerCardCountsBuildsAndAcceptedAnswers(t *testing.T) {
	server := apitest.StartServer(t)
	seller, asker := server.CreateMember(), server.CreateMember()
	seller.CreateBuild(nil)
	question := asker.CreateBuild(nil)
	asker.Put("/builds/"+question.ID.String()+"/accepted-answer", apitest.JSON{"answerId": seller.CreateAnswer(question.ID, "Use a fuse.").ID})

	card := seller.CreateListing(nil).Seller

	assert.Equal(t, 1, card.BuildCount)
	assert.Equal(t, 1, card.AcceptedAnswerCount)
}

func TestSellerDeletesAListing(t *testing.T) {
	seller := apitest.StartServer(t).CreateMember()
	path := getPath(seller.CreateListing(nil))

	seller.Delete(path).RequireStatus(http.StatusNoContent)

	seller.Get(path).RequireProblem(api.ProblemCodeNotFound)
}
