package routes_test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

func TestMalformedFrameLeavesTheSocketUsable(t *testing.T) {
	t.Parallel()
	socket := apitest.StartServer(t).CreateMember().OpenSocket()

	for _, payload := range []string{"", "{", "[]", "null", `{"type":"other"}`, `{"type":"message:send"}`, `{"type":"message:send","data":null}`} {
		require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(payload)))
		socket.RequireProblem(api.ProblemCodeMalformedRequest)
	}

	require.NoError(t, socket.WriteJSON(apitest.JSON{"type": "ping"}))
	frameType, _ := socket.ReadFrame()
	assert.Equal(t, "pong", frameType)
}

func TestSocketTakesNoTokenFromTheURL(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	server.Guest.Get("/ws?token=" + server.CreateMember().Token).RequireProblem(api.ProblemCodeUnauthenticated)
}

func TestSignOutClosesTheSocket(t *testing.T) {
	t.Parallel()
	member := apitest.StartServer(t).CreateMember()
	socket := member.OpenSocket()

	member.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	socket.RequireSessionEnded()
}
