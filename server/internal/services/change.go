package services

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"vanfolk/server/internal/access"
	"vanfolk/server/internal/visibility"
)

// ChangeRow runs change in a transaction that holds the lock on a row that the viewer can see
// and that checkAccess accepts.
func ChangeRow[Row any](
	db *gorm.DB, table visibility.Table, viewer access.Viewer, id uuid.UUID,
	checkAccess func(*Row) error, change func(*gorm.DB, *Row) error,
) error {
	err := db.Transaction(func(tx *gorm.DB) error {
		var row Row
		if err := tx.Scopes(visibility.LockByID(table, viewer, id)).Take(&row).Error; err != nil {
			return err
		}
		if err := checkAccess(&row); err != nil {
			return err
		}
		return change(tx, &row)
	})
	if err != nil {
		return fmt.Errorf("change %s row %s: %w", table.Name, id, err)
	}
	return nil
}
