package routes

import (
	"context"
	"encoding/json"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"vanfolk/server/api"
	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/realtime"
	"vanfolk/server/internal/validation"
)

// sendTimeout ends a send before the app's ack timeout.
const sendTimeout = 10 * time.Second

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
