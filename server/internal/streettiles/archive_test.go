package streettiles_test

import (
	"bytes"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/internal/streettiles"
)

// GDAL wrote the app's archive, which makes it an independent sample of the format.
const archivePath = "../../../mobile/assets/map/europe.pmtiles"

func openArchive(t *testing.T) *streettiles.Archive {
	archive, err := streettiles.Open(archivePath)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, archive.Close()) })
	return archive
}

func TestReadTileReturnsTheTileAtAPosition(t *testing.T) {
	archive := openArchive(t)
	for name, point := range map[string]orb.Point{"Lisbon": {-9.13333, 38.71667}, "Tromsø": {18.95508, 69.6489}, "Athens": {23.72784, 37.98376}} {
		for zoom := maptile.Zoom(5); zoom <= 9; zoom++ {
			tile, err := archive.ReadTile(maptile.At(point, zoom))

			require.NoError(t, err)
			assert.True(t, bytes.Contains(tile, []byte(name)), "%s at zoom %d", name, zoom)
		}
	}
}

func TestReadTileReportsAnAbsentTile(t *testing.T) {
	archive := openArchive(t)
	for _, tile := range []maptile.Tile{maptile.New(0, 0, 9), maptile.At(orb.Point{7, 48}, 22), maptile.New(9, 9, 1)} {
		_, err := archive.ReadTile(tile)

		assert.ErrorIs(t, err, streettiles.ErrTileNotFound, "tile %v", tile)
	}
}

func TestOpenRefusesAnotherFormat(t *testing.T) {
	_, err := streettiles.Open("archive.go")

	assert.ErrorContains(t, err, "not a PMTiles version 3 archive")
}
