package routes

import (
	"context"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/pagination"
)

// ListBuilds handles GET /builds.
func (h *Handler) ListBuilds(ctx context.Context, request api.ListBuildsRequestObject) (api.ListBuildsResponseObject, error) {
	page, err := h.builds.ListBuilds(ctx, access.GetViewer(ctx), request.Params)
	return api.ListBuilds200JSONResponse(page), err
}

// CreateBuild handles POST /builds.
func (h *Handler) CreateBuild(ctx context.Context, request api.CreateBuildRequestObject) (api.CreateBuildResponseObject, error) {
	build, err := h.builds.CreateBuild(ctx, access.GetViewer(ctx), *request.Body)
	return api.CreateBuild201JSONResponse(build), err
}

// GetBuild handles GET /builds/{id}.
func (h *Handler) GetBuild(ctx context.Context, request api.GetBuildRequestObject) (api.GetBuildResponseObject, error) {
	build, err := h.builds.GetBuild(ctx, access.GetViewer(ctx), request.ID)
	return api.GetBuild200JSONResponse(build), err
}

// UpdateBuild handles PATCH /builds/{id}.
func (h *Handler) UpdateBuild(ctx context.Context, request api.UpdateBuildRequestObject) (api.UpdateBuildResponseObject, error) {
	build, err := h.builds.UpdateBuild(ctx, access.GetViewer(ctx), request.ID, *request.Body)
	return api.UpdateBuild200JSONResponse(build), err
}

// DeleteBuild handles DELETE /builds/{id}.
func (h *Handler) DeleteBuild(ctx context.Context, request api.DeleteBuildRequestObject) (api.DeleteBuildResponseObject, error) {
	return api.DeleteBuild204Response{}, h.builds.DeleteBuild(ctx, access.GetViewer(ctx), request.ID)
}

// ListAnswers handles GET /builds/{id}/answers.
func (h *Handler) ListAnswers(ctx context.Context, request api.ListAnswersRequestObject) (api.ListAnswersResponseObject, error) {
	page, err := h.builds.ListAnswers(ctx, access.GetViewer(ctx), request.ID, pagination.Request(request.Params))
	return api.ListAnswers200JSONResponse(page), err
}

// AcceptAnswer handles PUT /builds/{id}/accepted-answer.
func (h *Handler) AcceptAnswer(ctx context.Context, request api.AcceptAnswerRequestObject) (api.AcceptAnswerResponseObject, error) {
	build, err := h.builds.AcceptAnswer(ctx, access.GetViewer(ctx), request.ID, request.Body.AnswerID)
	return api.AcceptAnswer200JSONResponse(build), err
}

// ClearAcceptedAnswer handles DELETE /builds/{id}/accepted-answer.
func (h *Handler) ClearAcceptedAnswer(ctx context.Context, request api.ClearAcceptedAnswerRequestObject) (api.ClearAcceptedAnswerResponseObject, error) {
	build, err := h.builds.ClearAcceptedAnswer(ctx, access.GetViewer(ctx), request.ID)
	return api.ClearAcceptedAnswer200JSONResponse(build), err
}

// CreateAnswer handles POST /answers.
func (h *Handler) CreateAnswer(ctx context.Context, request api.CreateAnswerRequestObject) (api.CreateAnswerResponseObject, error) {
	answer, err := h.builds.CreateAnswer(ctx, access.GetViewer(ctx), *request.Body)
	return api.CreateAnswer201JSONResponse(answer), err
}

// UpdateAnswer handles PATCH /answers/{id}.
func (h *Handler) UpdateAnswer(ctx context.Context, request api.UpdateAnswerRequestObject) (api.UpdateAnswerResponseObject, error) {
	answer, err := h.builds.UpdateAnswer(ctx, access.GetViewer(ctx), request.ID, *request.Body)
	return api.UpdateAnswer200JSONResponse(answer), err
}

// DeleteAnswer handles DELETE /answers/{id}.
func (h *Handler) DeleteAnswer(ctx context.Context, request api.DeleteAnswerRequestObject) (api.DeleteAnswerResponseObject, error) {
	return api.DeleteAnswer204Response{}, h.builds.DeleteAnswer(ctx, access.GetViewer(ctx), request.ID)
}
