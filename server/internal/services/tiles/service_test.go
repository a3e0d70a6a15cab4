package tiles_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/app"
)

const baselTilePath = "/tiles/9/266/178"

func configureArchive(options *app.Options) {
	options.Config.StreetTilesPath = "../../../../mobile/assets/map/europe.pmtiles"
}

func TestConfiguredArchiveIsServed(t *testing.T) {
	response := apitest.StartServer(t, configureArchive).Guest.Get(baselTilePath)

	assert.Contains(t, string(response.Body), "Basel")
	assert.Contains(t, response.Header.Get("Cache-Control"), "public")
}

func TestConfigDescribesTheArchive(t *testing.T) {
	config := apitest.DecodeBody[api.ServerConfig](apitest.StartServer(t, configureArchive).Guest.Get("/config"))

	require.NotNil(t, config.StreetTiles)
	assert.Equal(t, 9, config.StreetTiles.MaxZoom)
	assert.InDeltaSlice(t, []float64{-75, -10, 90, 84}, config.StreetTiles.Bounds, 1)
}

func TestServerWithoutAnArchiveHasNoTiles(t *testing.T) {
	guest := apitest.StartServer(t).Guest

	guest.Get(baselTilePath).RequireStatus(http.StatusNoContent)
	assert.Nil(t, apitest.DecodeBody[api.ServerConfig](guest.Get("/config")).StreetTiles)
}
