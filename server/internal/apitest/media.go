package apitest

import (
	"crypto/rand"
	"net/http"

	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/photo/phototest"
)

// UploadFile sends content to POST /media.
func (client *Client) UploadFile(content []byte) *Response {
	body, contentType := phototest.EncodeUploadForm(content)
	return client.SendBytes(http.MethodPost, "/media", http.Header{"Content-Type": {contentType}}, body)
}

// UploadPhoto uploads a small photo and returns its key. Equal seeds give equal images.
func (client *Client) UploadPhoto(seed byte) string {
	return DecodeBody[api.Media](client.UploadFile(phototest.GenerateJPEG(seed, 120, 90))).Key
}

// CreatePhotoKey returns the key of a new upload of the member. The upload has no files.
func (client *Client) CreatePhotoKey() string {
	upload := models.Media{Key: rand.Text(), OwnerID: &client.ID}
	upload.Blurhash = "blurhash-" + upload.Key
	require.NoError(client.Server.T, client.Server.DB.Create(&upload).Error)
	return upload.Key
}
