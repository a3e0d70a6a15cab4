package identity

import (
	"context"
	"crypto/ecdsa"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

const clientSecretLifetime = 5 * time.Minute

// ErrInvalidGrant reports a code or token that Apple will never accept.
var ErrInvalidGrant = errors.New("code or token is invalid, expired or already used")

// AppleKey is a Sign in with Apple key of the operator's developer account.
type AppleKey struct {
	TeamID     string
	KeyID      string
	PrivateKey *ecdsa.PrivateKey
}

// AppleClient calls the Sign in with Apple REST API. Its errors contain no code or token.
type AppleClient struct {
	issuer     string
	key        AppleKey
	httpClient *http.Client
}

// NewAppleClient makes no request.
func NewAppleClient(provider Provider, key AppleKey) *AppleClient {
	return &AppleClient{issuer: provider.Issuer, key: key, httpClient: &http.Client{Timeout: requestTimeout}}
}

// ExchangeCode returns the refresh token for an authorization code that Apple issued to clientID.
func (c *AppleClient) ExchangeCode(ctx context.Context, clientID, code string) (string, error) {
	body, err := c.postForm(ctx, "/auth/token", clientID, url.Values{"grant_type": {"authorization_code"}, "code": {code}})
	if err != nil {
		return "", fmt.Errorf("exchange Apple authorization code: %w", err)
	}
	var tokens struct {
		RefreshToken string `json:"refresh_token"`
	}
	if json.Unmarshal(body, &tokens) != nil || tokens.RefreshToken == "" {
		return "", errors.New("exchange Apple authorization code: response has no refresh_token")
	}
	return tokens.RefreshToken, nil
}

// RevokeToken ends the authorization of refreshToken. It also succeeds for a token that is already revoked.
func (c *AppleClient) RevokeToken(ctx context.Context, clientID, refreshToken string) error {
	_, err := c.postForm(ctx, "/auth/revoke", clientID, url.Values{"token": {refreshToken}, "token_type_hint": {"refresh_token"}})
	if err != nil {
		return fmt.Errorf("revoke Apple refresh token: %w", err)
	}
	return nil
}

// postForm adds the client's credentials to form and returns the body of a successful response.
func (c *AppleClient) postForm(ctx context.Context, path, clientID string, form url.Values) ([]byte, error) {
	clientSecret, err := c.signClientSecret(clientID)
	if err != nil {
		return nil, fmt.Errorf("sign client secret: %w", err)
	}
	form.Set("client_id", clientID)
	form.Set("client_secret", clientSecret)
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.issuer+path, strings.NewReader(form.Encode()))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")

	response, err := c.httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer func() { _ = response.Body.Close() }()
	if response.StatusCode != http.StatusOK {
		return nil, parseErrorResponse(response)
	}
	return io.ReadAll(response.Body)
}

func (c *AppleClient) signClientSecret(clientID string) (string, error) {
	now := time.Now()
	// Apple documents aud as a string, and jwt.RegisteredClaims would write an array.
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": c.key.TeamID,
		"sub": clientID,
		"aud": c.issuer,
		"iat": now.Unix(),
		"exp": now.Add(clientSecretLifetime).Unix(),
	})
	token.Header["kid"] = c.key.KeyID
	return token.SignedString(c.key.PrivateKey)
}

func parseErrorResponse(response *http.Response) error {
	var body struct {
		Code string `json:"error"`
	}
	// A proxy's error page is not JSON and leaves the code empty.
	_ = json.NewDecoder(response.Body).Decode(&body)
	if body.Code == "invalid_grant" {
		return ErrInvalidGrant
	}
	return fmt.Errorf("status %d with error code %q", response.StatusCode, body.Code)
}
