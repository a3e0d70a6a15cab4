package media

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gocloud.dev/gcerrors"

	"vanfolk/server/internal/access"
	"vanfolk/server/internal/photo"
	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/visibility"
)

// Download is one size of a photo. The caller closes Reader.
type Download struct {
	Reader *blob.Reader
	// IsPublic is true if guests see an item with this photo, so that shared caches may keep it.
	IsPublic bool
}

type accessRow struct {
	OwnerID  uuid.UUID
	IsPublic bool
	// IsNew is true if no item has ever used the photo, so that only its uploader knows the key.
	IsNew bool
}

var accessColumns = `owner_id,
	detached_at IS NULL AND NOT EXISTS (SELECT FROM media_attachments WHERE media_key = media.key) AS is_new,
	EXISTS (
		SELECT FROM media_attachments WHERE media_key = media.key AND CASE target_type
			WHEN 'post' THEN ` + buildIsPublicSQL(visibility.BuildPosts) + `
			WHEN 'place' THEN ` + buildIsPublicSQL(visibility.Places) + `
			WHEN 'listing' THEN ` + buildIsPublicSQL(visibility.Listings) + `
			WHEN 'user' THEN (SELECT hidden_at IS NULL FROM users WHERE id = target_id)
		END
	) AS is_public`

func buildIsPublicSQL(table visibility.Table) string {
	return "(SELECT " + table.PublicCondition + " FROM " + table.Name + " WHERE id = target_id)"
}

// OpenPhoto opens a photo. One of pending, hidden or deleted content is only for its owner and moderators.
func (s *Service) OpenPhoto(ctx context.Context, viewer access.Viewer, key string, size photo.Size) (Download, error) {
	var row accessRow
	err := s.DB.WithContext(ctx).Table("media").Select(accessColumns).Take(&row, "key = ? AND owner_id IS NOT NULL", key).Error
	if err != nil {
		return Download{}, fmt.Errorf("find photo: %w", err)
	}
	if !row.IsPublic && !row.IsNew && row.OwnerID != viewer.ID && !viewer.IsModerator() {
		return Download{}, problem.NewNotFound()
	}
	reader, err := s.MediaBucket.NewReader(ctx, photo.GetBlobKey(key, size), nil)
	if gcerrors.Code(err) == gcerrors.NotFound {
		return Download{}, problem.NewNotFound()
	}
	if err != nil {
		return Download{}, fmt.Errorf("open %s size: %w", size, err)
	}
	return Download{Reader: reader, IsPublic: row.IsPublic}, nil
}
