package routes

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"net/http"
	"strings"

	"github.com/samber/lo"
)

// taggedResponse is a JSON body with its hash as the ETag, or 304 if the caller has that body.
// It replaces the generated response types, which would encode the body a second time.
type taggedResponse struct {
	body        []byte
	ifNoneMatch string
}

func newTaggedResponse(value any, ifNoneMatch *string) (taggedResponse, error) {
	body, err := json.Marshal(value)
	return taggedResponse{body: body, ifNoneMatch: lo.FromPtr(ifNoneMatch)}, err
}

// VisitListPlacesResponse implements api.ListPlacesResponseObject.
func (response taggedResponse) VisitListPlacesResponse(writer http.ResponseWriter) error {
	return response.writeTo(writer)
}

// VisitListPlaceDetailsResponse implements api.ListPlaceDetailsResponseObject.
func (response taggedResponse) VisitListPlaceDetailsResponse(writer http.ResponseWriter) error {
	return response.writeTo(writer)
}

func (response taggedResponse) writeTo(writer http.ResponseWriter) error {
	tag := fmt.Sprintf(`"%.12x"`, sha256.Sum256(response.body))
	// The ETag is weak because compression changes the bytes that are sent.
	writer.Header().Set("ETag", "W/"+tag)
	if strings.Contains(response.ifNoneMatch, tag) {
		writer.WriteHeader(http.StatusNotModified)
		return nil
	}
	writer.Header().Set("Content-Type", "application/json")
	_, err := writer.Write(response.body)
	return err
}
