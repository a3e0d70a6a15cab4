package identity_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/internal/identity"
	"vanfolk/server/internal/identity/identitytest"
)

func startAppleClient(t *testing.T, key identity.AppleKey) (*identity.AppleClient, *identitytest.FakeIssuer) {
	issuer := identitytest.StartFakeIssuer()
	t.Cleanup(issuer.Close)
	return identity.NewAppleClient(issuer.Provider(), key), issuer
}

func TestExchangeCodeReturnsTheRefreshToken(t *testing.T) {
	client, issuer := startAppleClient(t, identitytest.GetAppleKey())

	refreshToken, err := client.ExchangeCode(t.Context(), identitytest.ClientID, issuer.IssueCode())

	require.NoError(t, err)
	assert.Equal(t, issuer.ListValidTokens(), []string{refreshToken})
}

func TestUnknownCodeIsAnInvalidGrant(t *testing.T) {
	client, _ := startAppleClient(t, identitytest.GetAppleKey())

	_, err := client.ExchangeCode(t.Context(), identitytest.ClientID, "unknown")

	assert.ErrorIs(t, err, identity.ErrInvalidGrant)
}

func TestWrongKeyIsReportedWithApplesErrorCode(t *testing.T) {
	for name, changeKey := range map[string]func(*identity.AppleKey){
		"team id": func(key *identity.AppleKey) { key.TeamID = "OTHERTEAM1" },
		"key id":  func(key *identity.AppleKey) { key.KeyID = "OTHERKEY01" },
		"private key": func(key *identity.AppleKey) {
			key.PrivateKey = lo.Must(ecdsa.GenerateKey(elliptic.P256(), rand.Reader))
		},
	} {
		key := identitytest.GetAppleKey()
		changeKey(&key)
		client, _ := startAppleClient(t, key)

		err := client.RevokeToken(t.Context(), identitytest.ClientID, "confidential")

		assert.EqualError(t, err, `revoke Apple refresh token: status 400 with error code "invalid_client"`, name)
	}
}
