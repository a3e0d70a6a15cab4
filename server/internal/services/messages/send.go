package messages

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/ratelimit"
)

const newMessageFrame = "message:new"

// insertMessageSQL locks the conversation until the commit, so sequence order is commit order.
// A repeated clientId violates a unique constraint, and the rollback leaves no gap.
const insertMessageSQL = `
	WITH conversation AS (
		UPDATE conversations SET last_sequence = last_sequence + 1 WHERE id = @ConversationID
		RETURNING id, last_sequence
	),
	members AS (
		UPDATE conversation_members SET
			last_message_id = @ID,
			last_message_at = @CreatedAt,
			unread_count = unread_count + (user_id <> @SenderID)::integer,
			mail_pending_since = CASE
				WHEN user_id <> @SenderID AND unread_count = 0 THEN @CreatedAt ELSE mail_pending_since
			END
		FROM conversation WHERE conversation_id = conversation.id
	)
	INSERT INTO messages (id, conversation_id, sender_id, client_id, body, created_at, sequence)
	SELECT @ID, id, @SenderID, @ClientID, @Body, @CreatedAt, last_sequence FROM conversation
	RETURNING sequence`

// SendMessage stores a message, announces it to both members and returns its id.
//
// A repeated clientId returns the stored message's id and announces it to the sender only. That
// holds even if a new message would now be refused, because the recipient has this one.
func (s *Service) SendMessage(ctx context.Context, viewer access.Viewer, input api.MessageInput) (uuid.UUID, error) {
	message := models.Message{
		ID:             models.NewID(),
		ConversationID: input.ConversationID,
		SenderID:       &viewer.ID,
		ClientID:       input.ClientID,
		Body:           input.Body,
	}
	recipientID, storeErr := s.storeMessage(ctx, viewer, &message)
	if storeErr == nil {
		s.Hub.Publish(ctx, newMessageFrame, message.ToAPI(), viewer.ID, recipientID)
		return message.ID, nil
	}

	var stored models.Message
	err := s.DB.WithContext(ctx).
		Take(&stored, "sender_id = ? AND conversation_id = ? AND client_id = ?", viewer.ID, input.ConversationID, input.ClientID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		err = storeErr
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("send message to conversation %s: %w", input.ConversationID, err)
	}
	s.Hub.Publish(ctx, newMessageFrame, stored.ToAPI(), viewer.ID)
	return stored.ID, nil
}

func (s *Service) storeMessage(ctx context.Context, viewer access.Viewer, message *models.Message) (recipientID uuid.UUID, err error) {
	if err := viewer.CheckCanPublish(); err != nil {
		return uuid.Nil, err
	}
	if err := s.Limiter.CountRequest(ctx, ratelimit.Messages, viewer.ID.String()); err != nil {
		return uuid.Nil, err
	}

	db := s.DB.WithContext(ctx)
	var sender models.ConversationMember
	if err := db.Take(&sender, "conversation_id = ? AND user_id = ?", message.ConversationID, viewer.ID).Error; err != nil {
		return uuid.Nil, err
	}
	if sender.OtherUserID == nil {
		return uuid.Nil, problem.New(api.ProblemCodeMemberDeleted, "The other member deleted their account")
	}
	if err := checkNotBlocked(db, viewer.ID, *sender.OtherUserID); err != nil {
		return uuid.Nil, err
	}
	message.CreatedAt = db.NowFunc()
	return *sender.OtherUserID, db.Raw(insertMessageSQL, message).Row().Scan(&message.Sequence)
}
