package notifications_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

func markRead(member *apitest.Client, until time.Time) {
	member.Put("/notifications/read", apitest.JSON{"until": until}).RequireStatus(http.StatusNoContent)
}

func createNotifiedMember(server *apitest.Server) *apitest.Client {
	member := server.CreateMember()
	server.CreateMember().CreateAnswer(member.CreateBuild(nil).ID, "Use a fuse.")
	return member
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

	markRead(author, shown.CreatedAt)

	assert.Equal(t, 1, author.GetUnreadCounts().NotificationCount)
	assert.False(t, author.ListNotifications()[0].IsRead)
}

func TestInboxOmitsABlockedMember(t *testing.T) {
	server := apitest.StartServer(t)
	author, answerer := server.CreateMember(), server.CreateMember()
	answerer.CreateAnswer(author.CreateBuild(nil).ID, "Rude")

	author.BlockMember(answerer)

	assert.Empty(t, author.ListNotifications())
	assert.Zero(t, author.GetUnreadCounts().NotificationCount)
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

func TestMarkReadIsSignalledOnlyToOtherDevices(t *testing.T) {
	server := apitest.StartServer(t)
	member := createNotifiedMember(server)
	phoneSocket, tabletSocket := member.OpenSocket(), member.CreateOtherSession().OpenSocket()

	markRead(member, server.GetTime())

	frameType, _ := tabletSocket.ReadFrame()
	assert.Equal(t, "notification:new", frameType)
	phoneSocket.RequireNoFrame()
}

func TestRepeatedMarkReadIsNotSignalled(t *testing.T) {
	server := apitest.StartServer(t)
	member := createNotifiedMember(server)
	markRead(member, server.GetTime())
	tabletSocket := member.CreateOtherSession().OpenSocket()

	markRead(member, server.GetTime())

	tabletSocket.RequireNoFrame()
}
