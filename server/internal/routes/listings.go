package routes

import (
	"context"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
)

// ListListings handles GET /listings.
func (h *Handler) ListListings(ctx context.Context, request api.ListListingsRequestObject) (api.ListListingsResponseObject, error) {
	page, err := h.listings.ListListings(ctx, access.GetViewer(ctx), request.Params)
	return api.ListListings200JSONResponse(page), err
}

// CreateListing handles POST /listings.
func (h *Handler) CreateListing(ctx context.Context, request api.CreateListingRequestObject) (api.CreateListingResponseObject, error) {
	listing, err := h.listings.CreateListing(ctx, access.GetViewer(ctx), *request.Body)
	return api.CreateListing201JSONResponse(listing), err
}

// GetListing handles GET /listings/{id}.
func (h *Handler) GetListing(ctx context.Context, request api.GetListingRequestObject) (api.GetListingResponseObject, error) {
	listing, err := h.listings.GetListing(ctx, access.GetViewer(ctx), request.ID)
	return api.GetListing200JSONResponse(listing), err
}

// UpdateListing handles PATCH /listings/{id}.
func (h *Handler) UpdateListing(ctx context.Context, request api.UpdateListingRequestObject) (api.UpdateListingResponseObject, error) {
	listing, err := h.listings.UpdateListing(ctx, access.GetViewer(ctx), request.ID, *request.Body)
	return api.UpdateListing200JSONResponse(listing), err
}

// DeleteListing handles DELETE /listings/{id}.
func (h *Handler) DeleteListing(ctx context.Context, request api.DeleteListingRequestObject) (api.DeleteListingResponseObject, error) {
	return api.DeleteListing204Response{}, h.listings.DeleteListing(ctx, access.GetViewer(ctx), request.ID)
}

// GetListingLimits handles GET /me/listing-limits.
func (h *Handler) GetListingLimits(ctx context.Context, _ api.GetListingLimitsRequestObject) (api.GetListingLimitsResponseObject, error) {
	limits, err := h.listings.GetLimits(ctx, access.GetViewer(ctx))
	return api.GetListingLimits200JSONResponse(limits), err
}
