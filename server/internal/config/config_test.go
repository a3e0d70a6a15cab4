package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/internal/config"
)

var requiredVariables = map[string]string{
	"DATABASE_URL": "postgres://127.0.0.1/vanfolk", "REDIS_URL": "redis://127.0.0.1", "SMTP_URL": "smtp://127.0.0.1",
	"MAIL_FROM": "mail@vanfolk.example", "PUBLIC_URL": "https://vanfolk.example/", "CONTACT_EMAIL": "contact@vanfolk.example",
	"SESSION_SECRET": strings.Repeat("s", 32), "MEDIA_STORAGE_URL": "file:///var/lib/vanfolk", "TRUSTED_PROXIES": "none",
}

func loadConfig(t *testing.T, variable, value string) (config.Config, error) {
	for name, valid := range requiredVariables {
		t.Setenv(name, valid)
	}
	t.Setenv(variable, value)
	return config.Load()
}

func TestLoadNamesEveryMissingVariable(t *testing.T) {
	for name := range requiredVariables {
		t.Setenv(name, "")
	}

	_, err := config.Load()

	for name := range requiredVariables {
		assert.ErrorContains(t, err, name)
	}
}

func TestLoadNamesAnInvalidVariable(t *testing.T) {
	for variable, value := range map[string]string{
		"SESSION_SECRET": strings.Repeat("s", 31), "PUBLIC_URL": "vanfolk.example", "CONTACT_EMAIL": "contact", "TRUSTED_PROXIES": "all",
		"APP_STORE_URL": "javascript:alert(1)", "PLAY_STORE_URL": "app.vanfolk",
	} {
		_, err := loadConfig(t, variable, value)

		assert.ErrorContains(t, err, variable)
	}
}

func TestLoadParsesTrustedProxies(t *testing.T) {
	for value, expected := range map[string][]string{"none": nil, "127.0.0.1/32, ::1/128": {"127.0.0.1/32", "::1/128"}} {
		loaded, err := loadConfig(t, "TRUSTED_PROXIES", value)

		require.NoError(t, err)
		assert.Equal(t, expected, loaded.TrustedProxies)
	}
}

func TestLoadRemovesTheTrailingSlashOfPublicURL(t *testing.T) {
	loaded, err := loadConfig(t, "PUBLIC_URL", "https://vanfolk.example/")

	require.NoError(t, err)
	assert.Equal(t, "https://vanfolk.example", loaded.PublicURL)
}
