package apitest

import (
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
)

// Response is a complete HTTP response.
type Response struct {
	t      *testing.T
	Status int
	Header http.Header
	Body   []byte
}

// RequireStatus fails the test unless the response has the expected status.
func (response *Response) RequireStatus(expected int) *Response {
	response.t.Helper()
	require.Equal(response.t, expected, response.Status, "body: %s", response.Body)
	return response
}

// RequireProblem fails the test unless the response is a problem with the expected code.
func (response *Response) RequireProblem(expected api.ProblemCode) api.Problem {
	response.t.Helper()
	require.GreaterOrEqual(response.t, response.Status, http.StatusBadRequest, "body: %s", response.Body)
	var actual api.Problem
	require.NoError(response.t, json.Unmarshal(response.Body, &actual))
	require.Equal(response.t, expected, actual.Code, actual.Detail)
	return actual
}

// RequireFieldError fails the test unless the response reports code for field.
func (response *Response) RequireFieldError(field string, code api.FieldErrorCode) {
	response.t.Helper()
	actual := response.RequireProblem(api.ProblemCodeValidationFailed)
	require.Contains(response.t, *actual.Errors, api.FieldError{Field: field, Code: code})
}

// DecodeBody returns the JSON body of a successful response.
func DecodeBody[Body any](response *Response) Body {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, "body: %s", response.Body)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

var getContractRouter = sync.OnceValues(func() (routers.Router, error) {
	return gorillamux.NewRouter(api.GetDocument())
})

func validateResponse(request *http.Request, response *Response) {
	router, err := getContractRouter()
	require.NoError(response.t, err)
	route, _, err := router.FindRoute(request)
	if err != nil {
		return // Web pages are outside the contract.
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   isBinaryContent(response.Header.Get("Content-Type")),
		},
	}
	err = openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
	assert.NoError(response.t, err, "%s %s violates the contract", request.Method, request.URL.Path)
}

func isBinaryContent(contentType string) bool {
	return strings.HasPrefix(contentType, "image/") || strings.HasPrefix(contentType, "application/vnd.")
}
