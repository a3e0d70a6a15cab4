// Package photo converts an uploaded image into JPEGs of three sizes that carry no metadata.
package photo

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"io"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/errgroup"
	"golang.org/x/sync/semaphore"
)

// The longer side of each size.
const (
	FullSidePx      = 2048
	CardSidePx      = 840
	ThumbnailSidePx = 400
)

// The JPEG quality of the full size, and of the two smaller ones.
const (
	FullQuality    = 82
	PreviewQuality = 70
)

// Photo is the result of processing an upload.
type Photo struct {
	Full      []byte
	Card      []byte
	Thumbnail []byte
	Hashes
}

// Processor bounds its memory by decoding at most maxPixelCount pixels at a time, over all callers.
type Processor struct {
	pixelSemaphore *semaphore.Weighted
}

// NewProcessor returns a Processor that is safe for concurrent use.
func NewProcessor() *Processor {
	return &Processor{pixelSemaphore: semaphore.NewWeighted(maxPixelCount)}
}

// Process fails with ErrUnsupported or ErrTooLarge if source is not an acceptable image.
func (p *Processor) Process(ctx context.Context, source io.ReadSeeker) (Photo, error) {
	pixelCount, err := readPixelCount(source)
	if err != nil {
		return Photo{}, err
	}
	if err := p.pixelSemaphore.Acquire(ctx, pixelCount); err != nil {
		return Photo{}, fmt.Errorf("wait to decode %d pixels: %w", pixelCount, err)
	}
	defer p.pixelSemaphore.Release(pixelCount)

	full, err := decodeFullSize(source)
	if err != nil {
		return Photo{}, err
	}
	return encodeSizes(full)
}

// encodeSizes derives each size from the previous one while that one is being encoded.
func encodeSizes(full image.Image) (Photo, error) {
	var photo Photo
	var group errgroup.Group
	group.Go(func() error { return encodeJPEG(&photo.Full, full, FullQuality) })
	card := shrinkImage(full, CardSidePx)
	group.Go(func() error { return encodeJPEG(&photo.Card, card, PreviewQuality) })
	thumbnail := shrinkImage(card, ThumbnailSidePx)
	group.Go(func() error { return encodeJPEG(&photo.Thumbnail, thumbnail, PreviewQuality) })
	group.Go(func() (err error) {
		photo.Hashes, err = ComputeHashes(thumbnail)
		return err
	})
	if err := group.Wait(); err != nil {
		return Photo{}, fmt.Errorf("encode photo: %w", err)
	}
	return photo, nil
}

func encodeJPEG(destination *[]byte, source image.Image, quality int) error {
	var buffer bytes.Buffer
	err := imaging.Encode(&buffer, source, imaging.JPEG, imaging.JPEGQuality(quality))
	*destination = buffer.Bytes()
	return err
}
