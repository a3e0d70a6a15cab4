// Package realtime delivers frames to members' WebSockets on every server process.
//
// Delivery is best effort with one guarantee: a socket that may have missed a frame is closed, so
// that its client reconnects and reads the missed data over HTTP.
package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

// maxSocketsPerUser bounds the memory that one account can hold on a process.
const maxSocketsPerUser = 16

// ErrStopped is returned by Register after the hub has shut down.
var ErrStopped = errors.New("realtime hub is stopped")

// Frame is one WebSocket message.
type Frame struct {
	Type string `json:"type"`
	Data any    `json:"data,omitempty"`
}

// Hub holds the sockets of this process and exchanges events with other processes through Redis.
type Hub struct {
	logger *slog.Logger
	relay  *relay

	mutex         sync.RWMutex
	socketsByUser map[uuid.UUID][]*Socket
	isStopped     bool
	openSockets   sync.WaitGroup
}

// NewHub returns a hub that accepts sockets once Run is called.
func NewHub(redisClient *redis.Client, logger *slog.Logger) *Hub {
	return &Hub{
		logger:        logger,
		relay:         newRelay(redisClient, logger),
		socketsByUser: map[uuid.UUID][]*Socket{},
	}
}

// Run relays events until ctx ends, then closes every socket and waits for their handlers.
func (h *Hub) Run(ctx context.Context) {
	h.relay.run(ctx, h.applyEvent)

	h.mutex.Lock()
	h.isStopped = true
	h.mutex.Unlock()
	h.disconnectAll(reasonShutdown)
	h.openSockets.Wait()
}

// FlushEvents sends the events that Run has not relayed to the other processes.
// A process calls it before it exits, while Run is not running.
func (h *Hub) FlushEvents(ctx context.Context) {
	h.relay.flushEvents(ctx)
}

// Publish sends a frame to every socket of the users. It waits for neither a socket nor Redis.
// Call it after the commit of the data that the frame announces.
func (h *Hub) Publish(ctx context.Context, frameType string, data any, userIDs ...uuid.UUID) {
	h.dispatchFrame(ctx, Frame{Type: frameType, Data: data}, slices.Clone(userIDs), uuid.Nil)
}

// PublishToOtherSessions is Publish for one user, without the sockets of sessionID.
func (h *Hub) PublishToOtherSessions(ctx context.Context, frameType string, data any, userID, sessionID uuid.UUID) {
	h.dispatchFrame(ctx, Frame{Type: frameType, Data: data}, []uuid.UUID{userID}, sessionID)
}

// CloseSession closes the sockets of one session on every process.
func (h *Hub) CloseSession(userID, sessionID uuid.UUID) {
	h.dispatchEvent(event{Kind: eventCloseSession, UserIDs: []uuid.UUID{userID}, SessionID: sessionID})
}

// CloseUser closes the sockets of all the user's sessions on every process.
func (h *Hub) CloseUser(userID uuid.UUID) {
	h.dispatchEvent(event{Kind: eventCloseUser, UserIDs: []uuid.UUID{userID}})
}

// Register starts queueing the user's frames for a new socket, which the caller must Unregister.
// It precedes the handshake so that a client which fetches history on open misses nothing.
func (h *Hub) Register(ctx context.Context, userID, sessionID uuid.UUID) (*Socket, error) {
	select {
	case <-h.relay.started:
	case <-ctx.Done():
		return nil, ctx.Err()
	}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isStopped {
		return nil, ErrStopped
	}
	sockets := h.socketsByUser[userID]
	if len(sockets) == maxSocketsPerUser {
		sockets[0].disconnect(reasonSocketLimit)
		sockets = slices.Delete(sockets, 0, 1)
	}
	socket := newSocket(userID, sessionID)
	h.socketsByUser[userID] = append(sockets, socket)
	h.openSockets.Add(1)
	return socket, nil
}

// Unregister releases a socket that Register returned.
func (h *Hub) Unregister(socket *Socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	remaining := slices.DeleteFunc(h.socketsByUser[socket.userID], func(other *Socket) bool { return other == socket })
	if len(remaining) == 0 {
		delete(h.socketsByUser, socket.userID)
	} else {
		h.socketsByUser[socket.userID] = remaining
	}
	h.openSockets.Done()
}

func (h *Hub) dispatchFrame(ctx context.Context, frame Frame, userIDs []uuid.UUID, excludedSessionID uuid.UUID) {
	encoded, err := json.Marshal(frame)
	if err != nil {
		h.logger.ErrorContext(ctx, "encode frame", "type", frame.Type, "error", err)
		return
	}
	h.dispatchEvent(event{Kind: eventFrame, UserIDs: userIDs, SessionID: excludedSessionID, Frame: encoded})
}

// dispatchEvent applies the event locally first, so local delivery does not depend on Redis.
func (h *Hub) dispatchEvent(e event) {
	h.applyEvent(e)
	h.relay.enqueueEvent(e)
}

func (h *Hub) applyEvent(e event) {
	if e.Kind == eventGap {
		h.disconnectAll(reasonMissedFrames)
		return
	}
	for _, socket := range h.getSockets(e.UserIDs) {
		switch {
		case e.Kind == eventFrame && e.SessionID != socket.sessionID:
			socket.enqueueFrame(e.Frame)
		case e.Kind == eventCloseUser, e.Kind == eventCloseSession && e.SessionID == socket.sessionID:
			socket.disconnect(reasonSessionEnded)
		}
	}
}

func (h *Hub) getSockets(userIDs []uuid.UUID) []*Socket {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	var sockets []*Socket
	for _, userID := range userIDs {
		sockets = append(sockets, h.socketsByUser[userID]...)
	}
	return sockets
}

func (h *Hub) disconnectAll(reason closeReason) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, sockets := range h.socketsByUser {
		for _, socket := range sockets {
			socket.disconnect(reason)
		}
	}
}
