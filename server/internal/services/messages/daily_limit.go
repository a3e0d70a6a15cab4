package messages

import (
	"time"

	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/problem"
)

const (
	dailyLimitPeriod       = 24 * time.Hour
	dailyConversationLimit = 30
	newAccountDailyLimit   = 10
)

// checkDailyLimit refuses one more conversation. tx must hold the lock on the viewer's user row.
func checkDailyLimit(tx *gorm.DB, viewer access.Viewer) error {
	now := tx.NowFunc()
	var creationTimes []time.Time
	err := tx.Model(&models.Conversation{}).Where("buyer_id = ? AND created_at > ?", viewer.ID, now.Add(-dailyLimitPeriod)).
		Order("created_at").Pluck("created_at", &creationTimes).Error
	switch {
	case err != nil:
		return err
	case len(creationTimes) >= dailyConversationLimit:
		return newDailyLimitError(dailyConversationLimit, creationTimes[0].Add(dailyLimitPeriod).Sub(now))
	case len(creationTimes) >= newAccountDailyLimit && now.Before(viewer.GetNewAccountEnd()):
		return newDailyLimitError(newAccountDailyLimit, viewer.GetNewAccountEnd().Sub(now))
	default:
		return nil
	}
}

func newDailyLimitError(limit int, retryAfter time.Duration) error {
	return problem.New(api.ProblemCodeConversationLimit, "The limit is %d new conversations in 24 hours", limit).WithRetryAfter(retryAfter)
}
