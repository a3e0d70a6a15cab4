package auth

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestNormalizeEmailAcceptsPastedForms(t *testing.T) {
	for input, expected := range map[string]string{
		"Ida+Van@Example.ORG":        "ida+van@example.org",
		"Ida Berg <ida@example.org>": "ida@example.org",
		"ida@müller.example":         "ida@xn--mller-kva.example",
	} {
		actual, err := NormalizeEmail(input)

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
}

func TestNormalizeEmailRefusesMalformedAddresses(t *testing.T) {
	for _, input := range []string{"ida", "ida@", "ida@example", "ida@example,org", "a@example.org, b@example.org", `"a@b"@example.org`} {
		_, err := NormalizeEmail(input)

		assert.Error(t, err, input)
	}
}

func TestParseCodeAcceptsTypedForms(t *testing.T) {
	for _, input := range []string{"OIBDE23456", "oibde-23456", "OIBDE\u00a023456", "OIBDE – 23456", "018DE23456"} {
		code, isWellFormed := ParseCode(input)

		assert.True(t, isWellFormed, input)
		assert.Equal(t, "OIBDE23456", code)
	}
}

func TestGetClientNetworkGroupsOnlyIPv6Addresses(t *testing.T) {
	assert.Equal(t, "192.0.2.7", getClientNetwork("192.0.2.7"))
	assert.Equal(t, "2001:db8:1:2::/64", getClientNetwork("2001:db8:1:2:3:4:5:6"))
}
