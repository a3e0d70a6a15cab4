package phototest

import (
	"bytes"
	"mime/multipart"

	"github.com/samber/lo"
)

// EncodeUploadForm returns the body of POST /media for file, and its content type.
func EncodeUploadForm(file []byte) (body []byte, contentType string) {
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	lo.Must(lo.Must(form.CreateFormFile("file", "photo.jpg")).Write(file))
	lo.Must0(form.Close())
	return buffer.Bytes(), form.FormDataContentType()
}
