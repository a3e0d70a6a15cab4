package messages

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/problem"
)

// checkNotBlocked refuses contact if either member blocked the other.
func checkNotBlocked(tx *gorm.DB, firstID, secondID uuid.UUID) error {
	var blockCount int64
	err := tx.Model(&models.Block{}).
		Where("(blocker_id, blocked_id) IN ((?, ?), (?, ?))", firstID, secondID, secondID, firstID).Count(&blockCount).Error
	if blockCount > 0 {
		return problem.New(api.ProblemCodeMemberBlocked, "A block prevents messages between these members")
	}
	return err
}
