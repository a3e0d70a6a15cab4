package builds

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/services/notifications"
	"vanfolk/server/internal/visibility"
)

// AcceptAnswer makes answerID the one accepted answer of a post of the viewer.
func (s *Service) AcceptAnswer(ctx context.Context, viewer access.Viewer, postID, answerID uuid.UUID) (api.Build, error) {
	var notifiedUserID *uuid.UUID
	err := s.changeOwnPost(ctx, viewer, postID, func(tx *gorm.DB, post *models.BuildPost) error {
		var answer models.Answer
		err := tx.Where(visibility.Answers.PublicCondition).Take(&answer, "id = ? AND post_id = ?", answerID, postID).Error
		if err != nil || answer.IsAccepted {
			return err
		}
		if err := clearAcceptedAnswer(tx, post); err != nil {
			return err
		}
		if err := tx.Model(&answer).Update("is_accepted", true).Error; err != nil || answer.AuthorID == viewer.ID {
			return err
		}
		notifiedUserID = &answer.AuthorID
		return notifications.StoreNotification(tx, models.Notification{
			UserID:     answer.AuthorID,
			Kind:       api.NotificationKindAnswerAccepted,
			TargetType: api.TargetTypeAnswer,
			TargetID:   answer.ID,
			ParentID:   &post.ID,
			Title:      post.Title,
			ActorID:    &viewer.ID,
		})
	})
	if err != nil {
		return api.Build{}, err
	}
	if notifiedUserID != nil {
		notifications.PublishSignal(ctx, s.Hub, *notifiedUserID, api.NotificationKindAnswerAccepted)
	}
	return s.GetBuild(ctx, viewer, postID)
}

// ClearAcceptedAnswer leaves a post of the viewer without an accepted answer.
func (s *Service) ClearAcceptedAnswer(ctx context.Context, viewer access.Viewer, postID uuid.UUID) (api.Build, error) {
	if err := s.changeOwnPost(ctx, viewer, postID, clearAcceptedAnswer); err != nil {
		return api.Build{}, err
	}
	return s.GetBuild(ctx, viewer, postID)
}

func clearAcceptedAnswer(tx *gorm.DB, post *models.BuildPost) error {
	return tx.Model(&models.Answer{}).Where("post_id = ? AND is_accepted", post.ID).Update("is_accepted", false).Error
}
