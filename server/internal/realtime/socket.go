package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

const (
	maxFrameBytes = 16 << 10
	sendQueueSize = 128
	// pingInterval stays below the 60 s idle timeout of common reverse proxies.
	pingInterval = 25 * time.Second
	pongTimeout  = 70 * time.Second
	writeTimeout = 15 * time.Second
	closeTimeout = time.Second
)

// CloseSessionEnded is the close code after sign-out or account deletion.
const CloseSessionEnded = 4401

type closeReason struct {
	code int
	text string
}

var (
	reasonShutdown        = closeReason{websocket.CloseGoingAway, "server is shutting down"}
	reasonMissedFrames    = closeReason{websocket.CloseTryAgainLater, "frames were dropped"}
	reasonSocketLimit     = closeReason{websocket.ClosePolicyViolation, "too many sockets for this user"}
	reasonSessionEnded    = closeReason{CloseSessionEnded, "session ended"}
	reasonConnectionEnded = closeReason{websocket.CloseGoingAway, "connection ended"}
)

var upgrader = websocket.Upgrader{
	HandshakeTimeout: writeTimeout,
	WriteBufferPool:  &sync.Pool{},
	// The credential is a bearer header, never a cookie, so another origin has none to reuse.
	CheckOrigin: func(*http.Request) bool { return true },
}

// FrameHandler returns the reply to one received frame. A socket's frames are handled in order.
type FrameHandler func(ctx context.Context, payload []byte) Frame

// Socket is one WebSocket connection of a session.
type Socket struct {
	userID    uuid.UUID
	sessionID uuid.UUID
	outgoing  chan []byte

	disconnectOnce sync.Once
	disconnected   chan struct{}
	reason         closeReason
}

func newSocket(userID, sessionID uuid.UUID) *Socket {
	return &Socket{
		userID:       userID,
		sessionID:    sessionID,
		outgoing:     make(chan []byte, sendQueueSize),
		disconnected: make(chan struct{}),
	}
}

// Serve completes the handshake, with the headers already set on w, and blocks until the connection
// ends. A failed handshake has already been answered when Serve returns its error.
func (s *Socket) Serve(w http.ResponseWriter, r *http.Request, handleFrame FrameHandler) error {
	connection, err := upgrader.Upgrade(w, r, w.Header())
	if err != nil {
		return fmt.Errorf("upgrade connection: %w", err)
	}

	var writer sync.WaitGroup
	defer writer.Wait()
	defer s.disconnect(reasonConnectionEnded)
	writer.Go(func() {
		s.writeFrames(connection)
		s.disconnect(reasonConnectionEnded)
		_ = connection.Close()
	})
	return s.readFrames(r.Context(), connection, handleFrame)
}

// enqueueFrame drops a socket whose queue is full instead of waiting for it.
func (s *Socket) enqueueFrame(frame []byte) {
	select {
	case s.outgoing <- frame:
	default:
		s.disconnect(reasonMissedFrames)
	}
}

func (s *Socket) disconnect(reason closeReason) {
	s.disconnectOnce.Do(func() {
		s.reason = reason
		close(s.disconnected)
	})
}

func (s *Socket) readFrames(ctx context.Context, connection *websocket.Conn, handleFrame FrameHandler) error {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetReadLimit(maxFrameBytes)
	connection.SetPongHandler(extendDeadline)
	for {
		// A failure to set a deadline also fails the read or write that follows it.
		_ = extendDeadline("")
		_, payload, err := connection.ReadMessage()
		if err != nil {
			return nil //nolint:nilerr // Every connection ends with a read error.
		}
		reply := handleFrame(ctx, payload)
		encoded, err := json.Marshal(reply)
		if err != nil {
			return fmt.Errorf("encode %s frame: %w", reply.Type, err)
		}
		select {
		case s.outgoing <- encoded:
		case <-s.disconnected:
			return nil
		}
	}
}

func (s *Socket) writeFrames(connection *websocket.Conn) {
	ticker := time.NewTicker(pingInterval)
	defer ticker.Stop()
	var err error
	for err == nil {
		select {
		case frame := <-s.outgoing:
			_ = connection.SetWriteDeadline(time.Now().Add(writeTimeout))
			err = connection.WriteMessage(websocket.TextMessage, frame)
		case <-ticker.C:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case <-s.disconnected:
			message := websocket.FormatCloseMessage(s.reason.code, s.reason.text)
			_ = connection.WriteControl(websocket.CloseMessage, message, time.Now().Add(closeTimeout))
			return
		}
	}
}
