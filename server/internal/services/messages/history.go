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
	"vanfolk/server/internal/problem"
)

// ListMessages returns a conversation's messages, newest first, or oldest first with params.After.
func (s *Service) ListMessages(ctx context.Context, viewer access.Viewer, id uuid.UUID, params api.ListMessagesParams) (api.MessagePage, error) {
	db := s.DB.WithContext(ctx)
	selectSequence := func(messageID *uuid.UUID) *gorm.DB {
		return db.Model(&models.Message{}).Select("sequence").Where("id = ? AND conversation_id = ?", messageID, id)
	}
	var bounds struct{ AfterSequence, BeforeSequence *int }
	err := queryInbox(db, viewer.ID).Where("conversation_id = ?", id).
		Select("(?) AS after_sequence, (?) AS before_sequence", selectSequence(params.After), selectSequence(params.Before)).
		Take(&bounds).Error
	switch {
	case err != nil:
		return api.MessagePage{}, fmt.Errorf("find conversation %s: %w", id, err)
	case params.After != nil && bounds.AfterSequence == nil:
		return api.MessagePage{}, problem.NewFieldError("after", api.FieldErrorCodeInvalid, "after is not a message of this conversation")
	case params.Before != nil && bounds.BeforeSequence == nil:
		return api.MessagePage{}, problem.NewFieldError("before", api.FieldErrorCodeInvalid, "before is not a message of this conversation")
	}

	query := db.Where("conversation_id = ?", id)
	if bounds.AfterSequence != nil {
		query = query.Where("sequence > ?", *bounds.AfterSequence)
	}
	if bounds.BeforeSequence != nil {
		query = query.Where("sequence < ?", *bounds.BeforeSequence)
	}
	order := pagination.Order[models.Message]{
		Columns:      []string{"sequence"},
		IsDescending: params.After == nil,
		GetKey:       func(row *models.Message) []any { return []any{&row.Sequence} },
	}
	page := pagination.Request{Cursor: params.Cursor, Limit: params.Limit}
	items, nextCursor, err := pagination.FindPage(query, order, page, models.Message.ToAPI)
	return api.MessagePage{Items: items, NextCursor: nextCursor}, err
}
