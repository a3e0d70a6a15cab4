//go:build externaldata

package imports_test

import (
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/services/imports"
)

func getDataPath(t *testing.T, name string) string {
	directory := os.Getenv("TEST_DATA_DIR")
	require.NotEmpty(t, directory, "TEST_DATA_DIR is not set")
	return filepath.Join(directory, name)
}

func exportAndorra(t *testing.T, options ...string) []byte {
	arguments := append([]string{"export", getDataPath(t, "andorra.osm.pbf")}, options...)
	document, err := exec.CommandContext(t.Context(), "osmium", arguments...).Output()
	require.NoError(t, err)
	return document
}

func TestExternalDataCaravanSitesAreAllOnTheMap(t *testing.T) {
	server := apitest.StartServer(t)
	document, err := os.ReadFile(getDataPath(t, "europe-caravan-sites.geojson"))
	require.NoError(t, err)

	summary := importDocument(server, imports.Places, document)

	clusters := apitest.DecodeBody[api.PlaceClusterList](server.Guest.Get("/places/clusters?bbox=-32,27,45,72")).Items
	assert.Greater(t, summary.CreatedCount, 20_000)
	assert.Equal(t, summary.CreatedCount, lo.SumBy(clusters, func(cluster api.PlaceCluster) int { return cluster.Sleep }))
}

func TestExternalDataOsmiumIDOptionsIdentifyTheSamePlaces(t *testing.T) {
	server := apitest.StartServer(t)
	first := importDocument(server, imports.Places, exportAndorra(t, "--output-format=geojson", "--add-unique-id=type_id"))

	second := importDocument(server, imports.Places, exportAndorra(t, "--output-format=geojsonseq", "--attributes=type,id"))

	assert.Greater(t, first.CreatedCount, 40)
	assert.Equal(t, first.CreatedCount, second.UnchangedCount)
}

func TestExternalDataStreetAddressIsFound(t *testing.T) {
	server := apitest.StartServer(t)
	importDocument(server, imports.Addresses, exportAndorra(t, "--output-format=geojson"))

	locations := server.Guest.SearchLocations("avinguda meritxell 23, Andorra la Vella")

	require.NotEmpty(t, locations)
	assert.Equal(t, "Avinguda Meritxell 23", locations[0].Label)
	assert.InDeltaSlice(t, []float64{42.508, 1.528}, []float64{locations[0].Lat, locations[0].Lon}, 0.01)
}
