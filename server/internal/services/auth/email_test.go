package auth_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/models"
)

const email = "ida@example.org"

func requestMail(server *apitest.Server, address string) *apitest.Response {
	return server.Guest.Post("/auth/email", apitest.JSON{"email": address})
}

func TestFirstSignInCreatesAnAccountWithoutAProfile(t *testing.T) {
	member := apitest.StartServer(t).SignInByMail(email)

	account := member.GetAccount()

	assert.Equal(t, email, *account.Email)
	assert.False(t, account.IsProfileComplete)
}

func TestSignInIgnoresTheCaseOfTheAddress(t *testing.T) {
	server := apitest.StartServer(t)
	member := server.CreateMember()

	assert.Equal(t, member.ID, server.SignInByMail(strings.ToUpper(member.Email)).ID)
}

func TestSignInSucceedsAfterAMailScannerOpenedTheLink(t *testing.T) {
	server := apitest.StartServer(t)
	code := server.RequestSignInCode(email, api.LanguageEn)

	server.Guest.SendJSON(http.MethodHead, "/sign-in?code="+code, nil).RequireStatus(http.StatusOK)
	page := server.Guest.Get("/sign-in?code=" + code).RequireStatus(http.StatusOK)

	assert.Contains(t, string(page.Body), `href="vanfolk://sign-in?code=`+code+`"`)
	server.VerifySignInCode(email, code).RequireStatus(http.StatusOK)
}

func TestCodeWorksOnceUnderConcurrentRequests(t *testing.T) {
	server := apitest.StartServer(t)
	code := server.RequestSignInCode(email, api.LanguageEn)

	statuses := parallel.Times(6, func(int) int { return server.VerifySignInCode(email, code).Status })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 5}, lo.CountValues(statuses))
}

func TestCodeExpiresAfter15Minutes(t *testing.T) {
	server := apitest.StartServer(t)
	code := server.RequestSignInCode(email, api.LanguageEn)

	server.AdvanceClock(15 * time.Minute)

	server.VerifySignInCode(email, code).RequireProblem(api.ProblemCodeInvalidSignInCode)
}

func TestCodeIsBoundToItsAddress(t *testing.T) {
	server := apitest.StartServer(t)

	code := server.RequestSignInCode(email, api.LanguageEn)

	server.VerifySignInCode("other@example.org", code).RequireProblem(api.ProblemCodeInvalidSignInCode)
}

func TestCodeRemainsValidAfterAWrongAttempt(t *testing.T) {
	server := apitest.StartServer(t)
	code := server.RequestSignInCode(email, api.LanguageEn)

	server.VerifySignInCode(email, "wrong").RequireProblem(api.ProblemCodeInvalidSignInCode)

	server.VerifySignInCode(email, code).RequireStatus(http.StatusOK)
}

func TestCodeRemainsValidAfterALaterMail(t *testing.T) {
	server := apitest.StartServer(t)
	firstCode := server.RequestSignInCode(email, api.LanguageEn)

	server.RequestSignInCode(email, api.LanguageEn)

	server.VerifySignInCode(email, firstCode).RequireStatus(http.StatusOK)
}

func TestCodeAndAddressAreStoredHashed(t *testing.T) {
	server := apitest.StartServer(t)
	code := server.RequestSignInCode(email, api.LanguageEn)

	var row models.SignInCode
	require.NoError(t, server.DB.Take(&row).Error)

	assert.NotRegexp(t, code+"|"+email, fmt.Sprint(row))
}

func TestMailUsesTheRequestedLanguage(t *testing.T) {
	server := apitest.StartServer(t)
	for language, expectedSubject := range map[api.Language]string{
		"en": "Sign in to Vanfolk", "de": "Bei Vanfolk anmelden", "fr": "Connecte-toi à Vanfolk", "nl": "Inloggen bij Vanfolk",
	} {
		address := string(language) + "@example.org"

		server.RequestSignInCode(address, language)

		assert.Equal(t, expectedSubject, server.Mail.ListMessagesTo(address)[0].Subject)
	}
}

func TestNewAccountUsesTheRequestedLanguage(t *testing.T) {
	server := apitest.StartServer(t)
	for _, language := range []api.Language{"en", "de", "fr", "nl"} {
		address := string(language) + "@example.org"

		response := server.VerifySignInCode(address, server.RequestSignInCode(address, language))

		assert.Equal(t, language, apitest.DecodeBody[api.Session](response).User.Language)
	}
}

func TestMailIsRetriedAfterATemporarySMTPFailure(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.Mail.RefuseNextRecipient(451)

	code := server.RequestSignInCode(email, api.LanguageEn)

	server.VerifySignInCode(email, code).RequireStatus(http.StatusOK)
}

func TestSixthMailToOneAddressIsRefused(t *testing.T) {
	server := apitest.StartServer(t)
	server.FreezeRedisClock()
	for range 5 {
		requestMail(server, email).RequireStatus(http.StatusAccepted)
	}

	requestMail(server, strings.ToUpper(email)).RequireProblem(api.ProblemCodeRateLimited)
}

func TestSixtyFirstMailFromOneIPAddressIsRefused(t *testing.T) {
	server := apitest.StartServer(t)
	server.FreezeRedisClock()
	for index := range 60 {
		requestMail(server, fmt.Sprintf("camper%d@example.org", index)).RequireStatus(http.StatusAccepted)
	}

	requestMail(server, email).RequireProblem(api.ProblemCodeRateLimited)
}

func TestEleventhAttemptIsRefusedEvenWithTheRightCode(t *testing.T) {
	server := apitest.StartServer(t)
	server.FreezeRedisClock()
	code := server.RequestSignInCode(email, api.LanguageEn)
	for range 10 {
		server.VerifySignInCode(email, "wrong").RequireProblem(api.ProblemCodeInvalidSignInCode)
	}

	server.VerifySignInCode(email, code).RequireProblem(api.ProblemCodeRateLimited)
}

func TestSignOutRevokesOnlyItsOwnSession(t *testing.T) {
	server := apitest.StartServer(t)
	phone := server.CreateMember()
	tablet := server.SignInByMail(phone.Email)

	phone.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	phone.Get("/me").RequireProblem(api.ProblemCodeUnauthenticated)
	tablet.Get("/me").RequireStatus(http.StatusOK)
}
