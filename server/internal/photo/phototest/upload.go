package phototest

import (
	"bytes"
	"math/rand/v2"
	"mime/multipart"

	"github.com/disintegration/imaging"
	"github.com/samber/lo"
)

// GenerateGrainyJPEG returns a JPEG with sensor-like noise, which costs as much to process as a
// photo. 25 megapixels stay just under the upload limit.
func GenerateGrainyJPEG(width, height int) []byte {
	const grainAmplitude, quality = 28, 70
	picture := imaging.Clone(GenerateImage(1, width, height))
	random := rand.New(rand.NewPCG(1, 1))
	for index, value := range picture.Pix {
		if isAlpha := index%4 == 3; !isAlpha {
			picture.Pix[index] = uint8(min(255, int(value)+random.IntN(grainAmplitude)))
		}
	}
	return EncodeImage(picture, imaging.JPEG, imaging.JPEGQuality(quality))
}

// EncodeUploadForm returns the body of POST /media for file, and its content type.
func EncodeUploadForm(file []byte) (body []byte, contentType string) {
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	lo.Must(lo.Must(form.CreateFormFile("file", "photo.jpg")).Write(file))
	lo.Must0(form.Close())
	return buffer.Bytes(), form.FormDataContentType()
}
