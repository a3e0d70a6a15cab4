package routes_test

import (
	"encoding/base64"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

func TestInvalidParametersAreNamed(t *testing.T) {
	guest := apitest.StartServer(t).Guest

	guest.Get("/builds?limit=101").RequireFieldError("limit", api.FieldErrorCodeTooLarge)
	guest.Get("/builds?limit=many").RequireFieldError("limit", api.FieldErrorCodeInvalid)
	guest.Get("/builds?q=a%00").RequireFieldError("q", api.FieldErrorCodeInvalid)
	guest.Get("/builds?q=%ff").RequireFieldError("q", api.FieldErrorCodeInvalid)
	guest.Get("/builds?q="+strings.Repeat("a", 101)).RequireFieldError("q", api.FieldErrorCodeTooLong)
	guest.Get("/builds/42").RequireFieldError("id", api.FieldErrorCodeInvalid)
	guest.Get("/places").RequireFieldError("bbox", api.FieldErrorCodeRequired)
}

func TestCursorWithANullCharacterIsRefused(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	cursor := base64.RawURLEncoding.EncodeToString([]byte(`["\u0000","` + member.ID.String() + `"]`))

	response := member.Get("/places/" + member.CreateApprovedPlace(nil).ID.String() + "/reviews?cursor=" + cursor)

	response.RequireFieldError("cursor", api.FieldErrorCodeInvalid)
}

func TestMalformedBodyIsRefused(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()

	for _, body := range []string{"", "{", "{\"title\": \"\xff\"}"} {
		member.SendBytes(http.MethodPost, "/builds", nil, []byte(body)).RequireProblem(api.ProblemCodeMalformedRequest)
	}
}

func TestBodyAbove256KBIsRefused(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()

	refusal := member.Post("/builds", apitest.JSON{"body": strings.Repeat("a", 256<<10)}).RequireProblem(api.ProblemCodeBodyTooLarge)

	assert.Contains(t, refusal.Detail, "262144")
}

func TestPropertyInAnotherCaseIsIgnored(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	build := member.CreateBuild(nil)

	response := member.Patch("/builds/"+build.ID.String(), apitest.JSON{"Title": "x"})

	assert.Equal(t, build.Title, apitest.DecodeBody[api.Build](response).Title)
}
