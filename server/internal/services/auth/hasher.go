package auth

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"strings"

	"vanfolk/server/internal/models"
)

// identityHasher uses a key, because an unkeyed hash of an address or a short code can be guessed.
type identityHasher struct {
	secret string
}

func (h identityHasher) hashEmail(email string) string {
	return h.hashFields("email", email)
}

func (h identityHasher) hashCode(code string) string {
	return h.hashFields("code", code)
}

// hashIdentities returns one hash for each way to sign in to an account.
func (h identityHasher) hashIdentities(email *string, identities ...models.Identity) []string {
	var hashes []string
	if email != nil {
		hashes = append(hashes, h.hashEmail(*email))
	}
	for _, identity := range identities {
		hashes = append(hashes, h.hashFields(string(identity.Provider), identity.Subject))
	}
	return hashes
}

func (h identityHasher) hashFields(fields ...string) string {
	mac := hmac.New(sha256.New, []byte(h.secret))
	mac.Write([]byte(strings.Join(fields, "\x00")))
	return hex.EncodeToString(mac.Sum(nil))
}
