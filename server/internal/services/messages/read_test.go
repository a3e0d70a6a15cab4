package messages_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/services/messages"
)

func countUnreadMessages(t *testing.T, member *apitest.Client) int {
	t.Helper()
	viewer := access.Viewer{UserSummary: models.UserSummary{ID: member.ID}}
	count, err := messages.CountUnreadMessages(t.Context(), member.Server.DB, viewer)
	require.NoError(t, err)
	return count
}

func TestConversationsArePagedByLatestMessage(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	directID := f.buyer.OpenConversation(f.seller)
	f.buyer.SendMessages(directID, "Earlier")
	f.buyer.SendMessages(f.id, "Later")

	page := apitest.DecodeBody[api.ConversationPage](f.seller.Get("/conversations?limit=1"))

	assert.Equal(t, "Later", page.Items[0].LastMessage.Body)
	assert.Equal(t, f.listingID, page.Items[0].Listing.ID)
	assert.Equal(t, []uuid.UUID{directID}, listConversationIDs(f.seller, "cursor="+*page.NextCursor))
}

func TestMessagesAreListedAroundAMessage(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	ids := f.buyer.SendMessages(f.id, "1", "2", "3", "4")
	afterFirst := "after=" + ids[0].String()

	for query, expected := range map[string][]string{
		"":                          {"4", "3", "2", "1"},
		afterFirst:                  {"2", "3", "4"},
		"after=" + ids[3].String():  {},
		"before=" + ids[2].String(): {"2", "1"},
		afterFirst + "&cursor=" + *f.listMessages(f.seller, afterFirst+"&limit=2").NextCursor: {"4"},
	} {
		assert.Equal(t, expected, getBodies(f.listMessages(f.seller, query).Items), query)
	}
}

func TestListMessagesRefusesABoundFromAnotherConversation(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	foreignID := f.buyer.SendMessages(f.buyer.OpenConversation(f.seller), "Hello")[0]

	for _, parameter := range []string{"after", "before"} {
		f.buyer.Get(f.path+"/messages?"+parameter+"="+foreignID.String()).RequireFieldError(parameter, api.FieldErrorCodeInvalid)
	}
}

func TestUnreadCountHoldsReceivedMessagesAfterTheReadSequence(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.buyer.SendMessages(f.id, "1", "2", "3")
	f.seller.SendMessages(f.id, "4")
	require.Equal(t, 3, countUnreadMessages(t, f.seller))

	f.markRead(f.seller, 2)
	f.markRead(f.seller, 1)

	assert.Equal(t, 1, f.getConversation(f.seller).UnreadCount)
}

func TestReadSequenceBeyondTheLastMessageLeavesLaterMessagesUnread(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.buyer.SendMessages(f.id, "1")

	f.markRead(f.seller, 1000)
	f.buyer.SendMessages(f.id, "2")

	assert.Equal(t, 1, countUnreadMessages(t, f.seller))
}

func TestOnlyTheTwoMembersCanUseAConversation(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.buyer.SendMessages(f.id, "Private")
	moderator := f.server.CreateModerator()

	assert.Empty(t, listConversationIDs(moderator, ""))
	moderator.Get(f.path).RequireProblem(api.ProblemCodeNotFound)
	moderator.Get(f.path + "/messages").RequireProblem(api.ProblemCodeNotFound)
	moderator.Put(f.path+"/read", apitest.JSON{"sequence": 1}).RequireProblem(api.ProblemCodeNotFound)
	moderator.OpenSocket().SendMessage(f.id, "c1", "Hello").RequireProblem(api.ProblemCodeNotFound)
}

func TestBlockHidesTheConversationFromTheBlocker(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.buyer.SendMessages(f.id, "Hello")

	f.seller.BlockMember(f.buyer)

	assert.Empty(t, listConversationIDs(f.seller, ""))
	assert.Zero(t, countUnreadMessages(t, f.seller))
	f.seller.Get(f.path + "/messages").RequireProblem(api.ProblemCodeNotFound)
}

func TestConversationWithADeletedSenderIsAnonymised(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.seller.SendMessages(f.id, "Goodbye")
	f.buyer.BlockMember(f.server.CreateMember())

	f.seller.DeleteAccount()

	assert.Equal(t, []string{"Goodbye"}, getBodies(f.listMessages(f.buyer, "").Items))
	assert.Nil(t, f.getConversation(f.buyer).OtherMember)
	assert.NotContains(t, string(f.buyer.Get(f.path).Body), f.seller.ID.String())
}

func TestMessagesOfADeletedSenderCanBeMarkedRead(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.seller.SendMessages(f.id, "Goodbye")
	f.buyer.BlockMember(f.server.CreateMember())

	f.seller.DeleteAccount()
	f.markRead(f.buyer, 1)

	assert.Zero(t, countUnreadMessages(t, f.buyer))
}

func TestMessagesAreErasedWithTheSecondAccount(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.buyer.SendMessages(f.id, "Hello")
	f.seller.SendMessages(f.id, "Hello")

	f.buyer.DeleteAccount()
	f.seller.DeleteAccount()

	var remaining []models.Message
	require.NoError(t, f.server.DB.Find(&remaining).Error)
	assert.Empty(t, remaining)
}

func TestReadsRunAtMostThreeStatements(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	messageID := f.buyer.SendMessages(f.id, "Hello")[0]

	for _, path := range []string{"/conversations", f.path, f.path + "/messages?after=" + messageID.String()} {
		assert.LessOrEqual(t, f.server.CountStatements(func() { f.seller.Get(path).RequireStatus(200) }), 3, path)
	}
}
