package media

import (
	"fmt"
	"slices"

	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/problem"
)

// ResolvePhotos returns the photos to store for keys. Each key must be an upload of the viewer or
// one of the item's currentKeys. The row lock keeps the clean-up job from removing an upload before
// tx commits.
func ResolvePhotos(tx *gorm.DB, viewer access.Viewer, keys, currentKeys []string) (models.Photos, error) {
	photos := models.Photos{PhotoKeys: append([]string{}, keys...)}
	if len(keys) == 0 {
		return photos, nil
	}
	var uploads []models.Media
	if err := tx.Clauses(clause.Locking{Strength: "KEY SHARE"}).Find(&uploads, "key IN ?", keys).Error; err != nil {
		return photos, fmt.Errorf("find %d uploads: %w", len(keys), err)
	}
	uploadByKey := lo.KeyBy(uploads, func(upload models.Media) string { return upload.Key })
	for _, key := range keys {
		if lo.FromPtr(uploadByKey[key].OwnerID) != viewer.ID && !slices.Contains(currentKeys, key) {
			return photos, problem.New(api.ProblemCodePhotoExpired, "Photo key %q is not a current upload of the caller", key)
		}
	}
	photos.CoverBlurhash = uploadByKey[keys[0]].Blurhash
	return photos, nil
}
