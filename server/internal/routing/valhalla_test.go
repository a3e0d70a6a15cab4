package routing_test

import (
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/internal/routing"
	"vanfolk/server/internal/routing/routingtest"
)

var tallVan = routing.Vehicle{HeightM: 3.2, WeightT: 3.5}

func startValhalla(t *testing.T, errorCode int) (*routingtest.StubValhalla, *routing.Router) {
	valhalla := routingtest.NewStubValhalla(t, routingtest.RespondWith(errorCode))
	return valhalla, routing.NewRouter(valhalla.URL, time.Now)
}

func computeLegs(t *testing.T, router *routing.Router, vehicle routing.Vehicle, stops ...orb.Point) []routing.Leg {
	t.Helper()
	legs, err := router.ComputeLegs(t.Context(), stops, vehicle)
	require.NoError(t, err)
	return legs
}

func TestValhallaLegIsDecoded(t *testing.T) {
	_, router := startValhalla(t, 0)

	legs := computeLegs(t, router, tallVan, munich, hamburg)

	expected := routing.Leg{DistanceM: 8800, DurationS: 600, Geometry: orb.LineString{{-12.02, 3.85}, {-12.095, 4.07}}}
	assert.Equal(t, []routing.Leg{expected}, legs)
}

func TestValhallaReceivesOnlyKnownDimensions(t *testing.T) {
	valhalla, router := startValhalla(t, 0)

	computeLegs(t, router, tallVan, munich, hamburg)

	assert.Equal(t, map[string]float64{"height": 3.2, "weight": 3.5}, valhalla.Requests()[0].CostingOptions["auto"])
}

func TestValhallaReceivesOneRequestPerLeg(t *testing.T) {
	valhalla, router := startValhalla(t, 0)

	computeLegs(t, router, tallVan, tourOfEurope...)

	require.Len(t, valhalla.Requests(), 24)
	for _, request := range valhalla.Requests() {
		assert.Len(t, request.Locations, 2)
	}
}

func TestValhallaReceivesASearchCutoffForBothLocations(t *testing.T) {
	valhalla, router := startValhalla(t, 0)

	computeLegs(t, router, tallVan, tourOfEurope...)

	require.NotEmpty(t, valhalla.Requests())
	for _, request := range valhalla.Requests() {
		assert.InDelta(t, 2000, request.Locations[0].SearchCutoff, 0)
		assert.InDelta(t, 2000, request.Locations[1].SearchCutoff, 0)
	}
}

func TestAddedStopRequestsOnlyTheNewLeg(t *testing.T) {
	valhalla, router := startValhalla(t, 0)
	computeLegs(t, router, tallVan, munich, hamburg)

	computeLegs(t, router, tallVan, munich, hamburg, paris)

	assert.Len(t, valhalla.Requests(), 2)
}

func TestCachedLegIsNotServedToAnotherVehicle(t *testing.T) {
	valhalla, router := startValhalla(t, 0)
	computeLegs(t, router, routing.Vehicle{HeightM: 2}, munich, hamburg)

	computeLegs(t, router, tallVan, munich, hamburg)

	assert.Len(t, valhalla.Requests(), 2)
}

func TestCachedLegExpiresWithinADay(t *testing.T) {
	valhalla := routingtest.NewStubValhalla(t, routingtest.RespondWith(0))
	now := time.Now()
	router := routing.NewRouter(valhalla.URL, func() time.Time { return now })
	computeLegs(t, router, tallVan, munich, hamburg)

	now = now.Add(24 * time.Hour)
	computeLegs(t, router, tallVan, munich, hamburg)

	assert.Len(t, valhalla.Requests(), 2)
}

func TestOnlyTheLegOutsideCoverageIsEstimated(t *testing.T) {
	for _, errorCode := range []int{154, 170, 171} {
		valhalla := routingtest.NewStubValhalla(t, func(request routingtest.ValhallaRequest) int {
			if request.Locations[1].Lon == paris.Lon() {
				return errorCode
			}
			return 0
		})

		legs := computeLegs(t, routing.NewRouter(valhalla.URL, time.Now), tallVan, munich, hamburg, paris)

		assert.Equal(t, []bool{false, true}, []bool{legs[0].IsEstimate, legs[1].IsEstimate}, errorCode)
	}
}

func TestValhallaFailureIsNeverAnEstimate(t *testing.T) {
	cases := map[string]struct {
		errorCode int
		vehicle   routing.Vehicle
		expected  error
	}{
		"no path for the vehicle":          {442, tallVan, routing.ErrNoRouteForVehicle},
		"no path without dimensions":       {442, routing.Vehicle{}, routing.ErrUnavailable},
		"unknown error":                    {499, tallVan, routing.ErrUnavailable},
		"height that Valhalla would reset": {0, routing.Vehicle{HeightM: 285}, routing.ErrNoRouteForVehicle},
	}
	for name, testCase := range cases {
		_, router := startValhalla(t, testCase.errorCode)

		_, err := router.ComputeLegs(t.Context(), []orb.Point{munich, hamburg}, testCase.vehicle)

		assert.ErrorIs(t, err, testCase.expected, name)
	}
}

func TestUnreachableValhallaIsUnavailable(t *testing.T) {
	valhalla, router := startValhalla(t, 0)
	valhalla.Close()

	_, err := router.ComputeLegs(t.Context(), []orb.Point{munich, hamburg}, tallVan)

	assert.ErrorIs(t, err, routing.ErrUnavailable)
}
