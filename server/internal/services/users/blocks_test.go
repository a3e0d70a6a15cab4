package users_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

func countBuilds(client *apitest.Client) int {
	return len(apitest.DecodeBody[api.BuildPage](client.Get("/builds")).Items)
}

func TestBlockRemovesContentFromTheBlockersFeedUntilUnblocked(t *testing.T) {
	server := apitest.StartServer(t)
	blocker, author := server.CreateMember(), server.CreateMember()
	author.CreateBuild(nil)

	blocker.Put("/blocks/"+author.ID.String(), nil).RequireStatus(http.StatusNoContent)
	assert.Zero(t, countBuilds(blocker))

	blocker.Delete("/blocks/" + author.ID.String()).RequireStatus(http.StatusNoContent)
	assert.Equal(t, 1, countBuilds(blocker))
}

func TestRepeatedBlockIsListedOnce(t *testing.T) {
	server := apitest.StartServer(t)
	blocker, blocked := server.CreateMember(), server.CreateMember()

	for range 2 {
		blocker.Put("/blocks/"+blocked.ID.String(), nil).RequireStatus(http.StatusNoContent)
	}

	page := apitest.DecodeBody[api.UserSummaryPage](blocker.Get("/blocks"))
	require.Len(t, page.Items, 1)
	assert.Equal(t, blocked.ID, page.Items[0].ID)
}

func TestOnlyTheBlockerSeesTheBlockOnAProfile(t *testing.T) {
	server := apitest.StartServer(t)
	blocker, blocked := server.CreateMember(), server.CreateMember()

	blocker.BlockMember(blocked)

	assert.True(t, apitest.DecodeBody[api.User](blocker.Get("/users/"+blocked.ID.String())).IsBlocked)
	assert.False(t, apitest.DecodeBody[api.User](blocked.Get("/users/"+blocker.ID.String())).IsBlocked)
}

func TestBlockRefusesTheOwnID(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()

	member.Put("/blocks/"+member.ID.String(), nil).RequireFieldError("userId", api.FieldErrorCodeInvalid)
}

func TestBlockOfAnUnknownMemberIsNotFound(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()

	for _, id := range []uuid.UUID{uuid.New(), uuid.Nil} {
		member.Put("/blocks/"+id.String(), nil).RequireProblem(api.ProblemCodeNotFound)
	}
}
