package geocoding_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

func TestReverseGeocodingNamesTheNearestTown(t *testing.T) {
	town := apitest.DecodeBody[api.Location](apitest.StartServer(t).Guest.Get("/geocode/reverse?lat=37.02&lon=-8.98"))

	assert.Equal(t, "Sagres", town.Label)
	assert.Equal(t, new("Faro"), town.Area)
}

func TestReverseGeocodingTakesTheCountryFromThePosition(t *testing.T) {
	town := apitest.DecodeBody[api.Location](apitest.StartServer(t).Guest.Get("/geocode/reverse?lat=48.573&lon=7.795"))

	assert.Equal(t, "Kehl", town.Label)
	assert.Equal(t, new("FR"), town.Country)
}

func TestReverseGeocodingFindsNothingOnTheOpenSea(t *testing.T) {
	apitest.StartServer(t).Guest.Get("/geocode/reverse?lat=50&lon=-20").RequireProblem(api.ProblemCodeNotFound)
}
