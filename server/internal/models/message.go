package models

import (
	"time"

	"github.com/google/uuid"

	"vanfolk/server/api"
)

// Message is one message of a conversation.
type Message struct {
	ID             uuid.UUID
	ConversationID uuid.UUID
	// SenderID is nil after the sender's account deletion.
	SenderID *uuid.UUID
	// ClientID is the sender's idempotency key.
	ClientID string
	// Sequence counts from 1 in each conversation, in commit order and without gaps.
	// It has the size of its column, so that a cursor with a larger value fails to decode.
	Sequence  int32
	Body      string
	CreatedAt time.Time
}

// ToAPI returns the API representation.
func (message Message) ToAPI() api.Message {
	return api.Message{
		ID:             message.ID,
		ConversationID: message.ConversationID,
		SenderID:       message.SenderID,
		ClientID:       message.ClientID,
		Sequence:       int(message.Sequence),
		Body:           message.Body,
		CreatedAt:      message.CreatedAt,
	}
}
