package routes

import (
	"context"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
)

// ListTrips handles GET /trips.
func (h *Handler) ListTrips(ctx context.Context, request api.ListTripsRequestObject) (api.ListTripsResponseObject, error) {
	page, err := h.trips.ListTrips(ctx, access.GetViewer(ctx), request.Params)
	return api.ListTrips200JSONResponse(page), err
}

// GetTrip handles GET /trips/{id}.
func (h *Handler) GetTrip(ctx context.Context, request api.GetTripRequestObject) (api.GetTripResponseObject, error) {
	trip, err := h.trips.GetTrip(ctx, access.GetViewer(ctx), request.ID)
	return api.GetTrip200JSONResponse(trip), err
}

// SaveTrip handles PUT /trips/{id}.
func (h *Handler) SaveTrip(ctx context.Context, request api.SaveTripRequestObject) (api.SaveTripResponseObject, error) {
	trip, err := h.trips.SaveTrip(ctx, access.GetViewer(ctx), request.ID, *request.Body)
	return api.SaveTrip200JSONResponse(trip), err
}

// DeleteTrip handles DELETE /trips/{id}.
func (h *Handler) DeleteTrip(ctx context.Context, request api.DeleteTripRequestObject) (api.DeleteTripResponseObject, error) {
	return api.DeleteTrip204Response{}, h.trips.DeleteTrip(ctx, access.GetViewer(ctx), request.ID, request.Params.Version)
}

// ComputeRoute handles POST /route.
func (h *Handler) ComputeRoute(ctx context.Context, request api.ComputeRouteRequestObject) (api.ComputeRouteResponseObject, error) {
	route, err := h.trips.ComputeRoute(ctx, access.GetViewer(ctx), request.Body.Stops)
	return api.ComputeRoute200JSONResponse(route), err
}
