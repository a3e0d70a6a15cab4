package appletokens_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/app"
	"vanfolk/server/internal/identity"
	"vanfolk/server/internal/identity/identitytest"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/services/account"
)

type fixture struct {
	*apitest.Server
	apple *identitytest.FakeIssuer
}

func startFixture(t *testing.T, configure ...func(*app.Options)) fixture {
	apple := identitytest.StartFakeIssuer()
	t.Cleanup(apple.Close)
	configureApple := func(options *app.Options) {
		options.AppleProvider, options.Config.AppleKey = apple.Provider(), new(identitytest.GetAppleKey())
		// Apple accepts a code only with the client id that it was issued to.
		options.AppleProvider.ClientIDs = []string{"example.vanfolk.beta", identitytest.ClientID}
	}
	return fixture{Server: apitest.StartServer(t, slices.Insert(configure, 0, configureApple)...), apple: apple}
}

func (f fixture) signInWithCode(subject string, code *string) *apitest.Client {
	token := f.apple.SignToken(identitytest.Claims{"sub": subject, "nonce": identity.HashNonce("nonce")})
	return f.NewSessionClient(f.Guest.Post("/auth/apple", api.AppleSignIn{IdentityToken: token, Nonce: "nonce", AuthorizationCode: code}))
}

// signIn returns once the server has stored the refresh token.
func (f fixture) signIn(subject string) *apitest.Client {
	tokenCount := len(f.listStoredTokens())
	member := f.signInWithCode(subject, new(f.apple.IssueCode()))
	f.WaitUntil(func() bool { return len(f.listStoredTokens()) > tokenCount })
	return member
}

func (f fixture) listStoredTokens() (tokens []models.AppleToken) {
	require.NoError(f.T, f.DB.Find(&tokens).Error)
	return tokens
}

func (f fixture) runRevocationJob() {
	f.RunPeriodicJob("appletokens:revoke-orphaned")
}

func TestDeletionRevokesTheTokenOfEverySignIn(t *testing.T) {
	f := startFixture(t)
	f.signIn("subject")

	f.signIn("subject").DeleteAccount()
	f.runRevocationJob()

	assert.Empty(t, f.apple.ListValidTokens())
}

func TestDeletionByEmailRevokesTheToken(t *testing.T) {
	f := startFixture(t)
	f.UpdateRow("users", f.signIn("subject").ID, apitest.JSON{"email": "ida@example.org"})

	require.NoError(t, account.NewService(f.Dependencies).DeleteByEmail(t.Context(), "ida@example.org"))
	f.runRevocationJob()

	assert.Empty(t, f.apple.ListValidTokens())
}

func TestTokenOfAnotherAccountStaysValid(t *testing.T) {
	f := startFixture(t)
	f.signIn("other")
	expected := f.apple.ListValidTokens()

	f.signIn("subject").DeleteAccount()
	f.runRevocationJob()

	assert.Equal(t, expected, f.apple.ListValidTokens())
}

func TestRevokedTokenIsDeleted(t *testing.T) {
	f := startFixture(t)

	f.signIn("subject").DeleteAccount()
	f.runRevocationJob()

	assert.Empty(t, f.listStoredTokens())
}

func TestFailedRevocationIsRetried(t *testing.T) {
	f := startFixture(t)
	f.apple.FailNextRequest("/auth/revoke")
	f.signIn("subject").DeleteAccount()
	f.runRevocationJob()

	f.runRevocationJob()

	assert.Empty(t, f.apple.ListValidTokens())
}

func TestUndecryptableTokenIsDiscarded(t *testing.T) {
	f := startFixture(t)
	f.InsertRows(&models.AppleToken{ID: models.NewID(), Subject: "subject", EncryptedRefreshToken: make([]byte, 64)})

	f.runRevocationJob()

	assert.Empty(t, f.listStoredTokens())
}

func TestFailedExchangeIsRetried(t *testing.T) {
	f := startFixture(t)
	f.apple.FailNextRequest("/auth/token")

	f.signIn("subject")

	assert.Len(t, f.apple.ListValidTokens(), 1)
}

func TestSignInSucceedsWhileAppleIsUnreachable(t *testing.T) {
	f := startFixture(t)
	// The first sign-in makes the server cache Apple's public key.
	expectedID := f.signIn("subject").ID
	f.apple.Close()

	assert.Equal(t, expectedID, f.signInWithCode("subject", new(f.apple.IssueCode())).ID)
}

func TestDeletionSucceedsWhileAppleIsUnreachable(t *testing.T) {
	f := startFixture(t)
	member := f.signIn("subject")
	f.apple.Close()

	member.Delete("/me").RequireStatus(http.StatusNoContent)
}

func TestSignInSucceedsWithoutRedis(t *testing.T) {
	f := startFixture(t)
	f.Redis.Close()

	f.signInWithCode("subject", new(f.apple.IssueCode())).Get("/me").RequireStatus(http.StatusOK)
}

func TestSignInSucceedsWithoutACode(t *testing.T) {
	startFixture(t).signInWithCode("subject", nil).Get("/me").RequireStatus(http.StatusOK)
}

func TestSignInSucceedsOnAServerWithoutAKey(t *testing.T) {
	f := startFixture(t, func(options *app.Options) { options.Config.AppleKey = nil })

	f.signInWithCode("subject", new(f.apple.IssueCode())).Get("/me").RequireStatus(http.StatusOK)
}

func TestTokenIsStoredEncrypted(t *testing.T) {
	f := startFixture(t)

	f.signIn("subject")

	assert.NotContains(t, string(f.listStoredTokens()[0].EncryptedRefreshToken), f.apple.ListValidTokens()[0])
}

func TestExportOmitsTheToken(t *testing.T) {
	f := startFixture(t)

	export := f.signIn("subject").Get("/me/export").RequireStatus(http.StatusOK)

	assert.NotRegexp(t, "(?i)token|"+f.apple.ListValidTokens()[0], string(export.Body))
}
