package photo_test

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"math/bits"
	"os"
	"testing"

	"github.com/buckket/go-blurhash"
	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/internal/photo"
	"vanfolk/server/internal/photo/phototest"
)

func processFile(tb testing.TB, file []byte) photo.Photo {
	tb.Helper()
	result, err := photo.NewProcessor().Process(tb.Context(), bytes.NewReader(file))
	require.NoError(tb, err)
	return result
}

func decodeJPEG(t *testing.T, file []byte) *image.NRGBA {
	t.Helper()
	decoded, err := jpeg.Decode(bytes.NewReader(file))
	require.NoError(t, err)
	return imaging.Clone(decoded)
}

func getHashDistance(first, second photo.Photo) int {
	return bits.OnesCount64(uint64(first.PerceptualHash ^ second.PerceptualHash))
}

func TestProcessResizesARotatedCameraPhoto(t *testing.T) {
	result := processFile(t, phototest.AddMetadata(phototest.GenerateJPEG(1, 4000, 3000), 6))

	assert.Equal(t, image.Pt(1536, 2048), decodeJPEG(t, result.Full).Rect.Size())
	assert.Equal(t, image.Pt(630, 840), decodeJPEG(t, result.Card).Rect.Size())
	assert.Equal(t, image.Pt(300, 400), decodeJPEG(t, result.Thumbnail).Rect.Size())
}

func TestProcessRotatesOrientation6Clockwise(t *testing.T) {
	whiteOnTheLeft := imaging.Paste(imaging.New(64, 32, color.Black), imaging.New(32, 32, color.White), image.Point{})

	result := processFile(t, phototest.AddMetadata(phototest.EncodeImage(whiteOnTheLeft, imaging.JPEG), 6))

	upright := decodeJPEG(t, result.Full)
	assert.InDelta(t, 255, upright.NRGBAAt(16, 8).R, 2)
	assert.InDelta(t, 0, upright.NRGBAAt(16, 56).R, 2)
}

func TestProcessRemovesMetadataFromEverySize(t *testing.T) {
	result := processFile(t, phototest.AddMetadata(phototest.GenerateJPEG(1, 120, 90), 1))

	for _, file := range [][]byte{result.Full, result.Card, result.Thumbnail} {
		assert.NotContains(t, string(file), "Exif")
		assert.NotContains(t, string(file), "GPSLatitude")
	}
}

func TestProcessDrawsTransparencyOnWhite(t *testing.T) {
	result := processFile(t, phototest.EncodeImage(imaging.New(16, 16, color.Transparent), imaging.PNG))

	assert.Equal(t, color.NRGBA{R: 255, G: 255, B: 255, A: 255}, decodeJPEG(t, result.Full).NRGBAAt(8, 8))
}

func TestProcessAcceptsWebP(t *testing.T) {
	file, err := os.ReadFile("testdata/gradient.webp")
	require.NoError(t, err)

	assert.Equal(t, image.Pt(40, 30), decodeJPEG(t, processFile(t, file).Full).Rect.Size())
}

func TestProcessKeepsAtLeastOnePixelOfANarrowImage(t *testing.T) {
	result := processFile(t, phototest.GenerateJPEG(1, 6000, 1))

	assert.Equal(t, image.Pt(400, 1), decodeJPEG(t, result.Thumbnail).Rect.Size())
}

func TestProcessEncodesTheColourInTheBlurhash(t *testing.T) {
	result := processFile(t, phototest.EncodeImage(imaging.New(64, 48, color.NRGBA{R: 200, A: 255}), imaging.PNG))

	placeholder, err := blurhash.Decode(result.Blurhash, 8, 8, 1)

	require.NoError(t, err)
	assert.InDelta(t, 200, imaging.Clone(placeholder).NRGBAAt(4, 4).R, 10)
}

func TestProcessRefusesUnsupportedFiles(t *testing.T) {
	source := phototest.GenerateImage(1, 120, 90)
	complete := phototest.EncodeImage(source, imaging.JPEG)
	for name, file := range map[string][]byte{
		"empty":     {},
		"text":      []byte("<svg></svg>"),
		"TIFF":      phototest.EncodeImage(source, imaging.TIFF),
		"GIF":       phototest.EncodeImage(source, imaging.GIF),
		"truncated": complete[:len(complete)/2],
	} {
		t.Run(name, func(t *testing.T) {
			_, err := photo.NewProcessor().Process(t.Context(), bytes.NewReader(file))

			assert.ErrorIs(t, err, photo.ErrUnsupported)
		})
	}
}

func TestProcessRefusesMoreThan25MegapixelsFromTheHeader(t *testing.T) {
	file := phototest.GenerateJPEG(1, 8, 8)
	frameIndex := bytes.Index(file, []byte{0xff, 0xc0})
	copy(file[frameIndex+5:], []byte{0x13, 0x88, 0x13, 0x89}) // Height 5000, width 5001.

	_, err := photo.NewProcessor().Process(t.Context(), bytes.NewReader(file))

	assert.ErrorIs(t, err, photo.ErrTooLarge)
}

func TestPerceptualHashSurvivesResizingAndRecompression(t *testing.T) {
	source := phototest.GenerateImage(1, 800, 600)
	degraded := phototest.EncodeImage(imaging.Resize(source, 300, 0, imaging.Box), imaging.JPEG, imaging.JPEGQuality(30))

	distance := getHashDistance(processFile(t, phototest.EncodeImage(source, imaging.JPEG)), processFile(t, degraded))

	assert.LessOrEqual(t, distance, 4)
}

func TestPerceptualHashSeparatesDifferentImages(t *testing.T) {
	first, second := phototest.GenerateJPEG(1, 120, 90), phototest.GenerateJPEG(2, 120, 90)

	assert.Greater(t, getHashDistance(processFile(t, first), processFile(t, second)), 16)
}

func BenchmarkProcess2048Px(b *testing.B) {
	file := phototest.GenerateJPEG(1, 2048, 1536)
	for b.Loop() {
		processFile(b, file)
	}
}
