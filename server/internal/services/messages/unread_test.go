package messages_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestUnreadCountHoldsReceivedMessagesAfterTheReadSequence(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.buyer.SendMessages(f.id, "1", "2", "3")
	f.seller.SendMessages(f.id, "4")
	require.Equal(t, 3, f.seller.GetUnreadCounts().MessageCount)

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

	assert.Equal(t, 1, f.seller.GetUnreadCounts().MessageCount)
}

func TestMessagesOfADeletedSenderCanBeMarkedRead(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.seller.SendMessages(f.id, "Goodbye")
	// An unrelated block must not match the deleted member's NULL id.
	f.buyer.BlockMember(f.server.CreateMember())

	f.seller.DeleteAccount()
	f.markRead(f.buyer, 1)

	assert.Zero(t, f.buyer.GetUnreadCounts().MessageCount)
}

func TestReadingRepeatsTheLastMessageOnTheReadersOtherDevice(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	ids := f.buyer.SendMessages(f.id, "1", "2")
	tabletSocket := f.seller.CreateOtherSession().OpenSocket()

	f.markRead(f.seller, 1)

	assert.Equal(t, ids[1], tabletSocket.RequireMessage().ID)
}

func TestReadingSendsNoFrameToTheReadingDeviceOrTheSender(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.buyer.SendMessages(f.id, "1")
	readerSocket, senderSocket := f.seller.OpenSocket(), f.buyer.OpenSocket()

	f.markRead(f.seller, 1)

	readerSocket.RequireNoFrame()
	senderSocket.RequireNoFrame()
}

func TestRepeatedReadingSendsNoFrame(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.buyer.SendMessages(f.id, "1")
	f.markRead(f.seller, 1)
	tabletSocket := f.seller.CreateOtherSession().OpenSocket()

	f.markRead(f.seller, 1)

	tabletSocket.RequireNoFrame()
}
