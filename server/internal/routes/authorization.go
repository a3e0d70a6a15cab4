package routes

import (
	"net/http"
	"strings"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/problem"
)

func (h *Handler) authorizeRequest(request *http.Request, declared operation) (access.Viewer, error) {
	hasCredentials := request.Header.Get("Authorization") != ""
	if !declared.acceptsSession || (!declared.requiresSession && !hasCredentials) {
		return access.Viewer{}, nil
	}
	viewer, err := h.authenticateRequest(request)
	switch {
	case err != nil:
		return viewer, err
	case declared.isModeratorOnly && !viewer.IsModerator():
		return viewer, problem.New(api.ProblemCodeForbidden, "The operation requires the moderator role")
	case declared.isPublicWrite:
		return viewer, viewer.CheckCanPublish()
	default:
		return viewer, nil
	}
}

func (h *Handler) authenticateRequest(request *http.Request) (access.Viewer, error) {
	scheme, token, _ := strings.Cut(request.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return access.Viewer{}, problem.New(api.ProblemCodeUnauthenticated, "The Authorization header has no bearer token")
	}
	return h.sessions.AuthenticateToken(request.Context(), token)
}
