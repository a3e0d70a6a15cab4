package demo

import (
	"bytes"
	"context"
	"crypto/sha256"
	"fmt"
	"image/jpeg"
	"path/filepath"

	"github.com/disintegration/imaging"
	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	"gocloud.dev/gcerrors"

	"vanfolk/server/dev/localdb"
	"vanfolk/server/internal/photo"
)

// cardCache keeps the card size of each image in the repository's .cache directory,
// because resizing would otherwise dominate the time to seed a database.
type cardCache struct {
	*blob.Bucket
}

func openCardCache() (cardCache, error) {
	directory := filepath.Join(localdb.GetRepositoryRoot(), ".cache", "demo-cards")
	bucket, err := fileblob.OpenBucket(directory, &fileblob.Options{CreateDir: true, NoTempDir: true, Metadata: fileblob.MetadataDontWrite})
	return cardCache{bucket}, err
}

// getCard returns the JPEG file full in the size and quality of an upload's card.
func (cache cardCache) getCard(ctx context.Context, full []byte) ([]byte, error) {
	key := fmt.Sprintf("%x-%d-%d.jpg", sha256.Sum256(full), photo.CardSidePx, photo.PreviewQuality)
	if card, err := cache.ReadAll(ctx, key); gcerrors.Code(err) != gcerrors.NotFound {
		return card, err
	}
	pixels, err := jpeg.Decode(bytes.NewReader(full))
	if err != nil {
		return nil, err
	}
	var card bytes.Buffer
	resized := imaging.Fit(pixels, photo.CardSidePx, photo.CardSidePx, imaging.Linear)
	if err := jpeg.Encode(&card, resized, &jpeg.Options{Quality: photo.PreviewQuality}); err != nil {
		return nil, err
	}
	return card.Bytes(), cache.WriteAll(ctx, key, card.Bytes(), nil)
}
