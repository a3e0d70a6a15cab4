package models

import (
	"time"

	"github.com/google/uuid"

	"vanfolk/server/api"
)

// Report asks moderators to review an item.
type Report struct {
	ID uuid.UUID
	// ReporterID is nil if the server filed the report or the reporter deleted the account.
	ReporterID *uuid.UUID
	TargetType api.TargetType
	TargetID   uuid.UUID
	Reason     api.ReportReason
	Note       *string
	Status     api.ReportStatus
	// Messages is a copy, so that moderators need no access to conversations.
	Messages   *[]api.ReportedMessage `gorm:"serializer:json"`
	PhotoMatch *api.PhotoMatch        `gorm:"serializer:json"`
	// DeletedItem is set by a trigger, which also makes the item's author the target.
	DeletedItem *api.DeletedItem `gorm:"serializer:json"`
	CreatedAt   time.Time
}

// NewReport returns an open report without a reporter.
func NewReport(targetType api.TargetType, targetID uuid.UUID, reason api.ReportReason) Report {
	return Report{ID: NewID(), TargetType: targetType, TargetID: targetID, Reason: reason, Status: api.ReportStatusOpen}
}

// ToAPI returns the report as its reporter receives it.
func (report Report) ToAPI() api.Report {
	return api.Report{
		ID:         report.ID,
		ReporterID: report.ReporterID,
		TargetType: report.TargetType,
		TargetID:   report.TargetID,
		Reason:     report.Reason,
		Note:       report.Note,
		Status:     report.Status,
		Messages:   report.Messages,
		PhotoMatch: report.PhotoMatch,
		CreatedAt:  report.CreatedAt,
	}
}
