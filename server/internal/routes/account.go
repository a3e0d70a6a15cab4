package routes

import (
	"context"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/pagination"
)

// GetAccount handles GET /me.
func (h *Handler) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	account, err := h.account.GetAccount(ctx, access.GetViewer(ctx))
	return api.GetAccount200JSONResponse(account), err
}

// UpdateAccount handles PATCH /me.
func (h *Handler) UpdateAccount(ctx context.Context, request api.UpdateAccountRequestObject) (api.UpdateAccountResponseObject, error) {
	account, err := h.account.UpdateAccount(ctx, access.GetViewer(ctx), *request.Body)
	return api.UpdateAccount200JSONResponse(account), err
}

// DeleteAccount handles DELETE /me.
func (h *Handler) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.account.DeleteAccount(ctx, access.GetViewer(ctx).ID)
}

// ExportAccount handles GET /me/export.
func (h *Handler) ExportAccount(ctx context.Context, _ api.ExportAccountRequestObject) (api.ExportAccountResponseObject, error) {
	export, err := h.account.ExportAccount(ctx, access.GetViewer(ctx))
	return api.ExportAccount200JSONResponse(export), err
}

// ListSubmissions handles GET /me/submissions.
func (h *Handler) ListSubmissions(ctx context.Context, request api.ListSubmissionsRequestObject) (api.ListSubmissionsResponseObject, error) {
	page, err := h.account.ListSubmissions(ctx, access.GetViewer(ctx), pagination.Request(request.Params))
	return api.ListSubmissions200JSONResponse(page), err
}
