package demo

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"vanfolk/server/api"
	"vanfolk/server/internal/models"
)

const (
	// moderationDelay is the time from an item's creation to a moderator's decision.
	moderationDelay = 2 * time.Hour
	maxUnreadAge    = 6 * time.Hour
)

func (d *dataset) addNotification(notification models.Notification) {
	notification.ID = deriveID("notification", len(d.notifications))
	notification.IsRead = d.now.Sub(notification.CreatedAt) > maxUnreadAge
	d.notifications = append(d.notifications, notification)
}

func (d *dataset) notifyAnswer(post models.BuildPost, answer models.Answer) {
	if answer.AuthorID == post.AuthorID {
		return
	}
	notifyUser := func(userID, actorID uuid.UUID, kind api.NotificationKind, createdAt time.Time) {
		d.addNotification(models.Notification{
			UserID: userID, ActorID: &actorID, Kind: kind, CreatedAt: createdAt,
			TargetType: api.TargetTypeAnswer, TargetID: answer.ID, ParentID: &post.ID, Title: post.Title,
		})
	}
	notifyUser(post.AuthorID, answer.AuthorID, api.NotificationKindAnswerCreated, answer.CreatedAt)
	if answer.IsAccepted {
		notifyUser(answer.AuthorID, post.AuthorID, api.NotificationKindAnswerAccepted, answer.CreatedAt.Add(answerInterval))
	}
}

func (d *dataset) notifyHiding(post models.BuildPost) {
	d.addNotification(models.Notification{
		UserID: post.AuthorID, Kind: api.NotificationKindHidden, Reason: post.HiddenReason, CreatedAt: *post.HiddenAt,
		TargetType: api.TargetTypePost, TargetID: post.ID, Title: post.Title,
	})
}

func (d *dataset) notifySuspension(user models.User) {
	d.addNotification(models.Notification{
		UserID: user.ID, Kind: api.NotificationKindSuspended, Reason: user.SuspensionReason, CreatedAt: d.now.Add(-day),
		TargetType: api.TargetTypeUser, TargetID: user.ID, Title: user.DisplayName,
	})
}

func (d *dataset) notifyEventDecision(event models.Event) {
	if event.Status == api.SubmissionStatusPending {
		return
	}
	kind := lo.Ternary(event.Status == api.SubmissionStatusRejected, api.NotificationKindRejected, api.NotificationKindApproved)
	d.addNotification(models.Notification{
		UserID: *event.SubmitterID, Kind: kind, Reason: event.RejectReason, CreatedAt: event.CreatedAt.Add(moderationDelay),
		TargetType: api.TargetTypeEvent, TargetID: event.ID, Title: event.Name,
	})
}
