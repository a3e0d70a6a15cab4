package auth

import (
	"net/mail"
	"strings"

	"golang.org/x/net/idna"

	"vanfolk/server/api"
	"vanfolk/server/internal/problem"
)

// NormalizeEmail returns the stored form of an address: bare, in lower case, with an ASCII domain.
func NormalizeEmail(input string) (string, error) {
	invalid := problem.NewFieldError("email", api.FieldErrorCodeInvalid, "email is not an address of the form name@example.org")
	parsed, err := mail.ParseAddress(input)
	if err != nil {
		return "", invalid
	}
	localPart, domain, _ := strings.Cut(strings.ToLower(parsed.Address), "@")
	domain, err = idna.Lookup.ToASCII(domain)
	if err != nil || !strings.Contains(domain, ".") {
		return "", invalid
	}
	return localPart + "@" + domain, nil
}
