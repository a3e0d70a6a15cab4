package routes

import (
	"context"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/pagination"
)

// GetUser handles GET /users/{id}.
func (h *Handler) GetUser(ctx context.Context, request api.GetUserRequestObject) (api.GetUserResponseObject, error) {
	user, err := h.users.GetProfile(ctx, access.GetViewer(ctx), request.ID)
	return api.GetUser200JSONResponse(user), err
}

// ListBlockedUsers handles GET /blocks.
func (h *Handler) ListBlockedUsers(ctx context.Context, request api.ListBlockedUsersRequestObject) (api.ListBlockedUsersResponseObject, error) {
	page, err := h.users.ListBlockedUsers(ctx, access.GetViewer(ctx), pagination.Request(request.Params))
	return api.ListBlockedUsers200JSONResponse(page), err
}

// BlockUser handles PUT /blocks/{userId}.
func (h *Handler) BlockUser(ctx context.Context, request api.BlockUserRequestObject) (api.BlockUserResponseObject, error) {
	return api.BlockUser204Response{}, h.users.BlockUser(ctx, access.GetViewer(ctx), request.UserID)
}

// UnblockUser handles DELETE /blocks/{userId}.
func (h *Handler) UnblockUser(ctx context.Context, request api.UnblockUserRequestObject) (api.UnblockUserResponseObject, error) {
	return api.UnblockUser204Response{}, h.users.UnblockUser(ctx, access.GetViewer(ctx), request.UserID)
}
