// Package routingtest provides a stub of Valhalla's HTTP API.
package routingtest

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
)

// successBody is a leg of 8.8 km and 600 s. Its shape is the example of the Encoded Polyline
// format's documentation, read at six decimals.
const successBody = `{"trip": {"legs": [{"summary": {"length": 8.8, "time": 600}, "shape": "_p~iF~ps|U_ulLnnqC"}]}}`

// ValhallaRequest holds the parts of a route request that tests inspect.
type ValhallaRequest struct {
	Locations []struct {
		Lat, Lon     float64
		SearchCutoff float64 `json:"search_cutoff"`
	}
	CostingOptions map[string]map[string]float64 `json:"costing_options"`
}

// StubValhalla is a running server that records its requests.
type StubValhalla struct {
	*httptest.Server
	mutex    sync.Mutex
	requests []ValhallaRequest
}

// NewStubValhalla starts a server that answers with the error code that getErrorCode returns,
// or with a fixed leg if that is 0.
func NewStubValhalla(t *testing.T, getErrorCode func(ValhallaRequest) int) *StubValhalla {
	t.Helper()
	stub := &StubValhalla{}
	stub.Server = httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, httpRequest *http.Request) {
		var request ValhallaRequest
		assert.NoError(t, json.NewDecoder(httpRequest.Body).Decode(&request))
		stub.mutex.Lock()
		stub.requests = append(stub.requests, request)
		stub.mutex.Unlock()

		body := successBody
		if errorCode := getErrorCode(request); errorCode != 0 {
			writer.WriteHeader(http.StatusBadRequest)
			body = fmt.Sprintf(`{"error_code": %d}`, errorCode)
		}
		_, _ = io.WriteString(writer, body)
	}))
	t.Cleanup(stub.Close)
	return stub
}

// RespondWith returns a getErrorCode function that ignores the request.
func RespondWith(errorCode int) func(ValhallaRequest) int {
	return func(ValhallaRequest) int { return errorCode }
}

// Requests returns the requests received so far.
func (stub *StubValhalla) Requests() []ValhallaRequest {
	stub.mutex.Lock()
	defer stub.mutex.Unlock()
	return slices.Clone(stub.requests)
}
