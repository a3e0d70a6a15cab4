package identity_test

import (
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/internal/identity"
	"vanfolk/server/internal/identity/identitytest"
)

type claims = identitytest.Claims

const nonce = "abc"

var validClaims = claims{
	"sub":            "subject-1",
	"nonce":          "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
	"email":          "Ida@iCloud.com",
	"email_verified": true,
}

func startVerifier(t *testing.T) (*identity.Verifier, func(claims) string) {
	t.Helper()
	issuer := identitytest.StartFakeIssuer()
	t.Cleanup(issuer.Close)
	provider := issuer.Provider()
	provider.ClientIDs = append(provider.ClientIDs, "second-client")
	signToken := func(overrides claims) string { return issuer.SignToken(lo.Assign(validClaims, overrides)) }
	return identity.NewVerifier(provider, provider, time.Now), signToken
}

func TestVerifyAppleTokenParsesEveryFormOfEmailVerified(t *testing.T) {
	verifier, signToken := startVerifier(t)
	for value, expectedEmail := range map[any]string{true: "ida@icloud.com", "true": "ida@icloud.com", false: "", "false": "", nil: ""} {
		actual, err := verifier.VerifyAppleToken(t.Context(), signToken(claims{"email_verified": value}), nonce)

		require.NoError(t, err)
		expected := identity.Identity{Subject: "subject-1", ClientID: identitytest.ClientID, Email: expectedEmail, IsEmailAuthoritative: expectedEmail != ""}
		assert.Equal(t, expected, actual, "email_verified=%#v", value)
	}
}

func TestVerifyAppleTokenRefusesInvalidTokens(t *testing.T) {
	verifier, signToken := startVerifier(t)
	segments := strings.Split(signToken(nil), ".")
	segments[1] = strings.Split(signToken(claims{"sub": "subject-2"}), ".")[1]

	for name, token := range map[string]string{
		"wrong signature": strings.Join(segments, "."),
		"wrong issuer":    signToken(claims{"iss": "https://issuer.example"}),
		"wrong audience":  signToken(claims{"aud": "other-app"}),
		"no audience":     signToken(claims{"aud": []string{}}),
		"expired":         signToken(claims{"exp": time.Now().Add(-time.Minute).Unix()}),
		"unhashed nonce":  signToken(claims{"nonce": nonce}),
		"no nonce":        signToken(claims{"nonce": nil}),
		"no subject":      signToken(claims{"sub": ""}),
		"not a JWT":       "text",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := verifier.VerifyAppleToken(t.Context(), token, nonce)

			assert.ErrorIs(t, err, identity.ErrInvalidToken)
		})
	}
}

func TestVerifyGoogleTokenAcceptsAnyConfiguredAudienceWithoutANonce(t *testing.T) {
	verifier, signToken := startVerifier(t)

	actual, err := verifier.VerifyGoogleToken(t.Context(), signToken(claims{"aud": "second-client", "nonce": nil}))

	require.NoError(t, err)
	assert.Equal(t, "subject-1", actual.Subject)
}

func TestGoogleIsAuthoritativeOnlyForAddressesThatItHosts(t *testing.T) {
	verifier, signToken := startVerifier(t)
	for _, testCase := range []struct {
		claims   claims
		expected bool
	}{
		{claims{"email": "ida@gmail.com"}, true},
		{claims{"email": "ida@example.org", "hd": "example.org"}, true},
		{claims{"email": "ida@example.org"}, false},
		{claims{"email": "ida@notgmail.com"}, false},
		{claims{"email": "ida@icloud.com"}, false},
	} {
		actual, err := verifier.VerifyGoogleToken(t.Context(), signToken(testCase.claims))

		require.NoError(t, err)
		assert.Equal(t, testCase.expected, actual.IsEmailAuthoritative, testCase.claims)
	}
}

func TestAProviderWithoutClientIDsIsDisabled(t *testing.T) {
	verifier := identity.NewVerifier(identity.Provider{}, identity.Provider{}, time.Now)

	_, err := verifier.VerifyGoogleToken(t.Context(), "token")

	assert.ErrorIs(t, err, identity.ErrProviderDisabled)
}
