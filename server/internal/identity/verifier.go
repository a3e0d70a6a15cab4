package identity

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"net"
	"net/http"
	"strings"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/samber/lo"
)

var (
	// ErrProviderDisabled reports a provider without client ids.
	ErrProviderDisabled = errors.New("identity provider has no client id")
	// ErrInvalidToken reports a token that could not be verified.
	ErrInvalidToken = errors.New("identity token is invalid")
)

// Identity is the verified content of a token.
type Identity struct {
	Subject string
	// ClientID is the configured audience that the token was issued to.
	ClientID string
	// Email is empty unless the provider has verified it.
	Email string
	// IsEmailAuthoritative is true if the provider hosts the mailbox. Any other address was verified
	// at some time in the past and can have a different owner today.
	IsEmailAuthoritative bool
}

// Verifier checks signature, issuer, audience and expiry. It fetches signing keys on first use.
type Verifier struct {
	apple  tokenVerifier
	google tokenVerifier
}

// NewVerifier makes no request. getTime supplies the time for the expiry check.
func NewVerifier(apple, google Provider, getTime func() time.Time) *Verifier {
	return &Verifier{apple: newTokenVerifier(apple, getTime), google: newTokenVerifier(google, getTime)}
}

// VerifyAppleToken also requires the token's nonce claim to be the hex SHA-256 of nonce.
func (v *Verifier) VerifyAppleToken(ctx context.Context, rawToken, nonce string) (Identity, error) {
	claims, err := v.apple.verifyToken(ctx, rawToken)
	if err != nil {
		return Identity{}, err
	}
	if claims.Nonce != HashNonce(nonce) {
		return Identity{}, fmt.Errorf("%w: nonce does not match", ErrInvalidToken)
	}
	return claims.toIdentity(claims.hasEmailDomain("icloud.com", "me.com", "mac.com", "privaterelay.appleid.com")), nil
}

// VerifyGoogleToken checks no nonce, because the app's Google sign-in library sends none.
func (v *Verifier) VerifyGoogleToken(ctx context.Context, rawToken string) (Identity, error) {
	claims, err := v.google.verifyToken(ctx, rawToken)
	if err != nil {
		return Identity{}, err
	}
	return claims.toIdentity(claims.HostedDomain != "" || claims.hasEmailDomain("gmail.com", "googlemail.com")), nil
}

// HashNonce returns the nonce claim that corresponds to nonce.
func HashNonce(nonce string) string {
	return fmt.Sprintf("%x", sha256.Sum256([]byte(nonce)))
}

type tokenVerifier struct {
	provider Provider
	keySet   *oidc.RemoteKeySet
	verifier *oidc.IDTokenVerifier
}

func newTokenVerifier(provider Provider, getTime func() time.Time) tokenVerifier {
	ctx := oidc.ClientContext(context.Background(), &http.Client{Timeout: requestTimeout, Transport: keyTransport{}})
	// go-oidc accepts a single client id, so verifyToken checks the audience.
	config := &oidc.Config{SkipClientIDCheck: true, Now: getTime}
	keySet := oidc.NewRemoteKeySet(ctx, provider.JWKSURL)
	return tokenVerifier{provider: provider, keySet: keySet, verifier: oidc.NewVerifier(provider.Issuer, keySet, config)}
}

func (v tokenVerifier) verifyToken(ctx context.Context, rawToken string) (tokenClaims, error) {
	var claims tokenClaims
	if !v.provider.isEnabled() {
		return claims, ErrProviderDisabled
	}
	if err := v.verifySignature(ctx, rawToken); err != nil {
		return claims, err
	}
	token, err := v.verifier.Verify(ctx, rawToken)
	if err == nil {
		err = token.Claims(&claims)
		claims.clientID = lo.FirstOrEmpty(lo.Intersect(v.provider.ClientIDs, token.Audience))
	}
	switch {
	case err != nil:
		return claims, fmt.Errorf("%w: %w", ErrInvalidToken, err)
	case claims.clientID == "":
		return claims, fmt.Errorf("%w: audience %q is not a configured client id", ErrInvalidToken, token.Audience)
	case claims.Subject == "":
		return claims, fmt.Errorf("%w: sub is empty", ErrInvalidToken)
	}
	return claims, nil
}

// verifySignature precedes Verify, whose errors do not distinguish an unreachable provider.
func (v tokenVerifier) verifySignature(ctx context.Context, rawToken string) error {
	_, err := v.keySet.VerifySignature(ctx, rawToken)
	if _, isNetworkError := errors.AsType[net.Error](err); err == nil || isNetworkError {
		return err
	}
	return fmt.Errorf("%w: %w", ErrInvalidToken, err)
}

type tokenClaims struct {
	Subject string `json:"sub"`
	Nonce   string `json:"nonce"`
	Email   string `json:"email"`
	// Apple sends email_verified as a boolean or as a string.
	EmailVerified any    `json:"email_verified"`
	HostedDomain  string `json:"hd"`
	clientID      string
}

func (c tokenClaims) hasEmailDomain(domains ...string) bool {
	return lo.SomeBy(domains, func(domain string) bool {
		return strings.HasSuffix(strings.ToLower(c.Email), "@"+domain)
	})
}

func (c tokenClaims) toIdentity(isHostedByProvider bool) Identity {
	isVerified := c.EmailVerified == true || c.EmailVerified == "true"
	identity := Identity{Subject: c.Subject, ClientID: c.clientID}
	if isVerified && c.Email != "" {
		identity.Email, identity.IsEmailAuthoritative = strings.ToLower(c.Email), isHostedByProvider
	}
	return identity
}
