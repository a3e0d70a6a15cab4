package routing_test

import (
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/internal/routing"
)

var (
	munich  = orb.Point{11.575, 48.137}
	hamburg = orb.Point{9.993, 53.551}
	paris   = orb.Point{2.352, 48.857}
	madrid  = orb.Point{-3.704, 40.417}
	rome    = orb.Point{12.496, 41.903}

	tourOfEurope = []orb.Point{
		{-9.139, 38.722}, madrid, {2.173, 41.385}, {5.37, 43.296}, paris,
		{-0.128, 51.507}, {-6.26, 53.35}, {-3.188, 55.953}, {4.904, 52.368}, hamburg,
		{10.752, 59.914}, {23.27, 69.97}, {24.938, 60.17}, {24.105, 56.95}, {21.012, 52.23},
		{14.438, 50.076}, munich, {19.04, 47.498}, {26.103, 44.427}, {28.978, 41.008},
		{23.728, 37.984}, {19.819, 41.328}, {15.982, 45.815}, rome, {13.361, 38.116},
	}

	builtInRouter = routing.NewRouter("", time.Now)
)

func TestEstimateIsWithinTenPercentOfTheRoadDistance(t *testing.T) {
	cases := map[string]struct {
		from, to   orb.Point
		expectedKm float64
	}{
		"Munich to Hamburg":   {munich, hamburg, 780},
		"Paris to Marseille":  {paris, orb.Point{5.37, 43.296}, 775},
		"Madrid to Barcelona": {madrid, orb.Point{2.173, 41.385}, 620},
		"Munich to Rome":      {munich, rome, 915},
	}
	for name, testCase := range cases {
		leg := computeLegs(t, builtInRouter, tallVan, testCase.from, testCase.to)[0]

		assert.True(t, leg.IsEstimate, name)
		assert.InEpsilon(t, testCase.expectedKm, leg.DistanceM/1000, 0.1, name)
	}
}

// generateStopPairs returns the same 100 pairs of nearby points in central Europe on every call.
func generateStopPairs() [][]orb.Point {
	random := rand.New(rand.NewPCG(1, 2))
	return lo.Times(100, func(int) []orb.Point {
		from := orb.Point{5 + 10*random.Float64(), 47 + 5*random.Float64()}
		return []orb.Point{from, {from.Lon() + random.Float64() - 0.5, from.Lat() + random.Float64() - 0.5}}
	})
}

func TestEstimatedGeometryJoinsTheStops(t *testing.T) {
	for _, stops := range generateStopPairs() {
		line := computeLegs(t, builtInRouter, tallVan, stops...)[0].Geometry

		require.Equal(t, stops, []orb.Point{line[0], line[len(line)-1]})
	}
}

func TestEstimatedDistanceMatchesTheGeometry(t *testing.T) {
	for _, stops := range generateStopPairs() {
		leg := computeLegs(t, builtInRouter, tallVan, stops...)[0]

		// The factor for local roads is 1.3.
		require.InDelta(t, 1.15, leg.DistanceM/geo.LengthHaversine(leg.Geometry), 0.151)
	}
}

func TestEstimatedDurationIsEqualInBothDirections(t *testing.T) {
	for _, stops := range generateStopPairs() {
		legs := computeLegs(t, builtInRouter, tallVan, stops[0], stops[1], stops[0])

		require.InEpsilon(t, legs[0].DurationS, legs[1].DurationS, 1e-6)
	}
}

func TestNearbyStopsMakeNoDetourOverAMainRoad(t *testing.T) {
	legs := computeLegs(t, builtInRouter, tallVan, orb.Point{10.91, 46.86}, orb.Point{10.92, 46.87})

	assert.Less(t, legs[0].DistanceM, 2000.0)
}

func TestRepeatedStopGivesAnEmptyLeg(t *testing.T) {
	legs := computeLegs(t, builtInRouter, tallVan, munich, munich)

	assert.Equal(t, routing.Leg{IsEstimate: true, Geometry: orb.LineString{munich, munich}}, legs[0])
}

func TestStopFarFromEveryRoadIsUnavailable(t *testing.T) {
	for _, stop := range []orb.Point{{-20, 45}, {-74, 40.7}, {180, 90}} {
		_, err := builtInRouter.ComputeLegs(t.Context(), []orb.Point{paris, stop}, tallVan)

		assert.ErrorIs(t, err, routing.ErrUnavailable, stop)
	}
}

func TestLongRouteUsesButDoesNotExceedThePointLimit(t *testing.T) {
	legs := computeLegs(t, builtInRouter, tallVan, tourOfEurope...)

	pointCount := lo.SumBy(legs, func(leg routing.Leg) int { return len(leg.Geometry) })
	assert.LessOrEqual(t, pointCount, routing.MaxPointCount)
	assert.Greater(t, pointCount, routing.MaxPointCount/2)
}

func BenchmarkEstimate25Stops(b *testing.B) {
	shuffled := slices.Clone(tourOfEurope)
	rand.New(rand.NewPCG(1, 2)).Shuffle(len(shuffled), func(i, j int) { shuffled[i], shuffled[j] = shuffled[j], shuffled[i] })
	for name, stops := range map[string][]orb.Point{"tour": tourOfEurope, "shuffled": shuffled} {
		b.Run(name, func(b *testing.B) {
			_, err := builtInRouter.ComputeLegs(b.Context(), stops, tallVan)
			require.NoError(b, err, "load the road graph")
			for b.Loop() {
				_, _ = builtInRouter.ComputeLegs(b.Context(), stops, tallVan)
			}
		})
	}
}
