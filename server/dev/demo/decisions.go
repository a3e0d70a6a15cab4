package demo

import (
	"time"

	"github.com/samber/lo"

	"vanfolk/server/api"
	"vanfolk/server/internal/models"
)

const (
	moderatorHandle = "marta"
	// moderationDelay is the time from an item's creation to the decision about it.
	moderationDelay = 2 * time.Hour
)

var actionsByNotificationKind = map[api.NotificationKind]api.RecordedActionKind{
	api.NotificationKindApproved:  api.RecordedActionKindApprove,
	api.NotificationKindRejected:  api.RecordedActionKindReject,
	api.NotificationKindHidden:    api.RecordedActionKindHide,
	api.NotificationKindSuspended: api.RecordedActionKindSuspend,
}

// addDecision adds the owner's notification and the matching entry of the moderation log.
func (d *dataset) addDecision(notification models.Notification) {
	d.addNotification(notification)
	d.moderationActions = append(d.moderationActions, models.ModerationAction{
		ID:          deriveID("moderation action", notification.TargetID),
		Action:      actionsByNotificationKind[notification.Kind],
		TargetType:  notification.TargetType,
		TargetID:    notification.TargetID,
		ParentID:    notification.ParentID,
		Title:       notification.Title,
		OwnerID:     &notification.UserID,
		ModeratorID: lo.Ternary(notification.IsAutomatic, nil, new(deriveID("user", moderatorHandle))),
		Reason:      notification.Reason,
		IsAutomatic: notification.IsAutomatic,
		CreatedAt:   notification.CreatedAt,
	})
}

func (d *dataset) recordAnswerHiding(post models.BuildPost, answer models.Answer) {
	d.addDecision(models.Notification{
		UserID: answer.AuthorID, Kind: api.NotificationKindHidden, IsAutomatic: true, CreatedAt: *answer.HiddenAt,
		TargetType: api.TargetTypeAnswer, TargetID: answer.ID, ParentID: &post.ID, Title: post.Title,
	})
}

func (d *dataset) recordPostHiding(post models.BuildPost) {
	d.addDecision(models.Notification{
		UserID: post.AuthorID, Kind: api.NotificationKindHidden, Reason: post.HiddenReason, CreatedAt: *post.HiddenAt,
		TargetType: api.TargetTypePost, TargetID: post.ID, Title: post.Title,
	})
}

func (d *dataset) recordSuspension(user models.User) {
	d.addDecision(models.Notification{
		UserID: user.ID, Kind: api.NotificationKindSuspended, Reason: user.SuspensionReason, CreatedAt: d.now.Add(-day),
		TargetType: api.TargetTypeUser, TargetID: user.ID, Title: user.DisplayName,
	})
}

func (d *dataset) recordEventDecision(event models.Event) {
	if event.Status == api.SubmissionStatusPending {
		return
	}
	kind := lo.Ternary(event.Status == api.SubmissionStatusRejected, api.NotificationKindRejected, api.NotificationKindApproved)
	d.addDecision(models.Notification{
		UserID: *event.SubmitterID, Kind: kind, Reason: event.RejectReason, CreatedAt: event.CreatedAt.Add(moderationDelay),
		TargetType: api.TargetTypeEvent, TargetID: event.ID, Title: event.Name,
	})
}
