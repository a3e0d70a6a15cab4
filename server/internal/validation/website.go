package validation

import (
	"net/url"
	"regexp"
	"strings"
	"unicode/utf8"

	"vanfolk/server/api"
	"vanfolk/server/internal/problem"
)

// maxWebsiteLength is the limit of url in the contract.
const maxWebsiteLength = 500

var schemePattern = regexp.MustCompile(`^[A-Za-z][A-Za-z0-9+.-]*://`)

// NormalizeWebsite returns the url field as an http or https URL, or nil if it is empty.
// An address without a scheme gets https.
func NormalizeWebsite(address *string) (*string, error) {
	if address == nil || *address == "" {
		return nil, nil
	}
	absolute := *address
	if !schemePattern.MatchString(absolute) {
		absolute = "https://" + absolute
	}
	parsed, err := url.Parse(absolute)
	isWebsite := err == nil && (parsed.Scheme == "http" || parsed.Scheme == "https") &&
		parsed.User == nil && strings.Contains(strings.Trim(parsed.Hostname(), "."), ".")
	if !isWebsite {
		return nil, problem.NewFieldError("url", api.FieldErrorCodeInvalid, "url is not an http or https address")
	}
	// A longer address could be stored but not submitted again with an edit.
	normalized := parsed.String()
	if utf8.RuneCountInString(normalized) > maxWebsiteLength {
		return nil, problem.NewFieldError("url", api.FieldErrorCodeTooLong, "url has more than %d characters once encoded", maxWebsiteLength)
	}
	return &normalized, nil
}
