package demo

import (
	"time"

	"github.com/google/uuid"

	"vanfolk/server/api"
	"vanfolk/server/internal/models"
)

const maxUnreadAge = 6 * time.Hour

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
