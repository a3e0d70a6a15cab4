package messages_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/models"
)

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
	assert.Zero(t, f.seller.GetUnreadCounts().MessageCount)
	f.seller.Get(f.path + "/messages").RequireProblem(api.ProblemCodeNotFound)
}

func TestConversationWithADeletedSenderIsAnonymised(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.seller.SendMessages(f.id, "Goodbye")
	// An unrelated block must not match the deleted member's NULL id.
	f.buyer.BlockMember(f.server.CreateMember())

	f.seller.DeleteAccount()

	assert.Equal(t, []string{"Goodbye"}, getBodies(f.listMessages(f.buyer, "").Items))
	assert.Nil(t, f.getConversation(f.buyer).OtherMember)
	assert.NotContains(t, string(f.buyer.Get(f.path).Body), f.seller.ID.String())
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
