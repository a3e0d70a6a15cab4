package moderation

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/visibility"
)

var tablesByTargetType = map[api.TargetType]visibility.Table{
	api.TargetTypePost:    visibility.BuildPosts,
	api.TargetTypeAnswer:  visibility.Answers,
	api.TargetTypeEvent:   visibility.Events,
	api.TargetTypePlace:   visibility.Places,
	api.TargetTypeReview:  visibility.Reviews,
	api.TargetTypeListing: visibility.Listings,
	api.TargetTypeUser:    {Name: "users", OwnerColumn: "users.id", PublicCondition: "users.display_name <> ''"},
}

type columnValues = map[string]any

// lockedTarget is an item whose row is locked until the end of the transaction.
// Reports and actions take this lock, so those on one item apply one after another.
type lockedTarget struct {
	models.ModerationTarget
	openReports []models.Report
}

// lockTarget fails with gorm.ErrRecordNotFound if the viewer cannot see the item.
func lockTarget(tx *gorm.DB, viewer access.Viewer, targetType api.TargetType, id uuid.UUID) (lockedTarget, error) {
	var target lockedTarget
	var row struct{ ID uuid.UUID }
	table := tablesByTargetType[targetType]
	if err := tx.Table(table.Name).Select("id").Scopes(visibility.LockByID(table, viewer, id)).Take(&row).Error; err != nil {
		return target, fmt.Errorf("lock %s %s: %w", targetType, id, err)
	}
	key := columnValues{"target_type": targetType, "target_id": id}
	if err := tx.Where(key).Take(&target.ModerationTarget).Error; err != nil {
		return target, fmt.Errorf("find %s %s: %w", targetType, id, err)
	}
	if err := tx.Where(key).Find(&target.openReports, "status = 'open'").Error; err != nil {
		return target, fmt.Errorf("find reports on %s %s: %w", targetType, id, err)
	}
	return target, nil
}

// listDirectReports omits the open reports that were filed on a member's deleted items.
func (t lockedTarget) listDirectReports() []models.Report {
	return lo.Filter(t.openReports, func(report models.Report, _ int) bool { return report.DeletedItem == nil })
}

func (t lockedTarget) isHiddenByModerator() bool {
	return t.IsHidden() && t.HiddenReason != nil
}

func (t lockedTarget) isPending() bool {
	return t.Status == string(api.SubmissionStatusPending)
}

func (t lockedTarget) isSuspended() bool {
	return t.Status == string(api.UserStatusSuspended)
}
