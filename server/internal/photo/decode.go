package photo

import (
	"errors"
	"fmt"
	"image"
	"image/color"
	"io"
	"slices"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.
)

// maxPixelCount is the largest accepted width times height.
const maxPixelCount = 25_000_000

var (
	// ErrUnsupported reports data that is not a complete JPEG, PNG or WebP image.
	ErrUnsupported = errors.New("photo is not a valid JPEG, PNG or WebP image")
	// ErrTooLarge reports an image of more than maxPixelCount pixels.
	ErrTooLarge = errors.New("photo has more than 25 megapixels")
)

// Importing imaging also registers GIF, BMP and TIFF.
var acceptedFormats = []string{"jpeg", "png", "webp"}

// readPixelCount validates the header of source without decoding the pixels, then rewinds it.
func readPixelCount(source io.ReadSeeker) (int64, error) {
	config, format, err := image.DecodeConfig(source)
	pixelCount := int64(config.Width) * int64(config.Height)
	if err != nil || !slices.Contains(acceptedFormats, format) || pixelCount == 0 {
		return 0, ErrUnsupported
	}
	if pixelCount > maxPixelCount {
		return 0, ErrTooLarge
	}
	if _, err := source.Seek(0, io.SeekStart); err != nil {
		return 0, fmt.Errorf("rewind photo: %w", err)
	}
	return pixelCount, nil
}

// decodeFullSize returns source upright, opaque and at most FullSidePx on its longer side.
func decodeFullSize(source io.Reader) (image.Image, error) {
	decoded, err := imaging.Decode(source, imaging.AutoOrientation(true))
	if err != nil {
		return nil, ErrUnsupported
	}
	full := shrinkImage(decoded, FullSidePx)
	if typed, ok := full.(interface{ Opaque() bool }); ok && typed.Opaque() {
		return full, nil
	}
	// JPEG has no alpha channel and would show transparent pixels as black.
	background := imaging.New(full.Bounds().Dx(), full.Bounds().Dy(), color.White)
	return imaging.Overlay(background, full, image.Point{}, 1), nil
}

func shrinkImage(source image.Image, maxSidePx int) image.Image {
	size := source.Bounds().Size()
	switch {
	case max(size.X, size.Y) <= maxSidePx:
		return source
	case size.X >= size.Y:
		return imaging.Resize(source, maxSidePx, 0, imaging.CatmullRom)
	default:
		return imaging.Resize(source, 0, maxSidePx, imaging.CatmullRom)
	}
}
