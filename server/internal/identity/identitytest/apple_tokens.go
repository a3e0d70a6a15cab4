package identitytest

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"encoding/json"
	"net/http"
	"sync"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/samber/lo"

	"vanfolk/server/internal/identity"
)

// maxClientSecretLifetime is Apple's limit of six months.
const maxClientSecretLifetime = 15_777_000 * time.Second

// GetAppleKey returns the key whose client secrets a FakeIssuer accepts.
var GetAppleKey = sync.OnceValue(func() identity.AppleKey {
	privateKey := lo.Must(ecdsa.GenerateKey(elliptic.P256(), rand.Reader))
	return identity.AppleKey{TeamID: "FAKETEAM01", KeyID: "FAKEKEY001", PrivateKey: privateKey}
})

// authorization is one sign-in. Its refreshToken is empty until its code is exchanged.
type authorization struct {
	code         string
	refreshToken string
	isRevoked    bool
}

// IssueCode returns a single-use authorization code for ClientID.
func (f *FakeIssuer) IssueCode() string {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	code := rand.Text()
	f.authorizations = append(f.authorizations, &authorization{code: code})
	return code
}

// ListValidTokens returns the refresh tokens that were issued and not revoked.
func (f *FakeIssuer) ListValidTokens() []string {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return lo.FilterMap(f.authorizations, func(issued *authorization, _ int) (string, bool) {
		return issued.refreshToken, issued.refreshToken != "" && !issued.isRevoked
	})
}

func (f *FakeIssuer) exchangeCode(writer http.ResponseWriter, request *http.Request) {
	issued, isKnown := lo.Find(f.authorizations, func(issued *authorization) bool { return issued.code == request.PostFormValue("code") })
	switch {
	case request.PostFormValue("grant_type") != "authorization_code":
		writeErrorCode(writer, "unsupported_grant_type")
	case !isKnown || issued.refreshToken != "":
		writeErrorCode(writer, "invalid_grant")
	default:
		issued.refreshToken = rand.Text()
		_ = json.NewEncoder(writer).Encode(map[string]any{
			"access_token": rand.Text(), "token_type": "Bearer", "expires_in": 3600, "refresh_token": issued.refreshToken,
		})
	}
}

// revokeToken succeeds for an unknown token, as Apple does.
func (f *FakeIssuer) revokeToken(_ http.ResponseWriter, request *http.Request) {
	for _, issued := range f.authorizations {
		if issued.refreshToken == request.PostFormValue("token") {
			issued.isRevoked = true
		}
	}
}

func requireClientSecret(next http.HandlerFunc) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		if request.PostFormValue("client_id") != ClientID || !isValidClientSecret(request.PostFormValue("client_secret"), "http://"+request.Host) {
			writeErrorCode(writer, "invalid_client")
			return
		}
		next(writer, request)
	}
}

func isValidClientSecret(clientSecret, issuerURL string) bool {
	key := GetAppleKey()
	var claims jwt.RegisteredClaims
	token, err := jwt.ParseWithClaims(clientSecret, &claims, func(*jwt.Token) (any, error) { return key.PrivateKey.Public(), nil },
		jwt.WithValidMethods([]string{"ES256"}), jwt.WithIssuer(key.TeamID), jwt.WithSubject(ClientID), jwt.WithAudience(issuerURL),
		jwt.WithIssuedAt(), jwt.WithExpirationRequired())
	return err == nil && token.Header["kid"] == key.KeyID && claims.IssuedAt != nil &&
		time.Until(claims.ExpiresAt.Time) <= maxClientSecretLifetime
}

func writeErrorCode(writer http.ResponseWriter, code string) {
	writer.WriteHeader(http.StatusBadRequest)
	_ = json.NewEncoder(writer).Encode(map[string]string{"error": code})
}
