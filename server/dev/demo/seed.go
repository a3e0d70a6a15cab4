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

// Seed inserts the demo content, dated relative to now, unless db already has a user.
// It checks bucket separately, because a database can outlive a media directory.
func Seed(ctx context.Context, db *gorm.DB, bucket *blob.Bucket, now time.Time) error {
	db = db.WithContext(ctx)
	var hasUsers bool
	if err := db.Raw("SELECT EXISTS (SELECT FROM users)").Scan(&hasUsers).Error; err != nil {
		return fmt.Errorf("find users: %w", err)
	}
	hasFiles, err := bucket.Exists(ctx, completionMarkerKey)
	if err != nil || (hasUsers && hasFiles) {
		return err
	}

	data, err := buildDataset(ctx, now)
	if err != nil {
		return err
	}
	if err := data.media.storeFiles(ctx, bucket); err != nil || hasUsers {
		return err
	}
	return db.Transaction(data.insertRows)
}

// insertRows leaves answer, attendee, review and map cell counts to the database's triggers.
func (d *dataset) insertRows(tx *gorm.DB) error {
	tablesInForeignKeyOrder := []any{
		d.users.rows, d.media.listRows(d.now),
		d.posts.rows, d.answers.rows, d.events.rows, d.attendances,
		d.places.rows, d.reviews, d.favourites, d.trips, d.tripMutations,
		d.listings.rows, d.conversations, d.messages, d.conversationMembers,
		d.reports, d.moderationActions, d.notifications,
	}
	for _, rows := range tablesInForeignKeyOrder {
		if err := tx.Omit(clause.Associations).CreateInBatches(rows, insertBatchSize).Error; err != nil {
			return fmt.Errorf("insert demo rows of type %T: %w", rows, err)
		}
	}
	return d.attachAvatars(tx)
}
