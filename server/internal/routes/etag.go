package routes

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"strings"
)

// computeETag hashes body. The tag is weak because compression changes the bytes that are sent.
func computeETag(body any) (string, error) {
	hash := sha256.New()
	if err := json.NewEncoder(hash).Encode(body); err != nil {
		return "", fmt.Errorf("hash %T: %w", body, err)
	}
	return fmt.Sprintf(`W/"%.12x"`, hash.Sum(nil)), nil
}

// matchesETag applies the weak comparison of RFC 9110 to the tags that ifNoneMatch lists.
func matchesETag(ifNoneMatch *string, etag string) bool {
	return ifNoneMatch != nil && strings.Contains(*ifNoneMatch, strings.TrimPrefix(etag, "W/"))
}
