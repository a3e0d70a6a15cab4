// Package demo fills a development database with a fictional community.
// The content is in data/, and dev/illustrations in the repository root renders images/.
package demo

import (
	"context"
	"fmt"
	"time"

	"gocloud.dev/blob"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"vanfolk/server/internal/models"
)

const insertBatchSize = 1000

// TestLogin is a seeded account that the dev server signs in without a code.
type TestLogin struct {
	Name  string
	Email string
}

// TestLogins lists one account for each role and account state.
var TestLogins = []TestLogin{
	{Name: "member", Email: "lena@example.com"},
	{Name: "second-member", Email: "jonas@example.com"},
	{Name: "new-member", Email: "noah@example.com"},
	{Name: "suspended-member", Email: "rick@example.com"},
	{Name: "moderator", Email: "marta@example.com"},
}

// Seed stores the demo content, dated relative to now. It does nothing if db has a user.
func Seed(ctx context.Context, db *gorm.DB, bucket *blob.Bucket, now time.Time) error {
	db = db.WithContext(ctx)
	var userCount int64
	if err := db.Model(&models.User{}).Count(&userCount).Error; err != nil {
		return fmt.Errorf("count users: %w", err)
	}
	if userCount > 0 {
		return nil
	}

	data, err := buildDataset(ctx, now)
	if err != nil {
		return err
	}
	mediaRows, err := data.media.storeFiles(ctx, bucket, data.now)
	if err != nil {
		return err
	}
	// The database's triggers derive every count from the inserted rows.
	return db.Transaction(func(tx *gorm.DB) error {
		for _, rows := range append([]any{data.users.rows, mediaRows}, data.listContentRows()...) {
			if err := tx.Omit(clause.Associations).CreateInBatches(rows, insertBatchSize).Error; err != nil {
				return fmt.Errorf("insert demo rows of type %T: %w", rows, err)
			}
		}
		return data.attachAvatars(tx)
	})
}
