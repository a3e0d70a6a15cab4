package validation_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/internal/validation"
)

func TestNormalizeWebsiteAcceptsTypedAddresses(t *testing.T) {
	for address, expected := range map[string]string{
		"www.example.org":              "https://www.example.org",
		"example.org:8443/tickets?a=1": "https://example.org:8443/tickets?a=1",
		"Http://example.org":           "http://example.org",
		"example.org/?to=http://a.org": "https://example.org/?to=http://a.org",
	} {
		actual, err := validation.NormalizeWebsite(&address)

		require.NoError(t, err, address)
		assert.Equal(t, expected, *actual)
	}
}

func TestNormalizeWebsiteRefusesOtherText(t *testing.T) {
	for _, address := range []string{
		"javascript:alert(1)", "javascript://example.org/%0Aalert(1)", "mailto:a@example.org",
		"https://bank.example@example.org", "see our website.", "localhost",
	} {
		_, err := validation.NormalizeWebsite(&address)

		assert.Error(t, err, address)
	}
}

func TestNormalizeWebsiteRefusesAnAddressThatEncodingMakesTooLong(t *testing.T) {
	_, err := validation.NormalizeWebsite(new("example.org/" + strings.Repeat("é", 100)))

	assert.ErrorContains(t, err, "500")
}
