package routes

import (
	"context"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/pagination"
)

// CreateReport handles POST /reports.
func (h *Handler) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	report, err := h.moderation.CreateReport(ctx, access.GetViewer(ctx), *request.Body)
	return api.CreateReport201JSONResponse(report), err
}

// ListPendingEvents handles GET /moderation/events.
func (h *Handler) ListPendingEvents(ctx context.Context, request api.ListPendingEventsRequestObject) (api.ListPendingEventsResponseObject, error) {
	queue, err := h.moderation.ListPendingItems(ctx, api.TargetTypeEvent, pagination.Request(request.Params))
	return api.ListPendingEvents200JSONResponse(queue), err
}

// ListPendingPlaces handles GET /moderation/places.
func (h *Handler) ListPendingPlaces(ctx context.Context, request api.ListPendingPlacesRequestObject) (api.ListPendingPlacesResponseObject, error) {
	queue, err := h.moderation.ListPendingItems(ctx, api.TargetTypePlace, pagination.Request(request.Params))
	return api.ListPendingPlaces200JSONResponse(queue), err
}

// ListReportedItems handles GET /moderation/reports.
func (h *Handler) ListReportedItems(ctx context.Context, request api.ListReportedItemsRequestObject) (api.ListReportedItemsResponseObject, error) {
	queue, err := h.moderation.ListReportedItems(ctx, pagination.Request(request.Params))
	return api.ListReportedItems200JSONResponse(queue), err
}

// ListModerationActions handles GET /moderation/actions.
func (h *Handler) ListModerationActions(ctx context.Context, request api.ListModerationActionsRequestObject) (api.ListModerationActionsResponseObject, error) {
	page, err := h.moderation.ListActions(ctx, pagination.Request(request.Params))
	return api.ListModerationActions200JSONResponse(page), err
}

// CreateModerationAction handles POST /moderation/actions.
func (h *Handler) CreateModerationAction(ctx context.Context, request api.CreateModerationActionRequestObject) (api.CreateModerationActionResponseObject, error) {
	action, err := h.moderation.CreateAction(ctx, access.GetViewer(ctx), *request.Body)
	return api.CreateModerationAction201JSONResponse(action), err
}
