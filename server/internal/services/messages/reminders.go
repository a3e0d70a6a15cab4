package messages

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/mail"
	"vanfolk/server/internal/models"
)

const (
	reminderDelay     = 15 * time.Minute
	reminderInterval  = time.Minute
	reminderBatchSize = 5000
)

type reminder struct {
	ConversationID uuid.UUID `json:"conversationId"`
	UserID         uuid.UUID `json:"userId"`
}

// enqueueDueReminders enqueues one mail for each conversation that has been unread for reminderDelay,
// and no other until it is read. PostgreSQL records what is due, so a send does not depend on Redis.
func (s *Service) enqueueDueReminders(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	var members []models.ConversationMember
	err := db.Order("mail_pending_since").Limit(reminderBatchSize).
		Find(&members, "mail_pending_since <= ?", db.NowFunc().Add(-reminderDelay)).Error
	if err != nil {
		return fmt.Errorf("find due reminders: %w", err)
	}
	for _, member := range members {
		// The retained task id prevents a second mail if the process stops before the update.
		taskID := fmt.Sprintf("reminder:%s:%s:%d", member.ConversationID, member.UserID, member.MailPendingSince.UnixMicro())
		err := s.reminderJob.Enqueue(ctx, reminder{member.ConversationID, member.UserID}, asynq.TaskID(taskID), asynq.Retention(time.Hour))
		if err != nil {
			return err
		}
		err = db.Model(&member).Where("mail_pending_since = ?", *member.MailPendingSince).Update("mail_pending_since", nil).Error
		if err != nil {
			return fmt.Errorf("clear reminder of conversation %s: %w", member.ConversationID, err)
		}
	}
	return nil
}

func (s *Service) sendReminder(ctx context.Context, payload reminder) error {
	db := s.DB.WithContext(ctx)
	var member models.ConversationMember
	var recipient models.User
	err := queryInbox(db, payload.UserID).Joins("Conversation").Joins("OtherUser").
		Where(`unread_count > 0 AND "OtherUser".status = ?`, api.UserStatusActive).
		Take(&member, "conversation_id = ?", payload.ConversationID).Error
	if err == nil {
		err = db.Take(&recipient, "id = ? AND is_message_mail_enabled AND email IS NOT NULL", payload.UserID).Error
	}
	if err == nil {
		err = s.MailSender.Send(ctx, s.buildMail(recipient, member))
	}
	if errors.Is(err, gorm.ErrRecordNotFound) || errors.Is(err, mail.ErrRecipientRefused) {
		return nil
	}
	return err
}

// buildMail leaves out the message text, so that the mail cannot relay a fraudulent link.
func (s *Service) buildMail(recipient models.User, member models.ConversationMember) mail.Message {
	texts := textsByLanguage[recipient.Language]
	subject := fmt.Sprintf(texts.subjectFormat, member.OtherUser.DisplayName)
	summary := texts.directSummary
	if title := member.Conversation.ListingTitle; title != nil {
		summary = fmt.Sprintf(texts.listingSummaryFormat, *title)
	}
	return mail.Message{
		To:         *recipient.Email,
		Language:   string(recipient.Language),
		Subject:    subject,
		Heading:    subject,
		Paragraphs: []string{summary},
		Action: &mail.Link{
			Label: texts.openLabel,
			URL:   fmt.Sprintf("%s%s/%s?lang=%s", s.Config.PublicURL, OpenPagePath, member.ConversationID, recipient.Language),
		},
		Footer: texts.footer,
		Unsubscribe: &mail.Link{
			Label: texts.unsubscribeLabel,
			URL:   fmt.Sprintf("%s%s?lang=%s&token=%s", s.Config.PublicURL, UnsubscribePath, recipient.Language, s.signUserID(recipient.ID.String())),
		},
	}
}
