package services

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"vanfolk/server/internal/access"
	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/visibility"
)

// CreateOnce runs create in a transaction, unless the viewer already owns the row with id.
// One member's creates run one at a time, so create can enforce a limit by counting rows.
func CreateOnce(db *gorm.DB, table visibility.Table, viewer access.Viewer, id uuid.UUID, create func(tx *gorm.DB) error) error {
	return db.Transaction(func(tx *gorm.DB) error {
		if err := LockUser(tx, viewer.ID); err != nil {
			return err
		}
		var ownerIDs []uuid.NullUUID
		if err := tx.Table(table.Name).Where("id = ?", id).Pluck(table.OwnerColumn, &ownerIDs).Error; err != nil {
			return fmt.Errorf("find %s row %s: %w", table.Name, id, err)
		}
		if len(ownerIDs) == 0 {
			return create(tx)
		}
		if ownerIDs[0].UUID != viewer.ID {
			return problem.NewIDConflict()
		}
		return nil
	})
}
