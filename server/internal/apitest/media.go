package apitest

import (
	"bytes"
	"crypto/rand"
	"mime/multipart"
	"net/http"

	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/photo/phototest"
)

// UploadFile sends content to POST /media as the part called partName.
func (client *Client) UploadFile(partName string, content []byte) *Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile(partName, "photo.jpg")
	require.NoError(client.Server.T, err)
	_, err = part.Write(content)
	require.NoError(client.Server.T, err)
	require.NoError(client.Server.T, form.Close())
	return client.SendBytes(http.MethodPost, "/media", http.Header{"Content-Type": {form.FormDataContentType()}}, body.Bytes())
}

// UploadPhoto uploads a small photo and returns its key. Equal seeds give equal pictures.
func (client *Client) UploadPhoto(seed byte) string {
	return DecodeBody[api.Media](client.UploadFile("file", phototest.GenerateJPEG(seed, 120, 90))).Key
}

// CreatePhotoKey returns the key of a new upload of the member. The upload has no files.
func (client *Client) CreatePhotoKey() string {
	upload := models.Media{Key: rand.Text(), OwnerID: &client.ID}
	upload.Blurhash = "blurhash-" + upload.Key
	require.NoError(client.Server.T, client.Server.DB.Create(&upload).Error)
	return upload.Key
}
