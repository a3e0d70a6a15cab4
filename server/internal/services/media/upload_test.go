package media_test

import (
	"bytes"
	"image/jpeg"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
	"vanfolk/server/internal/photo/phototest"
)

func padJPEG(byteCount int) []byte {
	file := phototest.GenerateJPEG(1, 16, 12)
	return append(file, make([]byte, byteCount-len(file))...)
}

func postForm(member *apitest.Client, body string) *apitest.Response {
	header := http.Header{"Content-Type": {"multipart/form-data; boundary=b"}}
	return member.SendBytes(http.MethodPost, "/media", header, []byte(body))
}

// uploadRotatedPhoto returns the path of a 1000 by 500 pixel photo with EXIF orientation 6 and a GPS tag.
func uploadRotatedPhoto(member *apitest.Client) string {
	file := phototest.AddMetadata(phototest.GenerateJPEG(1, 1000, 500), 6)
	return "/media/" + apitest.DecodeBody[api.Media](member.UploadFile(file)).Key
}

func TestUploadIsServedUprightInEverySize(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()

	path := uploadRotatedPhoto(member)

	for query, expectedHeight := range map[string]int{"": 1000, "?size=card": 840, "?size=thumbnail": 400} {
		served := member.Get(path + query).RequireStatus(http.StatusOK).Body
		config, err := jpeg.DecodeConfig(bytes.NewReader(served))
		require.NoError(t, err)
		assert.Equal(t, expectedHeight, config.Height)
	}
}

func TestUploadIsServedWithoutMetadataInEverySize(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()

	path := uploadRotatedPhoto(member)

	for _, query := range []string{"", "?size=card", "?size=thumbnail"} {
		served := member.Get(path + query).RequireStatus(http.StatusOK).Body
		assert.NotRegexp(t, "Exif|GPSLatitude", string(served))
	}
}

func TestUploadLimitIsFiveMegabytes(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()

	member.UploadFile(padJPEG(5 << 20)).RequireStatus(http.StatusCreated)
	member.UploadFile(padJPEG(5<<20 + 1)).RequireProblem(api.ProblemCodePhotoTooLarge)
}

func TestUploadRefusesAnUnsupportedFormat(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()

	member.UploadFile([]byte("%PDF-1.7")).RequireProblem(api.ProblemCodePhotoUnsupported)
}

func TestUploadNamesTheMissingPart(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()
	body := "--b\r\nContent-Disposition: form-data; name=\"photo\"\r\n\r\ncontent\r\n--b--\r\n"

	postForm(member, body).RequireFieldError("file", api.FieldErrorCodeRequired)
}

func TestUploadRefusesATruncatedForm(t *testing.T) {
	member := apitest.StartServer(t).CreateMember()

	for _, body := range []string{"text", "--b\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\ncontent"} {
		postForm(member, body).RequireProblem(api.ProblemCodeMalformedRequest)
	}
}
