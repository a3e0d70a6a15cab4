package screening

import (
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/models"
)

// photoMatchesSQL finds the oldest match of each photo among other members' builds and listings.
// The last condition skips a photo that was already reported on this listing, and one that was the
// original in a report on the matching listing.
const photoMatchesSQL = `
	WITH candidates AS MATERIALIZED (
		SELECT key, perceptual_hash, created_at FROM media
		WHERE owner_id <> @seller AND (
			perceptual_hash & 65535 = ANY (@band0) OR (perceptual_hash >> 16) & 65535 = ANY (@band1)
			OR (perceptual_hash >> 32) & 65535 = ANY (@band2) OR (perceptual_hash >> 48) & 65535 = ANY (@band3)
		)
	),
	matches AS MATERIALIZED (
		SELECT photo.key AS photo_key, candidates.key AS original_photo_key, candidates.created_at
		FROM media AS photo
		JOIN candidates ON bit_count((photo.perceptual_hash # candidates.perceptual_hash)::bit(64)) <= @maxDistance
		WHERE photo.key = ANY (@photoKeys)
	)
	SELECT DISTINCT ON (photo_key) photo_key, original_photo_key, target_type AS original_type, target_id AS original_id
	FROM matches JOIN media_attachments AS original ON media_key = original_photo_key
	WHERE target_type IN ('post', 'listing') AND NOT EXISTS (
		SELECT FROM reports
		WHERE target_id IN (@listing, original.target_id)
			AND photo_key IN (photo_match ->> 'photoKey', photo_match ->> 'originalPhotoKey')
	)
	ORDER BY photo_key, created_at`

func reportDuplicatePhotos(tx *gorm.DB, listing models.Listing) error {
	matches, err := findPhotoMatches(tx, listing)
	if err != nil {
		return err
	}
	for _, match := range matches {
		report := models.NewReport(api.TargetTypeListing, listing.ID, api.ReportReasonDuplicatePhoto)
		report.PhotoMatch = &match
		if err := tx.Create(&report).Error; err != nil {
			return err
		}
	}
	return nil
}

func findPhotoMatches(tx *gorm.DB, listing models.Listing) ([]api.PhotoMatch, error) {
	var hashes []int64
	err := tx.Model(&models.Media{}).Where("key IN ? AND perceptual_hash IS NOT NULL", []string(listing.PhotoKeys)).
		Pluck("perceptual_hash", &hashes).Error
	if err != nil || len(hashes) == 0 {
		return nil, err
	}
	var matches []api.PhotoMatch
	err = tx.Raw(photoMatchesSQL, map[string]any{
		"listing":     listing.ID,
		"seller":      listing.SellerID,
		"photoKeys":   listing.PhotoKeys,
		"maxDistance": maxHashDistance,
		"band0":       getBandCandidates(hashes, 0),
		"band1":       getBandCandidates(hashes, 1),
		"band2":       getBandCandidates(hashes, 2),
		"band3":       getBandCandidates(hashes, 3),
	}).Scan(&matches).Error
	return matches, err
}
