package builds_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

type answeredPost struct {
	server    *apitest.Server
	author    *apitest.Client
	responder *apitest.Client
	id        uuid.UUID
	answer    api.Answer
}

func createAnsweredPost(t *testing.T) answeredPost {
	server := apitest.StartServer(t)
	author, responder := server.CreateMember(), server.CreateMember()
	id := author.CreateBuild(apitest.JSON{"isQuestion": true}).ID
	return answeredPost{server, author, responder, id, responder.CreateAnswer(id, "First")}
}

func (post answeredPost) acceptAnswer(client *apitest.Client, answerID uuid.UUID) *apitest.Response {
	return client.Put("/builds/"+post.id.String()+"/accepted-answer", apitest.JSON{"answerId": answerID})
}

func getBodies(page api.AnswerPage) []string {
	return lo.Map(page.Items, func(answer api.Answer, _ int) string { return answer.Body })
}

func listNotificationKinds(client *apitest.Client) (kinds []string) {
	query := client.Server.DB.Table("notifications").Where("user_id = ?", client.ID)
	require.NoError(client.Server.T, query.Pluck("kind", &kinds).Error)
	return kinds
}

func TestConcurrentAnswersAreAllCounted(t *testing.T) {
	post := createAnsweredPost(t)

	parallel.Times(9, func(int) *apitest.Response {
		return post.responder.Post("/answers", apitest.JSON{"postId": post.id, "body": "More"})
	})

	assert.Equal(t, 10, getBuild(post.author, post.id).AnswerCount)
}

func TestReplayedAnswerReturnsTheExistingRow(t *testing.T) {
	post := createAnsweredPost(t)

	response := post.responder.Post("/answers", apitest.JSON{"id": post.answer.ID, "postId": post.id, "body": "First"})

	assert.Equal(t, post.answer, apitest.DecodeBody[api.Answer](response))
	assert.Equal(t, 1, getBuild(post.author, post.id).AnswerCount)
}

func TestCreateAnswerRefusesTheIDOfAnotherMembersAnswer(t *testing.T) {
	post := createAnsweredPost(t)

	response := post.author.Post("/answers", apitest.JSON{"id": post.answer.ID, "postId": post.id, "body": "Mine"})

	response.RequireProblem(api.ProblemCodeIDConflict)
}

func TestHiddenPostCannotBeAnswered(t *testing.T) {
	post := createAnsweredPost(t)
	post.server.HideRow("build_posts", post.id)

	post.responder.Post("/answers", apitest.JSON{"postId": post.id, "body": "More"}).RequireProblem(api.ProblemCodeNotFound)
}

func TestOnlyAnotherMembersAnswerNotifiesTheAuthor(t *testing.T) {
	post := createAnsweredPost(t)

	post.author.CreateAnswer(post.id, "Thanks")

	assert.Equal(t, []string{"answer_created"}, listNotificationKinds(post.author))
}

func TestRepeatedAcceptNotifiesOnce(t *testing.T) {
	post := createAnsweredPost(t)

	post.acceptAnswer(post.author, post.answer.ID)
	post.acceptAnswer(post.author, post.answer.ID)

	assert.Equal(t, []string{"answer_accepted"}, listNotificationKinds(post.responder))
}

func TestAcceptReplacesTheAcceptedAnswer(t *testing.T) {
	post := createAnsweredPost(t)
	second := post.responder.CreateAnswer(post.id, "Second")
	post.acceptAnswer(post.author, post.answer.ID)

	build := apitest.DecodeBody[api.Build](post.acceptAnswer(post.author, second.ID))

	assert.Equal(t, &second.ID, build.AcceptedAnswerID)
}

func TestAcceptedAnswerIsListedFirstAndOnce(t *testing.T) {
	post := createAnsweredPost(t)
	post.responder.CreateAnswer(post.id, "Second")
	post.acceptAnswer(post.author, post.responder.CreateAnswer(post.id, "Third").ID)
	path := "/builds/" + post.id.String() + "/answers?limit=2"

	firstPage := apitest.DecodeBody[api.AnswerPage](post.server.Guest.Get(path))
	secondPage := apitest.DecodeBody[api.AnswerPage](post.server.Guest.Get(path + "&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []string{"Third", "First"}, getBodies(firstPage))
	assert.Equal(t, []string{"Second"}, getBodies(secondPage))
}

func TestOnlyThePostAuthorAcceptsAnAnswer(t *testing.T) {
	post := createAnsweredPost(t)

	post.acceptAnswer(post.responder, post.answer.ID).RequireProblem(api.ProblemCodeForbidden)
}

func TestAnswerOfAnotherPostCannotBeAccepted(t *testing.T) {
	post := createAnsweredPost(t)
	unrelated := post.responder.CreateAnswer(post.author.CreateBuild(nil).ID, "Unrelated")

	post.acceptAnswer(post.author, unrelated.ID).RequireProblem(api.ProblemCodeNotFound)
}

func TestAuthorClearsTheAcceptedAnswer(t *testing.T) {
	post := createAnsweredPost(t)
	post.acceptAnswer(post.author, post.answer.ID)

	response := post.author.Delete("/builds/" + post.id.String() + "/accepted-answer")

	assert.Nil(t, apitest.DecodeBody[api.Build](response).AcceptedAnswerID)
}

func TestHidingTheAcceptedAnswerClearsTheSummary(t *testing.T) {
	post := createAnsweredPost(t)
	post.acceptAnswer(post.author, post.answer.ID)

	post.server.HideRow("answers", post.answer.ID)

	build := getBuild(post.author, post.id)
	assert.Zero(t, build.AnswerCount)
	assert.Nil(t, build.AcceptedAnswerID)
	assert.Empty(t, build.Answers.Items)
}

func TestRestoringTheAcceptedAnswerRestoresTheSummary(t *testing.T) {
	post := createAnsweredPost(t)
	post.acceptAnswer(post.author, post.answer.ID)
	post.server.HideRow("answers", post.answer.ID)

	post.server.UpdateRow("answers", post.answer.ID, apitest.JSON{"hidden_at": nil})

	build := getBuild(post.author, post.id)
	assert.Equal(t, 1, build.AnswerCount)
	assert.Equal(t, &post.answer.ID, build.AcceptedAnswerID)
}

func TestDeletingTheAcceptedAnswerClearsTheSummary(t *testing.T) {
	post := createAnsweredPost(t)
	post.acceptAnswer(post.author, post.answer.ID)

	post.responder.Delete("/answers/" + post.answer.ID.String()).RequireStatus(http.StatusNoContent)

	build := getBuild(post.author, post.id)
	assert.Zero(t, build.AnswerCount)
	assert.Nil(t, build.AcceptedAnswerID)
}

func TestResponderEditsTheAnswer(t *testing.T) {
	post := createAnsweredPost(t)

	response := post.responder.Patch("/answers/"+post.answer.ID.String(), apitest.JSON{"body": "Edited"})

	assert.Equal(t, "Edited", apitest.DecodeBody[api.Answer](response).Body)
	assert.Equal(t, []string{"Edited"}, getBodies(getBuild(post.author, post.id).Answers))
}

func TestOnlyTheResponderChangesAnAnswer(t *testing.T) {
	post := createAnsweredPost(t)
	path := "/answers/" + post.answer.ID.String()

	post.author.Patch(path, apitest.JSON{"body": "Edited"}).RequireProblem(api.ProblemCodeForbidden)
	post.author.Delete(path).RequireProblem(api.ProblemCodeForbidden)
}
