package routes

import (
	"context"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/pagination"
)

// ListNotifications handles GET /notifications.
func (h *Handler) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	page, err := h.notifications.ListNotifications(ctx, access.GetViewer(ctx), pagination.Request(request.Params))
	return api.ListNotifications200JSONResponse(page), err
}

// MarkNotificationsRead handles PUT /notifications/read.
func (h *Handler) MarkNotificationsRead(ctx context.Context, request api.MarkNotificationsReadRequestObject) (api.MarkNotificationsReadResponseObject, error) {
	return api.MarkNotificationsRead204Response{}, h.notifications.MarkRead(ctx, access.GetViewer(ctx), request.Body.Until)
}

// GetUnreadCounts handles GET /me/unread-counts.
func (h *Handler) GetUnreadCounts(ctx context.Context, _ api.GetUnreadCountsRequestObject) (api.GetUnreadCountsResponseObject, error) {
	counts, err := h.notifications.GetUnreadCounts(ctx, access.GetViewer(ctx))
	return api.GetUnreadCounts200JSONResponse(counts), err
}
