package messages

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/ratelimit"
)

const newMessageFrame = "message:new"

var errRepeatedClientID = errors.New("a message with this clientId exists")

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

	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		conversation, err := incrementSequence(tx, message.ConversationID, viewer.ID)
		if err != nil {
			return err
		}
		if conversation.BuyerID == nil || conversation.SellerID == nil {
			return problem.New(api.ProblemCodeMemberDeleted, "The other member deleted their account")
		}
		recipientID = lo.Ternary(*conversation.BuyerID == viewer.ID, *conversation.SellerID, *conversation.BuyerID)
		if err := checkNotBlocked(tx, viewer.ID, recipientID); err != nil {
			return err
		}
		message.Sequence = conversation.LastSequence
		return insertMessage(tx, message)
	})
	return recipientID, err
}

// incrementSequence locks the conversation until the commit, so sequence order is commit order
// and a rollback leaves no gap.
func incrementSequence(tx *gorm.DB, conversationID, senderID uuid.UUID) (models.Conversation, error) {
	var conversation models.Conversation
	result := tx.Model(&conversation).Clauses(clause.Returning{}).
		Where("id = ? AND ? IN (buyer_id, seller_id)", conversationID, senderID).
		Update("last_sequence", gorm.Expr("last_sequence + 1"))
	if result.Error == nil && result.RowsAffected == 0 {
		return conversation, problem.NewNotFound()
	}
	return conversation, result.Error
}

func insertMessage(tx *gorm.DB, message *models.Message) error {
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(message)
	if result.Error != nil {
		return result.Error
	}
	if result.RowsAffected == 0 {
		return errRepeatedClientID
	}
	return tx.Exec(`
		UPDATE conversation_members SET
			last_message_id = @ID,
			last_message_at = @CreatedAt,
			unread_count = unread_count + (user_id <> @SenderID)::integer,
			mail_pending_since = CASE
				WHEN user_id <> @SenderID AND unread_count = 0 THEN @CreatedAt ELSE mail_pending_since
			END
		WHERE conversation_id = @ConversationID`, message).Error
}
