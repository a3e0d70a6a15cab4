package identity

import (
	"fmt"
	"net/http"
)

// keyTransport turns an error status of a provider's key server into a network error.
// go-oidc reports that status in the same way as an invalid signature.
type keyTransport struct{}

// RoundTrip implements http.RoundTripper.
func (keyTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	response, err := http.DefaultTransport.RoundTrip(request)
	if err != nil || response.StatusCode < http.StatusBadRequest {
		return response, err
	}
	_ = response.Body.Close()
	return nil, fmt.Errorf("key server returned status %d", response.StatusCode)
}
