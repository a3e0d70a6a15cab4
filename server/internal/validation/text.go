package validation

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"vanfolk/server/api"
	"vanfolk/server/internal/problem"
)

const (
	zeroWidthSpace = '\u200b'
	byteOrderMark  = '\ufeff'
)

// normalizeText trims and composes text, and refuses what PostgreSQL cannot store.
func normalizeText(field, text string) (string, error) {
	if !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
		return "", problem.NewFieldError(field, api.FieldErrorCodeInvalid, "%s contains U+0000 or invalid UTF-8", field)
	}
	return norm.NFC.String(strings.TrimFunc(text, isBlank)), nil
}

func isBlank(character rune) bool {
	return unicode.IsSpace(character) || character == zeroWidthSpace || character == byteOrderMark
}
