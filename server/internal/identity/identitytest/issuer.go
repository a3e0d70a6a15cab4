// Package identitytest provides a fake identity provider on loopback.
package identitytest

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"sync"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/coreos/go-oidc/v3/oidc/oidctest"
	"github.com/samber/lo"

	"vanfolk/server/internal/identity"
)

// ClientID is the default audience of a FakeIssuer's tokens.
const ClientID = "example.vanfolk.app"

const keyID = "fake-key"

// RSA key generation is slow, so all issuers of a process share one key.
var getPrivateKey = sync.OnceValue(func() *rsa.PrivateKey {
	return lo.Must(rsa.GenerateKey(rand.Reader, 2048))
})

// Claims are the claims of a token by name.
type Claims = map[string]any

// FakeIssuer signs identity tokens. It serves the key that verifies them, and Apple's token API.
type FakeIssuer struct {
	server *httptest.Server

	mutex          sync.Mutex
	authorizations []*authorization
	// failingPaths holds the paths whose next request fails.
	failingPaths map[string]bool
}

// StartFakeIssuer listens on a free loopback port.
func StartFakeIssuer() *FakeIssuer {
	f := &FakeIssuer{failingPaths: map[string]bool{}}
	key := oidctest.PublicKey{PublicKey: getPrivateKey().Public(), KeyID: keyID, Algorithm: oidc.RS256}
	// There is no discovery document, so verification cannot come to depend on it.
	mux := http.NewServeMux()
	mux.Handle("GET /keys", &oidctest.Server{PublicKeys: []oidctest.PublicKey{key}})
	mux.HandleFunc("POST /auth/token", requireClientSecret(f.exchangeCode))
	mux.HandleFunc("POST /auth/revoke", requireClientSecret(f.revokeToken))

	f.server = httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		f.mutex.Lock()
		defer f.mutex.Unlock()
		if f.failingPaths[request.URL.Path] {
			delete(f.failingPaths, request.URL.Path)
			writer.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		mux.ServeHTTP(writer, request)
	}))
	return f
}

// FailNextRequest makes the next request for path fail with status 503.
func (f *FakeIssuer) FailNextRequest(path string) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.failingPaths[path] = true
}

// Provider returns the configuration that accepts this issuer's tokens.
func (f *FakeIssuer) Provider() identity.Provider {
	return identity.Provider{Issuer: f.server.URL, JWKSURL: f.server.URL + "/keys", ClientIDs: []string{ClientID}}
}

// SignToken returns a token with valid iss, aud and exp claims, unless claims overrides them.
func (f *FakeIssuer) SignToken(claims Claims) string {
	defaults := Claims{"iss": f.server.URL, "aud": ClientID, "exp": time.Now().Add(time.Hour).Unix()}
	payload := lo.Must(json.Marshal(lo.Assign(defaults, claims)))
	return oidctest.SignIDToken(getPrivateKey(), keyID, oidc.RS256, string(payload))
}

// Close stops the key server.
func (f *FakeIssuer) Close() {
	f.server.Close()
}
