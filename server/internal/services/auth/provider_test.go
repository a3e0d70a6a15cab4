package auth_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/app"
	"vanfolk/server/internal/identity"
	"vanfolk/server/internal/identity/identitytest"
	"vanfolk/server/internal/models"
)

type providerFixture struct {
	*apitest.Server
	issuer *identitytest.FakeIssuer
}

func startProviderFixture(t *testing.T) providerFixture {
	t.Helper()
	issuer := identitytest.StartFakeIssuer()
	t.Cleanup(issuer.Close)
	server := apitest.StartServer(t, func(options *app.Options) {
		options.AppleProvider, options.GoogleProvider = issuer.Provider(), issuer.Provider()
	})
	return providerFixture{Server: server, issuer: issuer}
}

func (f providerFixture) signInWithGoogle(subject, address string) *apitest.Client {
	token := f.issuer.SignToken(identitytest.Claims{"sub": subject, "email": address, "email_verified": true})
	return f.NewSessionClient(f.Guest.Post("/auth/google", apitest.JSON{"identityToken": token}))
}

func (f providerFixture) postAppleToken(subject, nonce string) *apitest.Response {
	token := f.issuer.SignToken(identitytest.Claims{"sub": subject, "nonce": identity.HashNonce("nonce")})
	return f.Guest.Post("/auth/apple", apitest.JSON{"identityToken": token, "nonce": nonce})
}

func TestProviderUserIsIdentifiedBySubjectAfterAnEmailChange(t *testing.T) {
	fixture := startProviderFixture(t)
	first := fixture.signInWithGoogle("subject", "old@gmail.com")

	assert.Equal(t, first.ID, fixture.signInWithGoogle("subject", "new@gmail.com").ID)
}

func TestEqualSubjectsOfTwoProvidersAreDifferentUsers(t *testing.T) {
	fixture := startProviderFixture(t)
	appleMember := fixture.NewSessionClient(fixture.postAppleToken("subject", "nonce"))

	assert.NotEqual(t, appleMember.ID, fixture.signInWithGoogle("subject", "").ID)
}

func TestAuthoritativeProviderJoinsTheExistingAccount(t *testing.T) {
	fixture := startProviderFixture(t)
	member := fixture.CreateMember(func(user *models.User) { user.Email = new("ida@gmail.com") })

	assert.Equal(t, member.ID, fixture.signInWithGoogle("subject", "Ida@gmail.com").ID)
}

func TestNonAuthoritativeProviderDoesNotJoinTheExistingAccount(t *testing.T) {
	fixture := startProviderFixture(t)
	member := fixture.CreateMember()

	assert.NotEqual(t, member.ID, fixture.signInWithGoogle("subject", member.Email).ID)
}

func TestMailSignInDoesNotJoinANonAuthoritativeProviderAccount(t *testing.T) {
	fixture := startProviderFixture(t)
	providerMember := fixture.signInWithGoogle("subject", email)

	assert.NotEqual(t, providerMember.ID, fixture.SignInByMail(email).ID)
}

func TestConcurrentFirstSignInsCreateOneAccount(t *testing.T) {
	fixture := startProviderFixture(t)

	ids := parallel.Times(5, func(int) uuid.UUID { return fixture.signInWithGoogle("subject", "").ID })

	assert.Len(t, lo.Uniq(ids), 1)
}

func TestAppleSignInRefusesAnotherNonce(t *testing.T) {
	startProviderFixture(t).postAppleToken("subject", "other").RequireProblem(api.ProblemCodeInvalidIdentityToken)
}

func TestProviderWithoutAClientIDIsRefused(t *testing.T) {
	server := apitest.StartServer(t, func(options *app.Options) { options.GoogleProvider = identity.Provider{} })

	server.Guest.Post("/auth/google", apitest.JSON{"identityToken": "token"}).RequireProblem(api.ProblemCodeProviderDisabled)
}

func TestSuspensionOfAProviderAccountSurvivesDeletion(t *testing.T) {
	fixture := startProviderFixture(t)
	member := fixture.signInWithGoogle("subject", "")
	fixture.SuspendMember(member, "Fake listings")

	member.DeleteAccount()

	assert.Equal(t, api.UserStatusSuspended, fixture.signInWithGoogle("subject", "").GetAccount().Status)
}

func TestSignInReturns503WhileTheKeyServerIsUnreachable(t *testing.T) {
	fixture := startProviderFixture(t)

	fixture.issuer.Close()

	fixture.postAppleToken("subject", "nonce").RequireProblem(api.ProblemCodeServiceUnavailable)
}

func TestSignInReturns503WhileTheKeyServerFails(t *testing.T) {
	fixture := startProviderFixture(t)
	fixture.issuer.FailNextRequest("/keys")

	fixture.postAppleToken("subject", "nonce").RequireProblem(api.ProblemCodeServiceUnavailable)
}

func TestProviderJoinsAnAccountWithAnInternationalDomain(t *testing.T) {
	fixture := startProviderFixture(t)
	member := fixture.CreateMember(func(user *models.User) { user.Email = new("ida@xn--mller-kva.example") })
	token := fixture.issuer.SignToken(identitytest.Claims{
		"sub": "subject", "email": "ida@müller.example", "email_verified": true, "hd": "müller.example",
	})

	assert.Equal(t, member.ID, fixture.NewSessionClient(fixture.Guest.Post("/auth/google", apitest.JSON{"identityToken": token})).ID)
}
