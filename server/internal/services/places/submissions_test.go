package places_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

func getPath(place api.Place) string {
	return "/places/" + place.ID.String()
}

func TestCreatePlaceDerivesCountryAndTown(t *testing.T) {
	place := apitest.StartServer(t).CreateMember().SubmitPlace(apitest.JSON{"country": "DE"})

	assert.Equal(t, "PT", place.Country)
	assert.Equal(t, "Sagres", place.Town)
}

func TestCreatePlaceRefusesInvalidInput(t *testing.T) {
	server := apitest.StartServer(t)
	member := server.CreateMember()
	postPlace := func(overrides apitest.JSON) *apitest.Response {
		return member.Post("/places", apitest.NewPlaceInput(overrides))
	}

	postPlace(apitest.JSON{"lat": 50, "lon": -20}).RequireFieldError("lat", api.FieldErrorCodeInvalid)
	postPlace(apitest.JSON{"url": "javascript:alert(1)"}).RequireFieldError("url", api.FieldErrorCodeInvalid)
	postPlace(apitest.JSON{"photoKeys": []string{server.CreateMember().CreatePhotoKey()}}).RequireProblem(api.ProblemCodePhotoExpired)
}

func TestReplayedCreateReturnsTheExistingPlace(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	expected := member.SubmitPlace(nil)

	assert.Equal(t, expected, member.SubmitPlace(apitest.JSON{"id": expected.ID}))
}

func TestPendingPlaceIsVisibleOnlyToItsSubmitterAndModerators(t *testing.T) {
	server := apitest.StartServer(t)

	place := server.CreateMember().SubmitPlace(apitest.JSON{"status": "approved"})

	assert.Equal(t, api.SubmissionStatusPending, place.Status)
	assert.Equal(t, place, server.CreateModerator().GetPlace(place.ID))
	server.CreateMember().Get(getPath(place)).RequireProblem(api.ProblemCodeNotFound)
	server.Guest.Get(getPath(place) + "/reviews").RequireProblem(api.ProblemCodeNotFound)
}

func TestApprovedPlaceDoesNotRevealItsSubmitter(t *testing.T) {
	server := apitest.StartServer(t)
	submitter := server.CreateMember()

	response := server.CreateMember().Get(getPath(submitter.CreateApprovedPlace(nil))).RequireStatus(http.StatusOK)

	assert.NotContains(t, string(response.Body), submitter.ID.String())
}

func TestUpdatePlaceChangesOnlyTheNamedProperties(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	input := apitest.JSON{
		"description": "Level ground.", "amenities": []any{"water"}, "photoKeys": []any{member.CreatePhotoKey()},
		"isFree": false, "priceText": "8 €", "maxHeightM": 2.8, "maxWidthM": 2.2, "maxLengthM": 7.5, "maxWeightT": 3.5,
		"maxStayHours": 48.0, "isOvernightAllowed": true, "url": "https://example.org",
	}
	patch := apitest.JSON{"name": "Renamed", "maxHeightM": nil}

	updated := apitest.DecodeBody[apitest.JSON](member.Patch(getPath(member.SubmitPlace(input)), patch))

	for property, expected := range lo.Assign(input, patch) {
		assert.Equal(t, expected, updated[property], property)
	}
}

func TestEditReturnsARejectedPlaceToPending(t *testing.T) {
	server := apitest.StartServer(t)
	member := server.CreateMember()
	place := member.SubmitPlace(nil)
	server.UpdateRow("places", place.ID, apitest.JSON{"status": "rejected", "reject_reason": "Wrong position"})

	updated := apitest.DecodeBody[api.Place](member.Patch(getPath(place), apitest.JSON{"lat": 37.02}))

	assert.Equal(t, api.SubmissionStatusPending, updated.Status)
	assert.Nil(t, updated.RejectReason)
}

func TestSubmitterWithdrawsAPendingPlace(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	path := getPath(member.SubmitPlace(nil))

	member.Delete(path).RequireStatus(http.StatusNoContent)

	member.Get(path).RequireProblem(api.ProblemCodeNotFound)
}

func TestSubmitterCannotChangeAnApprovedPlace(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	path := getPath(member.CreateApprovedPlace(nil))

	member.Patch(path, apitest.JSON{"name": "Renamed"}).RequireProblem(api.ProblemCodeForbidden)
	member.Delete(path).RequireProblem(api.ProblemCodeForbidden)
}

func TestModeratorEditKeepsTheStatusAndPhotos(t *testing.T) {
	server := apitest.StartServer(t)
	member := server.CreateMember()
	expected := member.CreateApprovedPlace(apitest.JSON{"photoKeys": []string{member.CreatePhotoKey()}})
	expected.Name = "Renamed"

	response := server.CreateModerator().Patch(getPath(expected), apitest.JSON{"name": "Renamed"})

	assert.Equal(t, expected, apitest.DecodeBody[api.Place](response))
}
