package demo

import (
	"bytes"
	"context"
	"fmt"
	"image/jpeg"
	"io/fs"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"gocloud.dev/blob"
	"golang.org/x/sync/errgroup"

	"vanfolk/server/internal/models"
	"vanfolk/server/internal/photo"
)

const maxConcurrentWrites = 8

// demoImage is rendered in both sizes in advance, because resizing would dominate the seeding time.
type demoImage struct {
	name      string
	full      []byte
	thumbnail []byte
	hashes    photo.Hashes
}

// upload is one member's copy of an image.
type upload struct {
	ownerID uuid.UUID
	image   demoImage
}

type mediaLibrary struct {
	images       table[demoImage]
	uploadsByKey map[string]upload
}

func loadMediaLibrary() *mediaLibrary {
	library := &mediaLibrary{uploadsByKey: map[string]upload{}}
	for _, image := range parallel.Map(lo.Must(files.ReadDir("images/thumbnails")), mustLoadImage) {
		library.images.addRow(image.name, image)
	}
	return library
}

func mustLoadImage(entry fs.DirEntry, _ int) demoImage {
	thumbnail := lo.Must(files.ReadFile("images/thumbnails/" + entry.Name()))
	pixels := lo.Must(jpeg.Decode(bytes.NewReader(thumbnail)))
	return demoImage{
		name:      strings.TrimSuffix(entry.Name(), ".jpg"),
		full:      lo.Must(files.ReadFile("images/" + entry.Name())),
		thumbnail: thumbnail,
		hashes:    lo.Must(photo.ComputeHashes(pixels)),
	}
}

// addUpload returns the media key of ownerID's copy of the image.
func (l *mediaLibrary) addUpload(ownerID uuid.UUID, imageName string) string {
	key := deriveID("media", ownerID, imageName).String()
	l.uploadsByKey[key] = upload{ownerID: ownerID, image: l.images.mustGetRow(imageName)}
	return key
}

func (l *mediaLibrary) addPhotos(ownerID uuid.UUID, imageNames []string) models.Photos {
	photos := models.Photos{PhotoKeys: lo.Map(imageNames, func(name string, _ int) string {
		return l.addUpload(ownerID, name)
	})}
	if len(imageNames) > 0 {
		photos.CoverBlurhash = l.images.mustGetRow(imageNames[0]).hashes.Blurhash
	}
	return photos
}

func (l *mediaLibrary) listRows(now time.Time) []models.Media {
	return lo.MapToSlice(l.uploadsByKey, func(key string, upload upload) models.Media {
		return models.Media{
			Key:            key,
			OwnerID:        &upload.ownerID,
			Blurhash:       upload.image.hashes.Blurhash,
			PerceptualHash: &upload.image.hashes.PerceptualHash,
			CreatedAt:      now,
		}
	})
}

func (l *mediaLibrary) storeMissingFiles(ctx context.Context, bucket *blob.Bucket) error {
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(maxConcurrentWrites)
	for key, upload := range l.uploadsByKey {
		for _, size := range photo.Sizes {
			content := lo.Ternary(size == photo.SizeThumbnail, upload.image.thumbnail, upload.image.full)
			group.Go(func() error { return storeIfMissing(ctx, bucket, photo.GetBlobKey(key, size), content) })
		}
	}
	return group.Wait()
}

func storeIfMissing(ctx context.Context, bucket *blob.Bucket, blobKey string, content []byte) error {
	exists, err := bucket.Exists(ctx, blobKey)
	if err == nil && !exists {
		err = bucket.WriteAll(ctx, blobKey, content, nil)
	}
	if err != nil {
		return fmt.Errorf("store demo image %q: %w", blobKey, err)
	}
	return nil
}
