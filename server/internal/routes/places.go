package routes

import (
	"context"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/pagination"
)

// ListPlaces handles GET /places.
func (h *Handler) ListPlaces(ctx context.Context, request api.ListPlacesRequestObject) (api.ListPlacesResponseObject, error) {
	places, err := h.places.ListPlaces(ctx, access.GetViewer(ctx), request.Params.Bbox)
	if err != nil {
		return nil, err
	}
	return newTaggedResponse(places, request.Params.IfNoneMatch)
}

// ListPlaceDetails handles GET /places/details.
func (h *Handler) ListPlaceDetails(ctx context.Context, request api.ListPlaceDetailsRequestObject) (api.ListPlaceDetailsResponseObject, error) {
	places, err := h.places.ListPlaceDetails(ctx, access.GetViewer(ctx), request.Params.Bbox)
	if err != nil {
		return nil, err
	}
	return newTaggedResponse(places, request.Params.IfNoneMatch)
}

// ListPlaceClusters handles GET /places/clusters.
func (h *Handler) ListPlaceClusters(ctx context.Context, request api.ListPlaceClustersRequestObject) (api.ListPlaceClustersResponseObject, error) {
	clusters, err := h.places.ListClusters(ctx, request.Params.Bbox)
	return api.ListPlaceClusters200JSONResponse(clusters), err
}

// ListPlaceCells handles GET /places/cells.
func (h *Handler) ListPlaceCells(ctx context.Context, request api.ListPlaceCellsRequestObject) (api.ListPlaceCellsResponseObject, error) {
	cells, err := h.places.ListCells(ctx, request.Params.Country)
	return api.ListPlaceCells200JSONResponse(cells), err
}

// CreatePlace handles POST /places.
func (h *Handler) CreatePlace(ctx context.Context, request api.CreatePlaceRequestObject) (api.CreatePlaceResponseObject, error) {
	place, err := h.places.CreatePlace(ctx, access.GetViewer(ctx), *request.Body)
	return api.CreatePlace201JSONResponse(place), err
}

// GetPlace handles GET /places/{id}.
func (h *Handler) GetPlace(ctx context.Context, request api.GetPlaceRequestObject) (api.GetPlaceResponseObject, error) {
	place, err := h.places.GetPlace(ctx, access.GetViewer(ctx), request.ID)
	return api.GetPlace200JSONResponse(place), err
}

// UpdatePlace handles PATCH /places/{id}.
func (h *Handler) UpdatePlace(ctx context.Context, request api.UpdatePlaceRequestObject) (api.UpdatePlaceResponseObject, error) {
	place, err := h.places.UpdatePlace(ctx, access.GetViewer(ctx), request.ID, *request.Body)
	return api.UpdatePlace200JSONResponse(place), err
}

// DeletePlace handles DELETE /places/{id}.
func (h *Handler) DeletePlace(ctx context.Context, request api.DeletePlaceRequestObject) (api.DeletePlaceResponseObject, error) {
	return api.DeletePlace204Response{}, h.places.DeletePlace(ctx, access.GetViewer(ctx), request.ID)
}

// ListReviews handles GET /places/{id}/reviews.
func (h *Handler) ListReviews(ctx context.Context, request api.ListReviewsRequestObject) (api.ListReviewsResponseObject, error) {
	page, err := h.places.ListReviews(ctx, access.GetViewer(ctx), request.ID, pagination.Request(request.Params))
	return api.ListReviews200JSONResponse(page), err
}

// SaveReview handles PUT /places/{id}/review.
func (h *Handler) SaveReview(ctx context.Context, request api.SaveReviewRequestObject) (api.SaveReviewResponseObject, error) {
	place, err := h.places.SaveReview(ctx, access.GetViewer(ctx), request.ID, *request.Body)
	return api.SaveReview200JSONResponse(place), err
}

// DeleteReview handles DELETE /places/{id}/review.
func (h *Handler) DeleteReview(ctx context.Context, request api.DeleteReviewRequestObject) (api.DeleteReviewResponseObject, error) {
	place, err := h.places.DeleteReview(ctx, access.GetViewer(ctx), request.ID)
	return api.DeleteReview200JSONResponse(place), err
}

// ListFavourites handles GET /favourites.
func (h *Handler) ListFavourites(ctx context.Context, request api.ListFavouritesRequestObject) (api.ListFavouritesResponseObject, error) {
	page, err := h.places.ListFavourites(ctx, access.GetViewer(ctx), pagination.Request(request.Params))
	return api.ListFavourites200JSONResponse(page), err
}

// AddFavourite handles PUT /favourites/{placeId}.
func (h *Handler) AddFavourite(ctx context.Context, request api.AddFavouriteRequestObject) (api.AddFavouriteResponseObject, error) {
	return api.AddFavourite204Response{}, h.places.AddFavourite(ctx, access.GetViewer(ctx), request.PlaceID)
}

// RemoveFavourite handles DELETE /favourites/{placeId}.
func (h *Handler) RemoveFavourite(ctx context.Context, request api.RemoveFavouriteRequestObject) (api.RemoveFavouriteResponseObject, error) {
	return api.RemoveFavourite204Response{}, h.places.RemoveFavourite(ctx, access.GetViewer(ctx), request.PlaceID)
}
