package messages_test

import (
	"math/rand/v2"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/app"
)

func TestMessageReachesBothMembersBeforeTheAck(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	buyerSocket, sellerSocket := f.buyer.OpenSocket(), f.seller.OpenSocket()

	echoed := buyerSocket.SendMessage(f.id, "c1", "  Is it available?\n").RequireMessage()

	assert.Equal(t, api.MessageAck{ClientID: "c1", ID: echoed.ID}, buyerSocket.RequireAck())
	assert.Equal(t, "Is it available?", echoed.Body)
	assert.Equal(t, echoed, sellerSocket.RequireMessage())
	assert.Equal(t, []api.Message{echoed}, f.listMessages(f.seller, "").Items)
}

func TestMessageReachesAMemberOnAnotherServer(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	otherServer := apitest.StartServer(t, func(options *app.Options) { options.Config = f.server.Config })
	sellerSocket := f.seller.WithServer(otherServer).OpenSocket()

	f.buyer.SendMessages(f.id, "Hello")

	assert.Equal(t, "Hello", sellerSocket.RequireMessage().Body)
}

func TestMessageIsDeliveredWithoutRedis(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	sellerSocket := f.seller.OpenSocket()
	f.server.Redis.Close()

	f.buyer.SendMessages(f.id, "Hello")

	assert.Equal(t, "Hello", sellerSocket.RequireMessage().Body)
}

func TestResendAfterALostAckStoresAndDeliversOneMessage(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	sellerSocket := f.seller.OpenSocket()
	droppedSocket := f.buyer.OpenSocket().SendMessage(f.id, "c1", "First")
	committed := sellerSocket.RequireMessage()
	require.NoError(t, droppedSocket.Close())

	ack := f.buyer.OpenSocket().SendMessage(f.id, "c1", "First").RequireAck()
	f.buyer.SendMessages(f.id, "Second")

	assert.Equal(t, committed.ID, ack.ID)
	assert.Equal(t, 2, sellerSocket.RequireMessage().Sequence)
	assert.Equal(t, []string{"Second", "First"}, getBodies(f.listMessages(f.seller, "").Items))
}

func TestResendOfAStoredMessageIsAcknowledgedAfterABlock(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	socket := f.buyer.OpenSocket()
	expected := socket.SendMessage(f.id, "c1", "Hello").RequireAck()

	f.seller.BlockMember(f.buyer)

	assert.Equal(t, expected, socket.SendMessage(f.id, "c1", "Hello").RequireAck())
}

func TestConcurrentSendsAndResendsGetConsecutiveSequences(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	parallel.ForEach([]*apitest.Client{f.buyer, f.buyer, f.seller, f.seller}, func(member *apitest.Client, _ int) {
		socket := member.OpenSocket()
		for index := range 20 {
			socket.SendMessage(f.id, strconv.Itoa(index), "Hello").RequireAck()
		}
	})

	stored := f.listMessages(f.seller, "limit=100").Items
	assert.Equal(t, lo.RangeFrom(40, -40), lo.Map(stored, func(message api.Message, _ int) int { return message.Sequence }))
	assert.Equal(t, 20, f.getConversation(f.seller).UnreadCount)
}

func TestThousandMessagesOverDroppedSocketsArriveOnceAndInOrder(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	random := rand.New(rand.NewPCG(7, 7))
	expected := lo.Times(1000, strconv.Itoa)
	lastID := f.buyer.SendMessages(f.id, "Start")[0]
	buyerSocket, sellerSocket := f.buyer.OpenSocket(), f.seller.OpenSocket()

	var delivered, stored []api.Message
	for _, body := range expected {
		f.server.AdvanceClock(2 * time.Second)
		buyerSocket.SendMessage(f.id, body, body)
		for random.IntN(10) == 0 {
			// Without this read, the resend races with the commit of the first attempt.
			if random.IntN(2) == 0 {
				buyerSocket.RequireMessage()
			}
			require.NoError(t, buyerSocket.Close())
			buyerSocket = f.buyer.OpenSocket().SendMessage(f.id, body, body)
		}
		buyerSocket.RequireAck()
		delivered = append(delivered, sellerSocket.RequireMessage())
	}
	for range 11 {
		stored = append(stored, f.listMessages(f.seller, "limit=100&after="+lastID.String()).Items...)
		lastID = stored[len(stored)-1].ID
	}

	assert.Equal(t, expected, getBodies(delivered))
	assert.Equal(t, expected, getBodies(stored))
}

func TestBlockRefusesContactInBothDirections(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.seller.BlockMember(f.buyer)

	f.buyer.OpenSocket().SendMessage(f.id, "c1", "Hello").RequireProblem(api.ProblemCodeMemberBlocked)
	f.seller.OpenSocket().SendMessage(f.id, "c1", "Hello").RequireProblem(api.ProblemCodeMemberBlocked)
	f.buyer.Post("/conversations", apitest.JSON{"userId": f.seller.ID}).RequireProblem(api.ProblemCodeMemberBlocked)
}

func TestSuspensionAppliesToAnOpenSocket(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	socket := f.buyer.OpenSocket()

	f.server.SuspendMember(f.buyer, "Spam")

	refusal := socket.SendMessage(f.id, "c1", "Hello").RequireProblem(api.ProblemCodeAccountSuspended)
	assert.Equal(t, "Spam", *refusal.Problem.Reason)
}

func TestMessageToADeletedMemberIsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.seller.DeleteAccount()

	f.buyer.OpenSocket().SendMessage(f.id, "c1", "Hello").RequireProblem(api.ProblemCodeMemberDeleted)
}

func TestMessage61InAMinuteIsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.server.FreezeRedisClock()
	f.buyer.SendMessages(f.id, lo.Times(60, strconv.Itoa)...)

	refusal := f.buyer.OpenSocket().SendMessage(f.id, "c61", "Hello").RequireProblem(api.ProblemCodeRateLimited)

	assert.Positive(t, *refusal.Problem.RetryAfterS)
}

func TestInvalidBodyIsRefusedWithItsClientID(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	socket := f.buyer.OpenSocket()

	for _, body := range []string{"", "  \n ", "a\x00b", strings.Repeat("🚐", 2001)} {
		refusal := socket.SendMessage(f.id, "c1", body).RequireProblem(api.ProblemCodeValidationFailed)
		assert.Equal(t, "c1", *refusal.ClientID)
	}
}

func TestMessageToAnUnknownConversationIsNotFound(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.buyer.OpenSocket().SendMessage(uuid.Nil, "c1", "Hello").RequireProblem(api.ProblemCodeNotFound)
}

func TestBodyOf2000CodePointsIsAccepted(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.buyer.OpenSocket().SendMessage(f.id, "c1", strings.Repeat("🚐", 2000)).RequireAck()
}
