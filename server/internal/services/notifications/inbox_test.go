package notifications_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

func countUnreadNotifications(member *apitest.Client) int {
	return apitest.DecodeBody[api.UnreadCounts](member.Get("/me/unread-counts")).NotificationCount
}

func TestInboxNamesTheAnswerItsPostAndItsAuthor(t *testing.T) {
	server := apitest.StartServer(t)
	author := server.CreateMember()
	build := author.CreateBuild(nil)

	answer := server.CreateMember().CreateAnswer(build.ID, "Use 6 mm² cable.")

	inbox := author.ListNotifications()
	require.Len(t, inbox, 1)
	assert.Equal(t, api.Notification{
		ID: inbox[0].ID, Kind: api.NotificationKindAnswerCreated, TargetType: api.TargetTypeAnswer, TargetID: answer.ID,
		ParentID: &build.ID, Title: build.Title, Actor: &answer.Author, CreatedAt: answer.CreatedAt,
	}, inbox[0])
}

func TestMarkReadLeavesALaterNotificationUnread(t *testing.T) {
	server := apitest.StartServer(t)
	author, answerer := server.CreateMember(), server.CreateMember()
	build := author.CreateBuild(nil)
	shown := answerer.CreateAnswer(build.ID, "First")
	answerer.CreateAnswer(build.ID, "Second")

	author.Put("/notifications/read", apitest.JSON{"until": shown.CreatedAt}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, countUnreadNotifications(author))
	assert.False(t, author.ListNotifications()[0].IsRead)
}

func TestInboxOmitsABlockedMember(t *testing.T) {
	server := apitest.StartServer(t)
	author, answerer := server.CreateMember(), server.CreateMember()
	answerer.CreateAnswer(author.CreateBuild(nil).ID, "Rude")

	author.BlockMember(answerer)

	assert.Empty(t, author.ListNotifications())
	assert.Zero(t, countUnreadNotifications(author))
}

func TestUnreadCountsIncludeMessages(t *testing.T) {
	server := apitest.StartServer(t)
	sender, recipient := server.CreateMember(), server.CreateMember()

	sender.SendMessages(sender.OpenConversation(recipient), "Hello", "Still there?")

	assert.Equal(t, api.UnreadCounts{MessageCount: 2}, apitest.DecodeBody[api.UnreadCounts](recipient.Get("/me/unread-counts")))
}

func TestModerationActionIsSignalledOnAnOpenSocket(t *testing.T) {
	server := apitest.StartServer(t)
	member := server.CreateMember()
	socket := member.OpenSocket()

	server.CreateModerator().ApplyAction("suspend", "user", member.ID)

	frameType, data := socket.ReadFrame()
	assert.Equal(t, "notification:new", frameType)
	assert.JSONEq(t, `{"kind": "suspended"}`, string(data))
}
