package media

import (
	"context"
	"fmt"
	"time"

	"gocloud.dev/blob"
	"gocloud.dev/gcerrors"
	"gorm.io/gorm"

	"vanfolk/server/internal/models"
	"vanfolk/server/internal/photo"
)

const (
	cleanUpInterval    = 15 * time.Minute
	unattachedLifetime = 24 * time.Hour
)

// deleteUnusedPhotos removes the photos of deleted content and accounts, and uploads that no item
// used within unattachedLifetime. A photo that is reported as a copy stays while that report is open.
func (s *Service) deleteUnusedPhotos(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	var keys []string
	if err := db.Model(&models.Media{}).Scopes(filterUnused).Pluck("key", &keys).Error; err != nil {
		return fmt.Errorf("find unused photos: %w", err)
	}
	for _, key := range keys {
		// The row stays locked until the files are gone, and remains for the next run on a failure.
		err := db.Transaction(func(tx *gorm.DB) error {
			result := tx.Scopes(filterUnused).Delete(&models.Media{Key: key})
			if result.Error != nil || result.RowsAffected == 0 {
				return result.Error
			}
			return deleteFiles(ctx, s.MediaBucket, key)
		})
		if err != nil {
			return fmt.Errorf("delete unused photo: %w", err)
		}
	}
	return nil
}

func filterUnused(db *gorm.DB) *gorm.DB {
	return db.Where("NOT EXISTS (SELECT FROM media_attachments WHERE media_key = media.key)").
		Where("NOT EXISTS (SELECT FROM reports WHERE status = 'open' AND photo_match ->> 'photoKey' = media.key)").
		Where("owner_id IS NULL OR detached_at IS NOT NULL OR created_at <= ?", db.NowFunc().Add(-unattachedLifetime))
}

func deleteFiles(ctx context.Context, bucket *blob.Bucket, key string) error {
	for _, size := range photo.Sizes {
		if err := bucket.Delete(ctx, photo.GetBlobKey(key, size)); err != nil && gcerrors.Code(err) != gcerrors.NotFound {
			return err
		}
	}
	return nil
}
