package routes

import (
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"

	"vanfolk/server/api"
)

const (
	maxJSONBodyBytes = 256 << 10
	// maxMultipartBodyBytes leaves room for the part headers around a 5 MB photo.
	maxMultipartBodyBytes = 5<<20 + 16<<10
)

type routeKey struct {
	method  string
	pattern string
}

// operation holds what the contract declares about one route.
type operation struct {
	acceptsSession  bool
	requiresSession bool
	isModeratorOnly bool
	isPublicWrite   bool
	isLongRunning   bool
	parameters      openapi3.Parameters
	// bodySchema is nil unless the operation takes JSON.
	bodySchema   *openapi3.Schema
	maxBodyBytes int64
}

// getOperations indexes the contract by Gin's route patterns.
var getOperations = sync.OnceValue(func() map[routeKey]operation {
	patternReplacer := strings.NewReplacer("{", ":", "}", "")
	operations := map[routeKey]operation{}
	for path, item := range api.GetDocument().Paths.Map() {
		for method, declared := range item.Operations() {
			operations[routeKey{method, patternReplacer.Replace(path)}] = parseOperation(method, declared)
		}
	}
	return operations
})

func parseOperation(method string, declared *openapi3.Operation) operation {
	// An operation without its own security inherits the document's, which requires a session.
	requiresSession := declared.Security == nil
	parsed := operation{
		acceptsSession:  requiresSession || len(*declared.Security) > 0,
		requiresSession: requiresSession,
		isModeratorOnly: declared.Extensions["x-moderator-only"] == true,
		isPublicWrite:   requiresSession && method != http.MethodGet && declared.Extensions["x-private-write"] != true,
		isLongRunning:   declared.Extensions["x-long-running"] == true,
		parameters:      declared.Parameters,
		maxBodyBytes:    maxJSONBodyBytes,
	}
	if declared.RequestBody == nil {
		return parsed
	}
	if content := declared.RequestBody.Value.Content["application/json"]; content != nil {
		parsed.bodySchema = content.Schema.Value
	} else {
		parsed.maxBodyBytes = maxMultipartBodyBytes
	}
	return parsed
}
