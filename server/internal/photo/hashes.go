package photo

import (
	"fmt"
	"image"

	"github.com/buckket/go-blurhash"
	"github.com/corona10/goimagehash"
)

const blurhashSidePx = 32

// Hashes summarise the appearance of an image.
type Hashes struct {
	Blurhash string
	// PerceptualHash changes in few of its 64 bits when the image is resized or recompressed.
	// It is signed because PostgreSQL's bigint is.
	PerceptualHash int64
}

// ComputeHashes returns the hashes of source.
func ComputeHashes(source image.Image) (Hashes, error) {
	perceptualHash, err := goimagehash.PerceptionHash(source)
	if err != nil {
		return Hashes{}, fmt.Errorf("compute perceptual hash: %w", err)
	}
	placeholder, err := blurhash.Encode(4, 3, shrinkImage(source, blurhashSidePx))
	if err != nil {
		return Hashes{}, fmt.Errorf("compute blurhash: %w", err)
	}
	return Hashes{Blurhash: placeholder, PerceptualHash: int64(perceptualHash.GetHash())}, nil
}
