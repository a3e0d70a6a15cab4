package routes

import (
	"bytes"
	"context"
	"errors"

	"github.com/paulmach/orb/maptile"

	"vanfolk/server/api"
	"vanfolk/server/internal/streettiles"
)

const tileCacheControl = "public, max-age=604800"

// GetStreetTile handles GET /tiles/{z}/{x}/{y}.
func (h *Handler) GetStreetTile(_ context.Context, request api.GetStreetTileRequestObject) (api.GetStreetTileResponseObject, error) {
	tile, err := h.tiles.ReadTile(maptile.New(uint32(request.X), uint32(request.Y), maptile.Zoom(request.Z)))
	if errors.Is(err, streettiles.ErrTileNotFound) {
		return api.GetStreetTile204Response{}, nil
	}
	return api.GetStreetTile200ApplicationVndMapboxVectorTileResponse{
		Body:          bytes.NewReader(tile),
		ContentLength: int64(len(tile)),
		Headers:       api.GetStreetTile200ResponseHeaders{CacheControl: tileCacheControl},
	}, err
}
