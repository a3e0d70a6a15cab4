package moderation

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/services/notifications"
)

var actionsWithReason = []api.ModerationActionKind{
	api.ModerationActionKindReject, api.ModerationActionKindHide, api.ModerationActionKindSuspend,
}

// targetTypesByAction omits the actions that apply to every target type.
var targetTypesByAction = map[api.ModerationActionKind][]api.TargetType{
	api.ModerationActionKindApprove:   {api.TargetTypeEvent, api.TargetTypePlace},
	api.ModerationActionKindReject:    {api.TargetTypeEvent, api.TargetTypePlace},
	api.ModerationActionKindSuspend:   {api.TargetTypeUser},
	api.ModerationActionKindUnsuspend: {api.TargetTypeUser},
}

// CreateAction applies and records a moderator's action, and notifies the target's owner.
func (s *Service) CreateAction(ctx context.Context, viewer access.Viewer, input api.ModerationActionInput) (api.ModerationAction, error) {
	if err := validateAction(viewer, input); err != nil {
		return api.ModerationAction{}, err
	}
	var action models.ModerationAction
	var change transition
	db := s.DB.WithContext(ctx)
	err := db.Transaction(func(tx *gorm.DB) error {
		target, err := lockTarget(tx, viewer, input.TargetType, input.TargetID)
		if err != nil {
			return err
		}
		change = getTransition(input.Action, target, input.Reason, tx.NowFunc())
		if !change.isAllowed || isResolvedReport(target, input.ReportID) {
			return problem.New(api.ProblemCodeAlreadyModerated, "The %s is not in the state that %s expects", input.TargetType, input.Action)
		}
		if input.Revision != nil && *input.Revision != target.Revision {
			return problem.New(api.ProblemCodeVersionConflict, "The %s has changed since the given revision", input.TargetType)
		}
		action = newAction(api.RecordedActionKind(input.Action), target, &viewer.ID)
		action.Reason = lo.EmptyableToPtr(lo.FromPtr(input.Reason))
		return applyTransition(tx, target, change, action)
	})
	if err != nil {
		return api.ModerationAction{}, fmt.Errorf("%s %s %s: %w", input.Action, input.TargetType, input.TargetID, err)
	}
	s.signalOwner(ctx, action, change)
	return findLogEntry(db, action.ID)
}

func validateAction(viewer access.Viewer, input api.ModerationActionInput) error {
	targetTypes, isRestricted := targetTypesByAction[input.Action]
	switch {
	case isRestricted && !slices.Contains(targetTypes, input.TargetType):
		return problem.NewFieldError("targetType", api.FieldErrorCodeInvalid, "%s expects a targetType in %v", input.Action, targetTypes)
	case slices.Contains(actionsWithReason, input.Action) && lo.FromPtr(input.Reason) == "":
		return problem.NewFieldError("reason", api.FieldErrorCodeRequired, "%s requires a reason", input.Action)
	case input.Action == api.ModerationActionKindSuspend && input.TargetID == viewer.ID:
		return problem.NewFieldError("targetId", api.FieldErrorCodeInvalid, "targetId is the caller's own id")
	default:
		return nil
	}
}

func isResolvedReport(target lockedTarget, reportID *uuid.UUID) bool {
	return reportID != nil && lo.NoneBy(target.openReports, func(report models.Report) bool { return report.ID == *reportID })
}

func applyTransition(tx *gorm.DB, target lockedTarget, change transition, action models.ModerationAction) error {
	if change.columns != nil {
		table := tablesByTargetType[target.TargetType]
		if err := tx.Table(table.Name).Where("id = ?", target.TargetID).Updates(change.columns).Error; err != nil {
			return err
		}
	}
	if change.resolvesReports && len(target.openReports) > 0 {
		resolved := columnValues{"status": api.ReportStatusResolved, "deleted_item": nil}
		if err := tx.Model(&target.openReports).Updates(resolved).Error; err != nil {
			return err
		}
	}
	if err := tx.Create(&action).Error; err != nil || change.notification == "" || target.OwnerID == nil {
		return err
	}
	return notifications.StoreNotification(tx, models.Notification{
		UserID:      *target.OwnerID,
		Kind:        change.notification,
		TargetType:  target.TargetType,
		TargetID:    target.TargetID,
		ParentID:    target.ParentID,
		Title:       target.Title,
		Reason:      action.Reason,
		IsAutomatic: action.IsAutomatic,
	})
}

// signalOwner announces the notification that applyTransition stored, if any. Call it after the commit.
func (s *Service) signalOwner(ctx context.Context, action models.ModerationAction, change transition) {
	if change.notification != "" && action.OwnerID != nil {
		notifications.PublishSignal(ctx, s.Hub, *action.OwnerID, change.notification)
	}
}
