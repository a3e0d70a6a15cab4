package moderation

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/ratelimit"
	"vanfolk/server/internal/services"
	"vanfolk/server/internal/visibility"
)

const (
	autoHideReporterCount = 3
	attachedMessageCount  = 20
)

var reportsTable = visibility.Table{Name: "reports", OwnerColumn: "reports.reporter_id"}

// CreateReport files a report on an item that the viewer can see.
// Open reports of autoHideReporterCount members hide the item.
func (s *Service) CreateReport(ctx context.Context, viewer access.Viewer, input api.ReportInput) (api.Report, error) {
	if err := s.Limiter.CountRequest(ctx, ratelimit.Reports, viewer.ID.String()); err != nil {
		return api.Report{}, err
	}
	var action models.ModerationAction
	var change transition
	db, id := s.DB.WithContext(ctx), models.ResolveID(input.ID)
	err := services.CreateOnce(db, reportsTable, viewer, id, func(tx *gorm.DB) error {
		target, err := lockTarget(tx, viewer, input.TargetType, input.TargetID)
		if err != nil {
			return err
		}
		if id, err = saveReport(tx, viewer, target, id, input); err != nil || !reachesAutoHideThreshold(target, viewer) {
			return err
		}
		action, change = newAction(api.RecordedActionKindHide, target, nil), getAutomaticHideTransition(tx.NowFunc())
		return applyTransition(tx, target, change, action)
	})
	if err != nil {
		return api.Report{}, fmt.Errorf("report %s %s: %w", input.TargetType, input.TargetID, err)
	}
	s.signalOwner(ctx, action, change)

	var report models.Report
	err = db.Take(&report, "id = ?", id).Error
	return report.ToAPI(), err
}

// saveReport returns the id of the saved row. A member has one open report on an item,
// and a further report amends it.
func saveReport(tx *gorm.DB, viewer access.Viewer, target lockedTarget, newID uuid.UUID, input api.ReportInput) (uuid.UUID, error) {
	if lo.FromPtr(target.OwnerID) == viewer.ID {
		return uuid.Nil, problem.NewFieldError("targetId", api.FieldErrorCodeInvalid, "targetId belongs to the caller")
	}
	report, isAmendment := lo.Find(target.listDirectReports(), func(report models.Report) bool {
		return lo.FromPtr(report.ReporterID) == viewer.ID
	})
	if !isAmendment {
		report = models.NewReport(target.TargetType, target.TargetID, "")
		report.ID, report.ReporterID = newID, &viewer.ID
	}
	report.Reason = api.ReportReason(input.Reason)
	report.Note = cmp.Or(lo.EmptyableToPtr(lo.FromPtr(input.Note)), report.Note)
	if input.ConversationID != nil {
		messages, err := findLatestMessages(tx, viewer, target, *input.ConversationID)
		if err != nil {
			return uuid.Nil, err
		}
		report.Messages = &messages
	}
	if isAmendment {
		return report.ID, tx.Save(&report).Error
	}
	return report.ID, tx.Create(&report).Error
}

// findLatestMessages requires a conversation between the viewer and the target's owner.
func findLatestMessages(tx *gorm.DB, viewer access.Viewer, target lockedTarget, conversationID uuid.UUID) ([]api.ReportedMessage, error) {
	err := tx.Take(&models.ConversationMember{},
		"conversation_id = ? AND user_id = ? AND other_user_id = ?", conversationID, viewer.ID, target.OwnerID).Error
	if err != nil {
		return nil, fmt.Errorf("find conversation %s: %w", conversationID, err)
	}
	latest := tx.Table("messages").Where("conversation_id = ?", conversationID).Order("sequence DESC").Limit(attachedMessageCount)
	var messages []api.ReportedMessage
	err = tx.Table("(?) AS latest", latest).Select("sender_id = ? AS is_from_reporter, body, created_at", viewer.ID).
		Order("sequence").Find(&messages).Error
	return messages, err
}

// reachesAutoHideThreshold counts neither the server's reports nor those of deleted accounts.
func reachesAutoHideThreshold(target lockedTarget, reporter access.Viewer) bool {
	otherReporterCount := lo.CountBy(target.listDirectReports(), func(report models.Report) bool {
		return report.ReporterID != nil && *report.ReporterID != reporter.ID
	})
	return !target.IsHidden() && otherReporterCount+1 >= autoHideReporterCount
}
