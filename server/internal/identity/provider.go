// Package identity verifies the identity tokens of Apple and Google, and calls Apple's token API.
package identity

import "time"

// requestTimeout bounds each request to a provider.
const requestTimeout = 10 * time.Second

// Provider locates an OpenID Connect issuer. The URLs are fixed instead of discovered, so that the
// server starts while the provider is unreachable.
type Provider struct {
	Issuer  string
	JWKSURL string
	// ClientIDs are the accepted audiences.
	ClientIDs []string
}

// NewAppleProvider describes Sign in with Apple.
func NewAppleProvider(clientIDs []string) Provider {
	return Provider{
		Issuer:    "https://appleid.apple.com",
		JWKSURL:   "https://appleid.apple.com/auth/keys",
		ClientIDs: clientIDs,
	}
}

// NewGoogleProvider describes Google Sign-In.
func NewGoogleProvider(clientIDs []string) Provider {
	return Provider{
		Issuer:    "https://accounts.google.com",
		JWKSURL:   "https://www.googleapis.com/oauth2/v3/certs",
		ClientIDs: clientIDs,
	}
}

// isEnabled reports whether any audience is accepted.
func (p Provider) isEnabled() bool {
	return len(p.ClientIDs) > 0
}
