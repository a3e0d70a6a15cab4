// Package identitytest provides a fake identity provider on loopback.
package identitytest

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/json"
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

// FakeIssuer signs identity tokens and serves the key that verifies them.
type FakeIssuer struct {
	server *httptest.Server
}

// StartFakeIssuer listens on a free loopback port.
func StartFakeIssuer() *FakeIssuer {
	key := oidctest.PublicKey{PublicKey: getPrivateKey().Public(), KeyID: keyID, Algorithm: oidc.RS256}
	// Without SetIssuer the discovery document fails, so verification cannot come to depend on it.
	return &FakeIssuer{server: httptest.NewServer(&oidctest.Server{PublicKeys: []oidctest.PublicKey{key}})}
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
