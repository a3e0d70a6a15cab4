package media_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

func createBuildWithPhoto(author *apitest.Client) api.Build {
	return author.CreateBuild(apitest.JSON{"photoKeys": []string{author.UploadPhoto(1)}})
}

func TestPublicPhotoIsImmutable(t *testing.T) {
	server := apitest.StartServer(t)
	build := createBuildWithPhoto(server.CreateMember())

	response := server.Guest.Get("/media/" + build.CoverKey).RequireStatus(http.StatusOK)

	assert.Equal(t, "public, max-age=31536000, immutable", response.Header.Get("Cache-Control"))
}

func TestPhotoOfHiddenContentIsNotFoundForOthers(t *testing.T) {
	server := apitest.StartServer(t)
	build := createBuildWithPhoto(server.CreateMember())

	server.HideRow("build_posts", build.ID)

	server.Guest.Get("/media/" + build.CoverKey).RequireProblem(api.ProblemCodeNotFound)
	server.CreateMember().Get("/media/" + build.CoverKey).RequireProblem(api.ProblemCodeNotFound)
}

func TestPhotoOfHiddenContentIsPrivateForItsOwnerAndModerators(t *testing.T) {
	server := apitest.StartServer(t)
	owner := server.CreateMember()
	build := createBuildWithPhoto(owner)

	server.HideRow("build_posts", build.ID)

	for _, client := range []*apitest.Client{owner, server.CreateModerator()} {
		response := client.Get("/media/" + build.CoverKey).RequireStatus(http.StatusOK)
		assert.Equal(t, "private, no-store", response.Header.Get("Cache-Control"))
	}
}

func TestAvatarIsPublicUntilTheProfileIsHidden(t *testing.T) {
	server := apitest.StartServer(t)
	owner := server.CreateMember()
	account := apitest.DecodeBody[api.Account](owner.Patch("/me", apitest.JSON{"avatarKey": owner.UploadPhoto(1)}))
	server.Guest.Get(*account.AvatarURL).RequireStatus(http.StatusOK)

	server.HideRow("users", owner.ID)

	server.Guest.Get(*account.AvatarURL).RequireProblem(api.ProblemCodeNotFound)
}

func TestPhotoOfDeletedContentIsNotFoundBeforeTheCleanUp(t *testing.T) {
	server := apitest.StartServer(t)
	owner := server.CreateMember()
	build := createBuildWithPhoto(owner)

	owner.Delete("/builds/" + build.ID.String()).RequireStatus(http.StatusNoContent)

	server.Guest.Get("/media/" + build.CoverKey).RequireProblem(api.ProblemCodeNotFound)
}
