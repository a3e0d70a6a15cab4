package routes

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"vanfolk/server/api"
	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/realtime"
)

func (h *Handler) registerSocketRoute(router *gin.Engine) {
	router.GET("/ws", func(c *gin.Context) {
		if err := h.serveSocket(c.Writer, c.Request); err != nil {
			writeError(c, err)
		}
	})
}

func (h *Handler) serveSocket(writer http.ResponseWriter, request *http.Request) error {
	viewer, err := h.authenticateRequest(request)
	if err != nil {
		return err
	}
	if !websocket.IsWebSocketUpgrade(request) {
		return problem.New(api.ProblemCodeMalformedRequest, "The request is not a WebSocket handshake")
	}
	socket, err := h.dependencies.Hub.Register(request.Context(), viewer.ID, viewer.SessionID)
	if err != nil {
		return err
	}
	defer h.dependencies.Hub.Unregister(socket)

	// A sign-out between the authentication and the registration could not close this socket.
	if _, err := h.sessions.FindViewer(request.Context(), viewer.SessionID); err != nil {
		return err
	}
	return socket.Serve(writer, request, func(ctx context.Context, payload []byte) realtime.Frame {
		return h.handleFrame(ctx, viewer.SessionID, payload)
	})
}
