package apitest

import (
	"github.com/google/uuid"

	"vanfolk/server/api"
)

// ModerationReason is the reason that PostAction gives.
const ModerationReason = "Breaks the rules"

// PostReport reports an item as spam.
func (client *Client) PostReport(targetType api.TargetType, id uuid.UUID) *Response {
	return client.Post("/reports", JSON{"targetType": targetType, "targetId": id, "reason": "spam"})
}

// PostAction requests a moderation action.
func (client *Client) PostAction(action api.ModerationActionKind, targetType api.TargetType, id uuid.UUID) *Response {
	return client.Post("/moderation/actions", JSON{"action": action, "targetType": targetType, "targetId": id, "reason": ModerationReason})
}

// ApplyAction is PostAction for an action that must succeed.
func (client *Client) ApplyAction(action api.ModerationActionKind, targetType api.TargetType, id uuid.UUID) api.ModerationAction {
	return DecodeBody[api.ModerationAction](client.PostAction(action, targetType, id))
}

// GetModerationQueue returns the first page of the queue of events, places or reports.
func (client *Client) GetModerationQueue(name string) api.ModerationQueue {
	return DecodeBody[api.ModerationQueue](client.Get("/moderation/" + name))
}
