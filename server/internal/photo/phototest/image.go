// Package phototest generates images for tests.
package phototest

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"math/rand/v2"
	"slices"

	"github.com/disintegration/imaging"
	"github.com/samber/lo"
)

// GenerateImage returns smooth random colour areas. The same seed gives the same image at any size.
func GenerateImage(seed byte, width, height int) image.Image {
	grid := imaging.New(12, 9, color.Black)
	lo.Must(rand.NewChaCha8([32]byte{seed}).Read(grid.Pix))
	for alphaIndex := 3; alphaIndex < len(grid.Pix); alphaIndex += 4 {
		grid.Pix[alphaIndex] = 0xff
	}
	return imaging.Resize(grid, width, height, imaging.Linear)
}

// EncodeImage returns source as a file of the given format.
func EncodeImage(source image.Image, format imaging.Format, options ...imaging.EncodeOption) []byte {
	var buffer bytes.Buffer
	lo.Must0(imaging.Encode(&buffer, source, format, options...))
	return buffer.Bytes()
}

// GenerateJPEG returns GenerateImage as a JPEG file.
func GenerateJPEG(seed byte, width, height int) []byte {
	return EncodeImage(GenerateImage(seed, width, height), imaging.JPEG, imaging.JPEGQuality(85))
}

// AddMetadata inserts an EXIF segment with the orientation and a GPS tag, and an XMP segment.
func AddMetadata(jpeg []byte, orientation byte) []byte {
	exif := slices.Concat(
		[]byte("Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08"),
		[]byte{0, 2}, // IFD0 has two entries.
		[]byte{0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0}, // Orientation
		[]byte{0x88, 0x25, 0, 4, 0, 0, 0, 1, 0, 0, 0, 38},          // Offset of the GPS IFD
		[]byte{0, 0, 0, 0},
		[]byte{0, 1}, // The GPS IFD has one entry.
		[]byte{0, 1, 0, 2, 0, 0, 0, 2, 'N', 0, 0, 0}, // GPSLatitudeRef
		[]byte{0, 0, 0, 0},
	)
	xmp := []byte("http://ns.adobe.com/xap/1.0/\x00<x:xmpmeta exif:GPSLatitude=\"52,31.2N\"/>")
	return slices.Concat(jpeg[:2], encodeAPP1Segment(exif), encodeAPP1Segment(xmp), jpeg[2:])
}

func encodeAPP1Segment(payload []byte) []byte {
	header := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16((len(payload)+2)&0xffff))
	return append(header, payload...)
}

// GenerateGrainyJPEG returns a JPEG with sensor-like noise, which costs as much to process as a
// photo.
func GenerateGrainyJPEG(width, height int) []byte {
	const grainAmplitude, quality = 28, 70
	grainyImage := imaging.Clone(GenerateImage(1, width, height))
	random := rand.New(rand.NewPCG(1, 1))
	for index, value := range grainyImage.Pix {
		if isAlpha := index%4 == 3; !isAlpha {
			grainyImage.Pix[index] = uint8(min(255, int(value)+random.IntN(grainAmplitude)))
		}
	}
	return EncodeImage(grainyImage, imaging.JPEG, imaging.JPEGQuality(quality))
}
