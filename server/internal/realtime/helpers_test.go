package realtime

import (
	"context"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"
)

const testTimeout = 20 * time.Second

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m,
		// go-redis retries a failed dial in a goroutine that notices Close only after a 1 s sleep.
		goleak.IgnoreAnyFunction("github.com/redis/go-redis/v9/internal/pool.(*ConnPool).tryDial"))
}

// startHub returns a running hub and a function that shuts it down.
func startHub(t *testing.T, redisAddress string) (*Hub, func()) {
	t.Helper()
	client := redis.NewClient(&redis.Options{Addr: redisAddress, MaxRetries: -1})
	t.Cleanup(func() { _ = client.Close() })
	hub := NewHub(client, slog.New(slog.DiscardHandler))
	ctx, cancel := context.WithCancel(context.Background())
	var runGroup sync.WaitGroup
	runGroup.Go(func() { hub.Run(ctx) })
	stopHub := func() {
		cancel()
		runGroup.Wait()
	}
	t.Cleanup(stopHub)
	return hub, stopHub
}

func startTwoHubs(t *testing.T) (first, second *Hub, redisServer *miniredis.Miniredis) {
	t.Helper()
	redisServer = miniredis.RunT(t)
	first, _ = startHub(t, redisServer.Addr())
	second, _ = startHub(t, redisServer.Addr())
	return first, second, redisServer
}

// connectSocket opens a socket whose server side echoes each frame.
func connectSocket(t *testing.T, hub *Hub, userID, sessionID uuid.UUID) *websocket.Conn {
	t.Helper()
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		socket, err := hub.Register(r.Context(), userID, sessionID)
		if !assert.NoError(t, err) {
			return
		}
		defer hub.Unregister(socket)
		assert.NoError(t, socket.Serve(w, r, func(_ context.Context, payload []byte) Frame {
			return Frame{Type: "echo", Data: string(payload)}
		}))
	}))
	t.Cleanup(server.Close)

	connection, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(server.URL, "http"), nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(testTimeout)))
	return connection
}

func readFrame(t *testing.T, connection *websocket.Conn) Frame {
	t.Helper()
	var frame Frame
	require.NoError(t, connection.ReadJSON(&frame))
	return frame
}

func readCloseCode(t *testing.T, connection *websocket.Conn) int {
	t.Helper()
	for {
		if _, _, err := connection.ReadMessage(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(t, err, &closeError)
			return closeError.Code
		}
	}
}
