package geodata_test

import (
	"math/rand/v2"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/internal/geodata"
)

func TestFindNearestTownReturnsTheTownWithItsAttributes(t *testing.T) {
	town, found := geodata.FindNearestTown(orb.Point{-8.95, 37.0})

	require.True(t, found)
	assert.Equal(t, "Sagres", town.Name)
	assert.Equal(t, "Faro", town.Region)
	assert.Equal(t, "PT", town.Country)
	assert.Positive(t, town.Population)
	assert.Contains(t, town.ListNames(), "Сагреш")
}

func TestFindNearestTownFindsNothingFarFromLand(t *testing.T) {
	for _, point := range []orb.Point{{-20, 50}, {0, 90}, {0, -90}} {
		_, found := geodata.FindNearestTown(point)

		assert.False(t, found, "point %v", point)
	}
}

func TestFindNearestTownAgreesWithALinearScan(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for range 20 {
		point := orb.Point{5 + 20*random.Float64(), 45 + 15*random.Float64()}
		expectedDistanceM := 1e9
		for _, town := range geodata.LoadTowns() {
			expectedDistanceM = min(expectedDistanceM, geo.Distance(point, town.Point))
		}

		town, _ := geodata.FindNearestTown(point)

		assert.InEpsilon(t, expectedDistanceM, geo.Distance(point, town.Point), 0.02, "point %v", point)
	}
}
