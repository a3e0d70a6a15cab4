package routes

import (
	"context"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/pagination"
)

// ListConversations handles GET /conversations.
func (h *Handler) ListConversations(ctx context.Context, request api.ListConversationsRequestObject) (api.ListConversationsResponseObject, error) {
	page, err := h.messages.ListConversations(ctx, access.GetViewer(ctx), pagination.Request(request.Params))
	return api.ListConversations200JSONResponse(page), err
}

// OpenConversation handles POST /conversations.
func (h *Handler) OpenConversation(ctx context.Context, request api.OpenConversationRequestObject) (api.OpenConversationResponseObject, error) {
	conversation, err := h.messages.OpenConversation(ctx, access.GetViewer(ctx), *request.Body)
	return api.OpenConversation200JSONResponse(conversation), err
}

// GetConversation handles GET /conversations/{id}.
func (h *Handler) GetConversation(ctx context.Context, request api.GetConversationRequestObject) (api.GetConversationResponseObject, error) {
	conversation, err := h.messages.GetConversation(ctx, access.GetViewer(ctx), request.ID)
	return api.GetConversation200JSONResponse(conversation), err
}

// ListMessages handles GET /conversations/{id}/messages.
func (h *Handler) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	page, err := h.messages.ListMessages(ctx, access.GetViewer(ctx), request.ID, request.Params)
	return api.ListMessages200JSONResponse(page), err
}

// MarkConversationRead handles PUT /conversations/{id}/read.
func (h *Handler) MarkConversationRead(ctx context.Context, request api.MarkConversationReadRequestObject) (api.MarkConversationReadResponseObject, error) {
	return api.MarkConversationRead204Response{}, h.messages.MarkRead(ctx, access.GetViewer(ctx), request.ID, request.Body.Sequence)
}
