package realtime

import (
	"strings"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestPublishReachesEachProcessOnceAndInOrder(t *testing.T) {
	local, remote, _ := startTwoHubs(t)
	userID := uuid.New()
	localSocket := connectSocket(t, local, userID, uuid.New())
	remoteSocket := connectSocket(t, remote, userID, uuid.New())

	local.Publish(t.Context(), "test", "first", userID)
	local.Publish(t.Context(), "test", "second", userID)
	assert.Equal(t, Frame{Type: "test", Data: "first"}, readFrame(t, remoteSocket))
	assert.Equal(t, "second", readFrame(t, remoteSocket).Data)
	remote.Publish(t.Context(), "test", "third", userID)

	for _, expected := range []string{"first", "second", "third"} {
		assert.Equal(t, expected, readFrame(t, localSocket).Data)
	}
}

func TestPublishSkipsOtherUsers(t *testing.T) {
	hub, _ := startHub(t, miniredis.RunT(t).Addr())
	userID := uuid.New()
	socket := connectSocket(t, hub, userID, uuid.New())

	hub.Publish(t.Context(), "test", "for another user", uuid.New())
	hub.Publish(t.Context(), "test", "for this user", userID)

	assert.Equal(t, "for this user", readFrame(t, socket).Data)
}

func TestPublishToOtherSessionsSkipsTheGivenSession(t *testing.T) {
	local, remote, _ := startTwoHubs(t)
	userID, sessionID := uuid.New(), uuid.New()
	skippedSocket := connectSocket(t, remote, userID, sessionID)
	otherSocket := connectSocket(t, remote, userID, uuid.New())

	local.PublishToOtherSessions(t.Context(), "test", "for other sessions", userID, sessionID)
	local.Publish(t.Context(), "test", "for all sessions", userID)

	assert.Equal(t, "for other sessions", readFrame(t, otherSocket).Data)
	assert.Equal(t, "for all sessions", readFrame(t, skippedSocket).Data)
}

func TestPublishReachesLocalSocketsWithoutRedis(t *testing.T) {
	redisServer := miniredis.RunT(t)
	address := redisServer.Addr()
	redisServer.Close()
	hub, _ := startHub(t, address)
	userID := uuid.New()
	socket := connectSocket(t, hub, userID, uuid.New())

	for range 2 * relayQueueSize {
		hub.Publish(t.Context(), "test", "for another user", uuid.New())
	}
	hub.Publish(t.Context(), "test", "local", userID)

	assert.Equal(t, "local", readFrame(t, socket).Data)
}

func TestResubscriptionClosesSockets(t *testing.T) {
	redisServer := miniredis.RunT(t)
	hub, _ := startHub(t, redisServer.Addr())
	socket := connectSocket(t, hub, uuid.New(), uuid.New())

	redisServer.Close()
	require.NoError(t, redisServer.Restart())

	assert.Equal(t, websocket.CloseTryAgainLater, readCloseCode(t, socket))
}

func TestFailedPublishClosesSocketsOfOtherProcesses(t *testing.T) {
	local, remote, redisServer := startTwoHubs(t)
	socket := connectSocket(t, remote, uuid.New(), uuid.New())

	redisServer.SetError("ERR unavailable")
	local.relay.publishBatch(t.Context(), []event{{Kind: eventFrame}})
	redisServer.SetError("")

	assert.Equal(t, websocket.CloseTryAgainLater, readCloseCode(t, socket))
}

func TestCloseSessionLeavesOtherSessionsOpen(t *testing.T) {
	local, remote, _ := startTwoHubs(t)
	userID, sessionID := uuid.New(), uuid.New()
	revokedSocket := connectSocket(t, remote, userID, sessionID)
	otherSocket := connectSocket(t, remote, userID, uuid.New())

	local.CloseSession(userID, sessionID)

	assert.Equal(t, CloseSessionEnded, readCloseCode(t, revokedSocket))
	local.Publish(t.Context(), "test", "still open", userID)
	assert.Equal(t, "still open", readFrame(t, otherSocket).Data)
}

func TestCloseUserClosesSocketsOnEveryProcess(t *testing.T) {
	local, remote, _ := startTwoHubs(t)
	userID := uuid.New()
	localSocket := connectSocket(t, local, userID, uuid.New())
	remoteSocket := connectSocket(t, remote, userID, uuid.New())

	local.CloseUser(userID)

	assert.Equal(t, CloseSessionEnded, readCloseCode(t, localSocket))
	assert.Equal(t, CloseSessionEnded, readCloseCode(t, remoteSocket))
}

func TestSlowSocketIsDroppedWhileOthersReceiveEveryFrame(t *testing.T) {
	hub, _ := startHub(t, miniredis.RunT(t).Addr())
	userID := uuid.New()
	fastSocket := connectSocket(t, hub, userID, uuid.New())
	slowSocket, err := hub.Register(t.Context(), userID, uuid.New())
	require.NoError(t, err)
	defer hub.Unregister(slowSocket)

	for index := range 2 * sendQueueSize {
		hub.Publish(t.Context(), "test", index, userID)
		require.EqualValues(t, index, readFrame(t, fastSocket).Data)
	}

	assert.Equal(t, reasonMissedFrames, slowSocket.reason)
}

func TestSocketOverTheUserLimitClosesTheOldest(t *testing.T) {
	hub, _ := startHub(t, miniredis.RunT(t).Addr())
	userID := uuid.New()
	oldestSocket := connectSocket(t, hub, userID, uuid.New())

	for range maxSocketsPerUser {
		connectSocket(t, hub, userID, uuid.New())
	}

	assert.Equal(t, websocket.ClosePolicyViolation, readCloseCode(t, oldestSocket))
}

func TestFrameSizeLimitIs16KB(t *testing.T) {
	hub, _ := startHub(t, miniredis.RunT(t).Addr())
	socket := connectSocket(t, hub, uuid.New(), uuid.New())
	payload := strings.Repeat("a", 16384)

	require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(payload)))
	assert.Equal(t, Frame{Type: "echo", Data: payload}, readFrame(t, socket))

	require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(payload+"a")))
	assert.Equal(t, websocket.CloseMessageTooBig, readCloseCode(t, socket))
}

func TestShutdownClosesSockets(t *testing.T) {
	hub, stopHub := startHub(t, miniredis.RunT(t).Addr())
	socket := connectSocket(t, hub, uuid.New(), uuid.New())

	stopHub()

	assert.Equal(t, websocket.CloseGoingAway, readCloseCode(t, socket))
}

func TestRegisterFailsAfterShutdown(t *testing.T) {
	hub, stopHub := startHub(t, miniredis.RunT(t).Addr())
	stopHub()

	_, err := hub.Register(t.Context(), uuid.New(), uuid.New())

	assert.ErrorIs(t, err, ErrStopped)
}

func TestFlushSendsTheEventsOfAStoppedHub(t *testing.T) {
	redisAddress, userID := miniredis.RunT(t).Addr(), uuid.New()
	remote, _ := startHub(t, redisAddress)
	socket := connectSocket(t, remote, userID, uuid.New())
	local, stopLocalHub := startHub(t, redisAddress)
	stopLocalHub()
	local.Publish(t.Context(), "test", "queued", userID)

	local.FlushEvents(t.Context())

	assert.Equal(t, "queued", readFrame(t, socket).Data)
}
