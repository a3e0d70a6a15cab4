//go:build externaldata

package trips_test

import (
	"bufio"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

// startValhalla builds the tiles of Andorra and returns the address of a Valhalla that serves them.
func startValhalla(t *testing.T) string {
	dataDirectory := os.Getenv("TEST_DATA_DIR")
	require.NotEmpty(t, dataDirectory, "TEST_DATA_DIR must name the directory that holds andorra.osm.pbf")
	command := exec.CommandContext(t.Context(), "node", "../../../../tools/valhalla/serve.js",
		filepath.Join(dataDirectory, "andorra.osm.pbf"), t.TempDir())
	command.Stderr = t.Output()
	output, err := command.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	t.Cleanup(func() { _ = command.Wait() })

	address, err := bufio.NewReader(output).ReadString('\n')
	require.NoError(t, err)
	return strings.TrimSpace(address)
}

// The subtests share one Valhalla, because building its tiles takes longer than all of them.
func TestExternalDataValhalla(t *testing.T) {
	valhallaURL := startValhalla(t)
	soldeu, pasDeLaCasa := api.Position{Lat: 42.577, Lon: 1.668}, api.Position{Lat: 42.548, Lon: 1.737}
	andorraLaVella, mountainLane := api.Position{Lat: 42.5078, Lon: 1.5211}, api.Position{Lat: 42.5296484, Lon: 1.4981528}
	heavyVan := api.VehicleDimensions{WeightT: new(3.5)}
	computeRoute := func(t *testing.T, dimensions api.VehicleDimensions, stops ...api.Position) api.Route {
		return apitest.DecodeBody[api.Route](requestRoute(createDriver(startServerWithValhalla(t, valhallaURL), dimensions), stops...))
	}

	for name, testCase := range map[string]struct {
		dimensions api.VehicleDimensions
		from, to   api.Position
		expectedM  float64
	}{
		"4.2 m takes the Envalira tunnel": {api.VehicleDimensions{HeightM: new(4.2)}, soldeu, pasDeLaCasa, 8800},
		"4.4 m takes the pass":            {api.VehicleDimensions{HeightM: new(4.4)}, soldeu, pasDeLaCasa, 15_000},
		"2 t takes the mountain lane":     {api.VehicleDimensions{WeightT: new(2.0)}, andorraLaVella, mountainLane, 7800},
	} {
		t.Run(name, func(t *testing.T) {
			route := computeRoute(t, testCase.dimensions, testCase.from, testCase.to)

			assert.False(t, route.IsEstimate)
			assert.InDelta(t, testCase.expectedM, route.DistanceM, 100)
		})
	}

	t.Run("3.5 t has no route to the mountain lane", func(t *testing.T) {
		driver := createDriver(startServerWithValhalla(t, valhallaURL), heavyVan)

		requestRoute(driver, andorraLaVella, mountainLane).RequireProblem(api.ProblemCodeNoRouteForVehicle)
	})

	t.Run("the geometry ends at the last stop", func(t *testing.T) {
		geometry := computeRoute(t, heavyVan, soldeu, pasDeLaCasa).Geometry

		assert.InDeltaSlice(t, []float64{pasDeLaCasa.Lon, pasDeLaCasa.Lat}, geometry[len(geometry)-1], 0.005)
	})

	t.Run("only the leg that leaves the extract is estimated", func(t *testing.T) {
		// About 20 km beyond the extract, and so within Valhalla's default search radius.
		axLesThermes := api.Position{Lat: 42.72, Lon: 1.839}

		legs := computeRoute(t, heavyVan, soldeu, pasDeLaCasa, axLesThermes).Legs

		assert.Equal(t, []bool{false, true}, []bool{legs[0].IsEstimate, legs[1].IsEstimate})
	})

	t.Run("a repeated stop has no distance", func(t *testing.T) {
		assert.Zero(t, computeRoute(t, heavyVan, soldeu, soldeu).DistanceM)
	})
}
