package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/pagination"
)

type logRow struct {
	models.ModerationAction
	Moderator    *models.UserSummary
	IsReversible bool
}

// A hiding or suspension is reversible while it is in force and is the target's latest one.
const logColumns = `moderation_actions.*, CASE
	WHEN action NOT IN ('hide', 'suspend') OR EXISTS (
		SELECT FROM moderation_actions later
		WHERE (later.target_id, later.target_type, later.action)
			= (moderation_actions.target_id, moderation_actions.target_type, moderation_actions.action)
			AND later.created_at > moderation_actions.created_at
	) THEN false
	ELSE (
		SELECT CASE action WHEN 'hide' THEN hidden_at IS NOT NULL ELSE status = 'suspended' END
		FROM moderation_targets
		WHERE (target_id, target_type) = (moderation_actions.target_id, moderation_actions.target_type)
	) IS TRUE
END AS is_reversible`

var logOrder = pagination.Order[logRow]{
	Columns:      []string{"moderation_actions.created_at", "moderation_actions.id"},
	IsDescending: true,
	GetKey:       func(row *logRow) []any { return []any{&row.CreatedAt, &row.ID} },
}

// ListActions returns one page of the log.
func (s *Service) ListActions(ctx context.Context, request pagination.Request) (api.ModerationActionPage, error) {
	items, nextCursor, err := pagination.FindPage(queryLog(s.DB.WithContext(ctx)), logOrder, request, convertLogRow)
	return api.ModerationActionPage{Items: items, NextCursor: nextCursor}, err
}

// RecordChange logs a moderator's edit or deletion. Call it after an edit and before a deletion.
// It does nothing for a viewer who is not a moderator.
func RecordChange(tx *gorm.DB, viewer access.Viewer, kind api.RecordedActionKind, targetType api.TargetType, id uuid.UUID) error {
	if !viewer.IsModerator() {
		return nil
	}
	target, err := lockTarget(tx, viewer, targetType, id)
	if err != nil {
		return err
	}
	return tx.Create(new(newAction(kind, target, &viewer.ID))).Error
}

// newAction returns an automatic action if moderatorID is nil.
func newAction(kind api.RecordedActionKind, target lockedTarget, moderatorID *uuid.UUID) models.ModerationAction {
	return models.ModerationAction{
		ID:          models.NewID(),
		Action:      kind,
		TargetType:  target.TargetType,
		TargetID:    target.TargetID,
		ParentID:    target.ParentID,
		Title:       target.Title,
		OwnerID:     target.OwnerID,
		ModeratorID: moderatorID,
		IsAutomatic: moderatorID == nil,
	}
}

func findLogEntry(db *gorm.DB, id uuid.UUID) (api.ModerationAction, error) {
	var row logRow
	if err := queryLog(db).Take(&row, "moderation_actions.id = ?", id).Error; err != nil {
		return api.ModerationAction{}, fmt.Errorf("find moderation action %s: %w", id, err)
	}
	return convertLogRow(row), nil
}

func queryLog(db *gorm.DB) *gorm.DB {
	return db.Table("moderation_actions").Select(logColumns).Joins("Moderator")
}

func convertLogRow(row logRow) api.ModerationAction {
	entry := api.ModerationAction{
		ID:           row.ID,
		Action:       row.Action,
		TargetType:   row.TargetType,
		TargetID:     row.TargetID,
		ParentID:     row.ParentID,
		Title:        row.Title,
		Reason:       row.Reason,
		IsAutomatic:  row.IsAutomatic,
		IsReversible: row.IsReversible,
		CreatedAt:    row.CreatedAt,
	}
	if row.Moderator != nil {
		entry.Moderator = new(row.Moderator.ToAPI())
	}
	return entry
}
