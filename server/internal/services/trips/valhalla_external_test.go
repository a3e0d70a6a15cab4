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

func TestExternalDataValhallaRoutes(t *testing.T) {
	server := startServerWithValhalla(t, startValhalla(t))
	soldeu, pasDeLaCasa := api.Position{Lat: 42.577, Lon: 1.668}, api.Position{Lat: 42.548, Lon: 1.737}
	andorraLaVella, mountainLane := api.Position{Lat: 42.5078, Lon: 1.5211}, api.Position{Lat: 42.5296484, Lon: 1.4981528}
	// About 20 km beyond the extract, and so within Valhalla's default search radius.
	axLesThermes := api.Position{Lat: 42.72, Lon: 1.839}

	for name, testCase := range map[string]struct {
		dimensions api.VehicleDimensions
		from, to   api.Position
		expectedM  float64
	}{
		"4.2 m takes the Envalira tunnel": {api.VehicleDimensions{HeightM: new(4.2)}, soldeu, pasDeLaCasa, 8800},
		"4.4 m takes the pass":            {api.VehicleDimensions{HeightM: new(4.4)}, soldeu, pasDeLaCasa, 15_000},
		"2 t takes the mountain lane":     {api.VehicleDimensions{WeightT: new(2.0)}, andorraLaVella, mountainLane, 7800},
	} {
		route := apitest.DecodeBody[api.Route](requestRoute(createDriver(server, testCase.dimensions), testCase.from, testCase.to))

		assert.False(t, route.IsEstimate, name)
		assert.InDelta(t, testCase.expectedM, route.DistanceM, 100, name)
		assert.InDeltaSlice(t, []float64{testCase.to.Lon, testCase.to.Lat}, route.Geometry[len(route.Geometry)-1], 0.005, name)
	}

	heavyDriver := createDriver(server, api.VehicleDimensions{WeightT: new(3.5)})
	requestRoute(heavyDriver, andorraLaVella, mountainLane).RequireProblem(api.ProblemCodeNoRouteForVehicle)

	crossBorder := apitest.DecodeBody[api.Route](requestRoute(heavyDriver, soldeu, pasDeLaCasa, axLesThermes))
	assert.Equal(t, []bool{false, true}, []bool{crossBorder.Legs[0].IsEstimate, crossBorder.Legs[1].IsEstimate})

	repeatedStop := apitest.DecodeBody[api.Route](requestRoute(heavyDriver, soldeu, soldeu))
	assert.Zero(t, repeatedStop.DistanceM)
}
