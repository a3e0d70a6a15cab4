package demo

import (
	"bytes"
	"image/jpeg"
	"io/fs"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"

	"vanfolk/server/internal/models"
	"vanfolk/server/internal/photo"
)

// demoImage holds the two embedded sizes of an image.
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
