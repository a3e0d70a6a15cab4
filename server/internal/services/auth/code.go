package auth

import (
	"crypto/rand"
	"regexp"
	"strings"
	"time"
)

const (
	codeLength   = 10
	codeLifetime = 15 * time.Minute
)

var (
	codePattern   = regexp.MustCompile(`^[A-Z2-7]{10}$`)
	codeSeparator = regexp.MustCompile(`[\s\p{Z}\p{Pd}]`)
	// Base32 has no 0, 1 or 8, so each can only be a misread letter.
	misreadDigits = strings.NewReplacer("0", "O", "1", "I", "8", "B")
)

func generateCode() string {
	return rand.Text()[:codeLength]
}

// ParseCode returns the canonical form of a typed or pasted code, and whether it is well-formed.
func ParseCode(input string) (string, bool) {
	code := misreadDigits.Replace(strings.ToUpper(codeSeparator.ReplaceAllString(input, "")))
	return code, codePattern.MatchString(code)
}

// FormatCode splits a well-formed code into two groups for display.
func FormatCode(code string) string {
	return code[:codeLength/2] + "-" + code[codeLength/2:]
}
