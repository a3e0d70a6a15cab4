package messages

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/pagination"
	"vanfolk/server/internal/visibility"
)

var conversationOrder = pagination.Order[models.ConversationMember]{
	Columns:      []string{"conversation_members.last_message_at", "conversation_members.conversation_id"},
	IsDescending: true,
	GetKey:       func(row *models.ConversationMember) []any { return []any{&row.LastMessageAt, &row.ConversationID} },
}

// ListConversations returns the viewer's conversations, latest message first.
func (s *Service) ListConversations(ctx context.Context, viewer access.Viewer, page pagination.Request) (api.ConversationPage, error) {
	items, nextCursor, err := pagination.FindPage(s.queryConversations(ctx, viewer), conversationOrder, page, models.ConversationMember.ToAPI)
	return api.ConversationPage{Items: items, NextCursor: nextCursor}, err
}

// GetConversation returns one of the viewer's conversations.
func (s *Service) GetConversation(ctx context.Context, viewer access.Viewer, id uuid.UUID) (api.Conversation, error) {
	var member models.ConversationMember
	if err := s.queryConversations(ctx, viewer).Take(&member, "conversation_members.conversation_id = ?", id).Error; err != nil {
		return api.Conversation{}, fmt.Errorf("find conversation %s: %w", id, err)
	}
	return member.ToAPI(), nil
}

func (s *Service) queryConversations(ctx context.Context, viewer access.Viewer) *gorm.DB {
	return queryInbox(s.DB.WithContext(ctx), viewer.ID).
		Joins("Conversation").Joins("OtherUser").Joins("LastMessage").
		Preload("Conversation.Listing", visibility.FilterRows(visibility.Listings, viewer))
}

// queryInbox selects the member rows that userID may read. It excludes an empty conversation that
// only the other member opened, and conversations with a member whom userID blocked.
func queryInbox(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Model(&models.ConversationMember{}).
		Where("conversation_members.user_id = ? AND conversation_members.last_message_at IS NOT NULL", userID).
		Where("NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ? AND blocked_id = conversation_members.other_user_id)", userID)
}
