package messages

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
)

// MarkRead marks the messages up to sequence as read. It never makes a message unread again.
// After a change, the viewer's other devices get the last message again and so refetch their counts.
func (s *Service) MarkRead(ctx context.Context, viewer access.Viewer, id uuid.UUID, sequence int) error {
	var lastMessage *models.Message
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// With this lock, a concurrent send is either in the count or increments it afterwards.
		var member models.ConversationMember
		if err := queryInbox(tx, viewer.ID).Clauses(rowLock).Take(&member, "conversation_id = ?", id).Error; err != nil {
			return err
		}
		if isReduced, err := reduceUnreadCount(tx, member, sequence); err != nil || !isReduced {
			return err
		}
		return tx.Take(&lastMessage, "id = ?", member.LastMessageID).Error
	})
	if err != nil {
		return fmt.Errorf("mark conversation %s read up to sequence %d: %w", id, sequence, err)
	}
	if lastMessage != nil {
		s.Hub.PublishToOtherSessions(ctx, newMessageFrame, lastMessage.ToAPI(), viewer.ID, viewer.SessionID)
	}
	return nil
}

// CountUnreadMessages returns the number of unread messages in the viewer's conversations.
func CountUnreadMessages(ctx context.Context, db *gorm.DB, viewer access.Viewer) (int, error) {
	var count int
	if err := queryInbox(db.WithContext(ctx), viewer.ID).Select("coalesce(sum(unread_count), 0)").Row().Scan(&count); err != nil {
		return 0, fmt.Errorf("count unread messages: %w", err)
	}
	return count, nil
}

// reduceUnreadCount stores the number of received messages after sequence, if that is lower.
func reduceUnreadCount(tx *gorm.DB, member models.ConversationMember, sequence int) (isReduced bool, err error) {
	var unreadCount int64
	err = tx.Model(&models.Message{}).
		Where("conversation_id = ? AND sequence > ? AND sender_id IS DISTINCT FROM ?", member.ConversationID, sequence, member.UserID).
		Count(&unreadCount).Error
	if err != nil || int(unreadCount) >= member.UnreadCount {
		return false, err
	}
	member.UnreadCount = int(unreadCount)
	if unreadCount == 0 {
		member.MailPendingSince = nil
	}
	return true, tx.Select("UnreadCount", "MailPendingSince").Updates(&member).Error
}
