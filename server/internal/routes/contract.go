package routes

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"vanfolk/server/internal/access"
	"vanfolk/server/internal/validation"
)

// operationTimeout ends a request before the app's 15 s timeout if PostgreSQL stops responding.
const operationTimeout = 10 * time.Second

// enforceContract applies the security and the schemas that the contract declares for the route.
// The generated server enforces neither.
func (h *Handler) enforceContract(c *gin.Context) {
	declared := getOperations()[routeKey{c.Request.Method, c.FullPath()}]
	// The body arrives before the timeout starts, because the connection can be slow.
	body, err := readJSONBody(c, declared)
	if err != nil {
		writeError(c, err)
		return
	}
	if !declared.isLongRunning {
		ctx, cancel := context.WithTimeout(c.Request.Context(), operationTimeout)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)
	}
	viewer, err := h.authorizeRequest(c.Request, declared)
	if err == nil {
		err = normalizeRequest(c, declared, body)
	}
	if err != nil {
		writeError(c, err)
		return
	}
	c.Request = c.Request.WithContext(access.WithViewer(c.Request.Context(), viewer))
	c.Next()
}

// readJSONBody limits the body of every operation, and reads it if the operation takes JSON.
func readJSONBody(c *gin.Context, declared operation) ([]byte, error) {
	if c.Request.ContentLength > declared.maxBodyBytes {
		return nil, &http.MaxBytesError{Limit: declared.maxBodyBytes}
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, declared.maxBodyBytes)
	if declared.bodySchema == nil {
		return nil, nil
	}
	body, err := io.ReadAll(c.Request.Body)
	if err != nil {
		return nil, fmt.Errorf("read request body: %w", err)
	}
	return body, nil
}

// normalizeRequest validates the parameters and the JSON body and replaces them with their normalised forms.
func normalizeRequest(c *gin.Context, declared operation, body []byte) error {
	pathValues := make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		pathValues[parameter.Key] = parameter.Value
	}
	if err := validation.NormalizeParameters(c.Request, pathValues, declared.parameters); err != nil || declared.bodySchema == nil {
		return err
	}
	normalized, err := validation.NormalizeJSON(declared.bodySchema, body)
	c.Request.Body = io.NopCloser(bytes.NewReader(normalized))
	return err
}
