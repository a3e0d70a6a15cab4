package users

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/pagination"
	"vanfolk/server/internal/problem"
)

type blockRow struct {
	models.UserSummary
	CreatedAt time.Time
}

var blockOrder = pagination.Order[blockRow]{
	Columns:      []string{"blocks.created_at", "blocked_id"},
	IsDescending: true,
	GetKey:       func(row *blockRow) []any { return []any{&row.CreatedAt, &row.ID} },
}

// ListBlockedUsers returns one page of the members that the viewer blocked, latest first.
func (s *Service) ListBlockedUsers(ctx context.Context, viewer access.Viewer, request pagination.Request) (api.UserSummaryPage, error) {
	query := s.DB.WithContext(ctx).Select("id, display_name, public_avatar_key, blocks.created_at").
		Joins("JOIN blocks ON blocked_id = users.id").Where("blocker_id = ?", viewer.ID)
	items, nextCursor, err := pagination.FindPage(query, blockOrder, request, blockRow.ToAPI)
	return api.UserSummaryPage{Items: items, NextCursor: nextCursor}, err
}

// BlockUser blocks the member with userID. It is idempotent.
func (s *Service) BlockUser(ctx context.Context, viewer access.Viewer, userID uuid.UUID) error {
	if userID == viewer.ID {
		return problem.NewFieldError("userId", api.FieldErrorCodeInvalid, "userId is the caller's own id")
	}
	block := models.Block{BlockerID: viewer.ID, BlockedID: userID}
	if err := s.DB.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&block).Error; err != nil {
		return fmt.Errorf("block user %s: %w", userID, err)
	}
	return nil
}

// UnblockUser removes the viewer's block of the member with userID, if any.
func (s *Service) UnblockUser(ctx context.Context, viewer access.Viewer, userID uuid.UUID) error {
	if err := s.DB.WithContext(ctx).Delete(&models.Block{}, "blocker_id = ? AND blocked_id = ?", viewer.ID, userID).Error; err != nil {
		return fmt.Errorf("unblock user %s: %w", userID, err)
	}
	return nil
}
