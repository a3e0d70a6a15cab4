package places_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

const sagresCell = "-9,37,-8.75,37.25"

var listPaths = []string{"/places?bbox=", "/places/details?bbox="}

func listNames(client *apitest.Client, path string) []string {
	places := apitest.DecodeBody[api.PlaceSummaryList](client.Get(path)).Items
	return lo.Map(places, func(place api.PlaceSummary, _ int) string { return place.Name })
}

func TestListsHoldPublicPlacesAndTheViewersOwn(t *testing.T) {
	server := apitest.StartServer(t)
	member, other := server.CreateMember(), server.CreateMember()
	other.CreateApprovedPlace(apitest.JSON{"name": "Approved"})
	server.HideRow("places", other.CreateApprovedPlace(nil).ID)
	other.SubmitPlace(nil)
	member.SubmitPlace(apitest.JSON{"name": "Own"})
	member.SubmitPlace(apitest.JSON{"name": "Own elsewhere", "lat": 38})

	for _, path := range listPaths {
		assert.Equal(t, []string{"Approved"}, listNames(server.Guest, path+sagresCell))
		assert.Equal(t, []string{"Approved", "Own"}, listNames(member, path+sagresCell))
	}
}

func TestPlaceOnACellCornerIsInOneCell(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	member.CreateApprovedPlace(apitest.JSON{"lat": 37.25, "lon": -8.75})

	assert.Len(t, listNames(member, "/places?bbox=-8.75,37.25,-8.5,37.5"), 1)
	assert.Empty(t, listNames(member, "/places?bbox=-9,37.25,-8.75,37.5"))
	assert.Empty(t, listNames(member, "/places?bbox=-8.75,37,-8.5,37.25"))
}

func TestListPlacesRefusesAMalformedBox(t *testing.T) {
	guest := apitest.StartServer(t).Guest

	for _, bbox := range []string{"1,2,3", "a,b,c,d", "NaN,0,1,1", "2,0,1,1", "0,90,1,91", "-Inf,0,1,1"} {
		guest.Get("/places?bbox="+bbox).RequireFieldError("bbox", api.FieldErrorCodeInvalid)
	}
}

func TestListsAreLimitedToTwoDegrees(t *testing.T) {
	guest := apitest.StartServer(t).Guest

	for _, path := range listPaths {
		guest.Get(path + "6.3,45,8.3,47").RequireStatus(http.StatusOK)
		guest.Get(path+"6,45,7,47.01").RequireFieldError("bbox", api.FieldErrorCodeTooLarge)
	}
}

func TestETagMatchesUntilTheContentChanges(t *testing.T) {
	server := apitest.StartServer(t)
	place := server.CreateMember().CreateApprovedPlace(nil)

	for _, path := range listPaths {
		header := http.Header{"If-None-Match": {server.Guest.Get(path + sagresCell).Header.Get("ETag")}}
		server.Guest.SendBytes(http.MethodGet, path+sagresCell, header, nil).RequireStatus(http.StatusNotModified)

		server.CreateMember().SaveReview(place.ID, nil)

		server.Guest.SendBytes(http.MethodGet, path+sagresCell, header, nil).RequireStatus(http.StatusOK)
	}
}

func TestSummaryAgreesWithTheDetail(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	place := member.CreateApprovedPlace(apitest.JSON{
		"amenities": []string{"water", "dogs"}, "photoKeys": []string{member.CreatePhotoKey(), member.CreatePhotoKey()},
		"isFree": true, "maxHeightM": 2.8, "maxWidthM": 2.2, "maxLengthM": 7.5, "maxWeightT": 3.5,
	})
	member.SaveReview(place.ID, nil)
	other := member.CreateApprovedPlace(apitest.JSON{"amenities": []string{"wifi"}, "maxHeightM": 2})
	getSummary := func(place api.Place) api.PlaceSummary {
		return apitest.DecodeBody[api.PlaceSummary](member.Get(getPath(place)))
	}

	summaries := apitest.DecodeBody[api.PlaceSummaryList](member.Get("/places?bbox=" + sagresCell)).Items

	assert.Equal(t, []api.PlaceSummary{getSummary(place), getSummary(other)}, summaries)
}

func TestOfflineDetailsEqualTheOnlineDetails(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	expected := []api.Place{member.SaveReview(member.CreateApprovedPlace(nil).ID, nil), member.CreateApprovedPlace(nil)}

	assert.Equal(t, expected, apitest.DecodeBody[api.PlaceList](member.Get("/places/details?bbox="+sagresCell)).Items)
}

func TestReadsRunAtMostThreeStatements(t *testing.T) {
	server := apitest.StartServer(t)
	member := server.CreateMember()
	place := member.SaveReview(member.CreateApprovedPlace(nil).ID, nil)
	addFavourite(member, place)

	for _, path := range []string{
		"/places?bbox=" + sagresCell, "/places/details?bbox=" + sagresCell, getPath(place), getPath(place) + "/reviews", "/favourites",
	} {
		assert.LessOrEqual(t, server.CountStatements(func() { member.Get(path).RequireStatus(http.StatusOK) }), 3, path)
	}
}
