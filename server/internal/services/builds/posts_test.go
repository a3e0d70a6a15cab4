package builds_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

func getBuild(client *apitest.Client, id uuid.UUID) api.Build {
	return apitest.DecodeBody[api.Build](client.Get("/builds/" + id.String()))
}

func TestCreatedBuildIsPublic(t *testing.T) {
	server := apitest.StartServer(t)

	created := server.CreateMember().CreateBuild(apitest.JSON{"title": "  Swivel seat "})

	assert.Equal(t, "Swivel seat", created.Title)
	assert.Equal(t, created, getBuild(server.Guest, created.ID))
}

func TestCreateBuildRefusesInvalidFields(t *testing.T) {
	author := apitest.StartServer(t).CreateMember()

	for _, testCase := range []struct {
		field    string
		value    any
		expected api.FieldErrorCode
	}{
		{"title", "ab", api.FieldErrorCodeTooShort},
		{"title", "     ", api.FieldErrorCodeRequired},
		{"title", "abc\x00", api.FieldErrorCodeInvalid},
		{"title", strings.Repeat("a", 101), api.FieldErrorCodeTooLong},
		{"body", strings.Repeat("a", 5001), api.FieldErrorCodeTooLong},
		{"category", "engine", api.FieldErrorCodeInvalid},
		{"photoKeys", []string{}, api.FieldErrorCodeTooFew},
		{"photoKeys", strings.Split("abcdefghijk", ""), api.FieldErrorCodeTooMany},
	} {
		input := author.NewBuildInput(apitest.JSON{testCase.field: testCase.value})
		author.Post("/builds", input).RequireFieldError(testCase.field, testCase.expected)
	}
}

func TestCreateBuildCountsTitleLengthInCodePoints(t *testing.T) {
	title := strings.Repeat("🚐", 100)

	build := apitest.StartServer(t).CreateMember().CreateBuild(apitest.JSON{"title": title})

	assert.Equal(t, title, build.Title)
}

func TestCreateBuildRefusesAnotherMembersUpload(t *testing.T) {
	server := apitest.StartServer(t)
	input := server.CreateMember().NewBuildInput(nil)

	server.CreateMember().Post("/builds", input).RequireProblem(api.ProblemCodePhotoExpired)
}

func TestConcurrentReplaysCreateOneBuild(t *testing.T) {
	author := apitest.StartServer(t).CreateMember()
	input := author.NewBuildInput(apitest.JSON{"id": uuid.New()})

	statuses := parallel.Times(3, func(int) int { return author.Post("/builds", input).Status })

	assert.Equal(t, []int{201, 201, 201}, statuses)
	assert.Len(t, listTitles(author, ""), 1)
}

func TestCreateBuildRefusesTheIDOfAnotherMembersBuild(t *testing.T) {
	server := apitest.StartServer(t)
	existing, other := server.CreateMember().CreateBuild(nil), server.CreateMember()

	other.Post("/builds", other.NewBuildInput(apitest.JSON{"id": existing.ID})).RequireProblem(api.ProblemCodeIDConflict)
}

func TestUpdateBuildKeepsOmittedFields(t *testing.T) {
	author := apitest.StartServer(t).CreateMember()
	expected := author.CreateBuild(apitest.JSON{"isQuestion": true})
	expected.Title = "New title"

	response := author.Patch("/builds/"+expected.ID.String(), apitest.JSON{"title": "New title"})

	assert.Equal(t, expected, apitest.DecodeBody[api.Build](response))
}

func TestUpdateBuildDoesNotRestoreAHiddenBuild(t *testing.T) {
	server := apitest.StartServer(t)
	author := server.CreateMember()
	build := author.CreateBuild(nil)
	server.HideRow("build_posts", build.ID)

	author.Patch("/builds/"+build.ID.String(), apitest.JSON{"title": "New title", "status": "visible"})

	assert.Equal(t, api.ContentStatusHidden, getBuild(author, build.ID).Status)
}

func TestOnlyTheAuthorChangesABuild(t *testing.T) {
	server := apitest.StartServer(t)
	path, other := "/builds/"+server.CreateMember().CreateBuild(nil).ID.String(), server.CreateMember()

	other.Patch(path, apitest.JSON{"title": "New title"}).RequireProblem(api.ProblemCodeForbidden)
	other.Delete(path).RequireProblem(api.ProblemCodeForbidden)
}

func TestDeleteBuildRemovesItsAnswers(t *testing.T) {
	server := apitest.StartServer(t)
	author, other := server.CreateMember(), server.CreateMember()
	build := author.CreateBuild(nil)
	answer := other.CreateAnswer(build.ID, "Use a fuse.")

	author.Delete("/builds/" + build.ID.String()).RequireStatus(http.StatusNoContent)

	other.Get("/builds/" + build.ID.String() + "/answers").RequireProblem(api.ProblemCodeNotFound)
	other.Delete("/answers/" + answer.ID.String()).RequireProblem(api.ProblemCodeNotFound)
}

func TestGetBuildRunsThreeStatements(t *testing.T) {
	server := apitest.StartServer(t)
	author := server.CreateMember()
	build := author.CreateBuild(nil)
	server.CreateMember().CreateAnswer(build.ID, "Use a fuse.")

	assert.Equal(t, 3, server.CountStatements(func() { getBuild(author, build.ID) }))
}
