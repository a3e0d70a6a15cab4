package routes

import (
	"context"

	"github.com/paulmach/orb"

	"vanfolk/server/api"
)

// SearchLocations handles GET /geocode.
func (h *Handler) SearchLocations(ctx context.Context, request api.SearchLocationsRequestObject) (api.SearchLocationsResponseObject, error) {
	locations, err := h.geocoding.SearchLocations(ctx, request.Params)
	return api.SearchLocations200JSONResponse(locations), err
}

// FindNearestTown handles GET /geocode/reverse.
func (h *Handler) FindNearestTown(_ context.Context, request api.FindNearestTownRequestObject) (api.FindNearestTownResponseObject, error) {
	town, err := h.geocoding.FindNearestTown(orb.Point{request.Params.Lon, request.Params.Lat})
	return api.FindNearestTown200JSONResponse(town), err
}
