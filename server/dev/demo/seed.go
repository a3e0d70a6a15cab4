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

// Seed inserts the demo content, dated relative to now, unless db already has a user.
// It always stores the photos that bucket lacks, because a database can outlive a media directory.
func Seed(ctx context.Context, db *gorm.DB, bucket *blob.Bucket, now time.Time) error {
	data, err := buildDataset(ctx, now)
	if err != nil {
		return err
	}
	if err := data.media.storeMissingFiles(ctx, bucket); err != nil {
		return err
	}
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var userCount int64
		if err := tx.Model(&models.User{}).Count(&userCount).Error; err != nil {
			return fmt.Errorf("count users: %w", err)
		}
		if userCount > 0 {
			return nil
		}
		return data.insertRows(tx)
	})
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
