package routes

import (
	"context"
	"encoding/json"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/samber/lo"

	"vanfolk/server/api"
	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/realtime"
	"vanfolk/server/internal/validation"
)

// sendTimeout ends a send before the app gives up on its ack.
const sendTimeout = 10 * time.Second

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

func (h *Handler) handleFrame(ctx context.Context, sessionID uuid.UUID, payload []byte) realtime.Frame {
	var data json.RawMessage
	frame := realtime.Frame{Data: &data}
	err := json.Unmarshal(payload, &frame)
	switch {
	case err == nil && frame.Type == "ping":
		return realtime.Frame{Type: "pong"}
	case err == nil && frame.Type == "message:send":
		ack, err := h.sendMessage(ctx, sessionID, data)
		if err != nil {
			return h.buildErrorFrame(ctx, data, err)
		}
		return realtime.Frame{Type: "ack", Data: ack}
	default:
		err = problem.New(api.ProblemCodeMalformedRequest, "The frame is not JSON with the type message:send or ping")
		return h.buildErrorFrame(ctx, data, err)
	}
}

func (h *Handler) sendMessage(ctx context.Context, sessionID uuid.UUID, data json.RawMessage) (api.MessageAck, error) {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()

	var input api.MessageInput
	if err := validation.DecodeJSON("MessageInput", data, &input); err != nil {
		return api.MessageAck{}, err
	}
	// Each send reads the session again, so that a suspension applies to an open socket.
	viewer, err := h.sessions.FindViewer(ctx, sessionID)
	if err != nil {
		return api.MessageAck{}, err
	}
	id, err := h.messages.SendMessage(ctx, viewer, input)
	return api.MessageAck{ClientID: input.ClientID, ID: id}, err
}

// buildErrorFrame names the clientId of data if it has one, even where the rest is invalid.
func (h *Handler) buildErrorFrame(ctx context.Context, data json.RawMessage, err error) realtime.Frame {
	var input struct {
		ClientID string `json:"clientId"`
	}
	_ = json.Unmarshal(data, &input)

	body := api.FrameError{ClientID: lo.EmptyableToPtr(input.ClientID), Problem: problem.ConvertError(err)}
	if body.Problem.Status >= http.StatusInternalServerError {
		h.dependencies.Logger.ErrorContext(ctx, "socket frame failed", "error", err)
	}
	return realtime.Frame{Type: "error", Data: body}
}
