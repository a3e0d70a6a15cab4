package routes

import (
	"bytes"
	"fmt"
	"io"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/validation"
)

// enforceContract applies the security and the schemas that the contract declares for the route.
// The generated server enforces neither.
func (h *Handler) enforceContract(c *gin.Context) {
	declared := getOperations()[routeKey{c.Request.Method, c.FullPath()}]
	viewer, err := h.authorizeRequest(c.Request, declared)
	if err == nil {
		c.Request = c.Request.WithContext(access.WithViewer(c.Request.Context(), viewer))
		err = validateRequest(c, declared)
	}
	if err != nil {
		writeError(c, err)
	}
}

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

// validateRequest replaces the query and the JSON body with their normalised forms.
func validateRequest(c *gin.Context, declared operation) error {
	request := c.Request
	if request.ContentLength > declared.maxBodyBytes {
		return &http.MaxBytesError{Limit: declared.maxBodyBytes}
	}
	request.Body = http.MaxBytesReader(c.Writer, request.Body, declared.maxBodyBytes)

	pathValues := make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		pathValues[parameter.Key] = parameter.Value
	}
	if err := validation.NormalizeParameters(request, pathValues, declared.parameters); err != nil || declared.bodySchema == nil {
		return err
	}

	body, err := io.ReadAll(request.Body)
	if err != nil {
		return fmt.Errorf("read request body: %w", err)
	}
	if body, err = validation.NormalizeJSON(declared.bodySchema, body); err != nil {
		return err
	}
	request.Body = io.NopCloser(bytes.NewReader(body))
	return nil
}
