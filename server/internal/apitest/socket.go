package apitest

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/realtime"
)

const socketReadTimeout = 30 * time.Second

// Socket is a member's WebSocket. It validates every received frame against the contract.
type Socket struct {
	*websocket.Conn
	t *testing.T
}

// OpenSocket connects to /ws. The socket closes with the test.
func (client *Client) OpenSocket() *Socket {
	t := client.Server.T
	address := "ws" + strings.TrimPrefix(client.Server.URL, "http") + "/ws"
	header := http.Header{"Authorization": {"Bearer " + client.Token}, "Accept-Encoding": {"gzip"}}
	connection, response, err := websocket.DefaultDialer.Dial(address, header)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	return &Socket{Conn: connection, t: t}
}

// OpenConversation returns the id of the direct conversation with other.
func (client *Client) OpenConversation(other *Client) uuid.UUID {
	return DecodeBody[api.Conversation](client.Post("/conversations", JSON{"userId": other.ID})).ID
}

// SendMessages sends each body over a new socket and returns the ids of the messages.
func (client *Client) SendMessages(conversationID uuid.UUID, bodies ...string) []uuid.UUID {
	socket := client.OpenSocket()
	defer func() { _ = socket.Close() }()
	ids := make([]uuid.UUID, len(bodies))
	for index, body := range bodies {
		ids[index] = socket.SendMessage(conversationID, uuid.NewString(), body).RequireAck().ID
	}
	return ids
}

// SendMessage writes a message:send frame without waiting for the reply.
func (socket *Socket) SendMessage(conversationID uuid.UUID, clientID, body string) *Socket {
	data := api.MessageInput{ConversationID: conversationID, ClientID: clientID, Body: body}
	require.NoError(socket.t, socket.WriteJSON(JSON{"type": "message:send", "data": data}))
	return socket
}

// ReadFrame returns the next frame.
func (socket *Socket) ReadFrame() (frameType string, data json.RawMessage) {
	socket.t.Helper()
	var frame JSON
	require.NoError(socket.t, socket.SetReadDeadline(time.Now().Add(socketReadTimeout)))
	require.NoError(socket.t, socket.ReadJSON(&frame))
	require.NoError(socket.t, api.GetDocument().Components.Schemas["ServerFrame"].Value.VisitJSON(frame))
	data, err := json.Marshal(frame["data"])
	require.NoError(socket.t, err)
	frameType, _ = frame["type"].(string)
	return frameType, data
}

// RequireMessage fails the test unless the next frame is message:new.
func (socket *Socket) RequireMessage() (message api.Message) {
	socket.t.Helper()
	socket.requireFrame("message:new", &message)
	return message
}

// RequireAck fails the test unless the next frame other than message:new is an ack.
func (socket *Socket) RequireAck() (ack api.MessageAck) {
	socket.t.Helper()
	socket.requireFrame("ack", &ack)
	return ack
}

// RequireProblem fails the test unless the next frame other than message:new is the expected error.
func (socket *Socket) RequireProblem(expected api.ProblemCode) (actual api.FrameError) {
	socket.t.Helper()
	socket.requireFrame("error", &actual)
	require.Equal(socket.t, expected, actual.Problem.Code, actual.Problem.Detail)
	return actual
}

// RequireNoFrame fails the test if a frame precedes the reply to a ping.
func (socket *Socket) RequireNoFrame() {
	socket.t.Helper()
	require.NoError(socket.t, socket.WriteJSON(JSON{"type": "ping"}))
	frameType, data := socket.ReadFrame()
	require.Equal(socket.t, "pong", frameType, "data: %s", data)
}

// RequireSessionEnded fails the test unless the server closes the socket because its session ended.
func (socket *Socket) RequireSessionEnded() {
	socket.t.Helper()
	require.NoError(socket.t, socket.SetReadDeadline(time.Now().Add(socketReadTimeout)))
	_, _, err := socket.ReadMessage()
	require.True(socket.t, websocket.IsCloseError(err, realtime.CloseSessionEnded), "read returned %v", err)
}

func (socket *Socket) requireFrame(expectedType string, target any) {
	socket.t.Helper()
	frameType, data := socket.ReadFrame()
	for frameType != expectedType && frameType == "message:new" {
		frameType, data = socket.ReadFrame()
	}
	require.Equal(socket.t, expectedType, frameType, "data: %s", data)
	require.NoError(socket.t, json.Unmarshal(data, target))
}
