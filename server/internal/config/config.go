// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"net/mail"
	"net/netip"
	"net/url"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"

	"vanfolk/server/internal/identity"
)

const minSessionSecretBytes = 32

// databaseConfig is the configuration of the commands that need only PostgreSQL.
type databaseConfig struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Config is the configuration of the server. docs/configuration.md describes each variable.
type Config struct {
	DatabaseURL     string   `env:"DATABASE_URL,notEmpty"`
	RedisURL        string   `env:"REDIS_URL,notEmpty"`
	SMTPURL         string   `env:"SMTP_URL,notEmpty"`
	MailFrom        string   `env:"MAIL_FROM,notEmpty"`
	PublicURL       string   `env:"PUBLIC_URL,notEmpty"`
	ContactEmail    string   `env:"CONTACT_EMAIL,notEmpty"`
	SessionSecret   string   `env:"SESSION_SECRET,notEmpty"`
	MediaStorageURL string   `env:"MEDIA_STORAGE_URL,notEmpty"`
	TrustedProxies  []string `env:"TRUSTED_PROXIES,notEmpty"`
	ListenAddress   string   `env:"LISTEN_ADDRESS" envDefault:":8080"`
	AppleClientIDs  []string `env:"APPLE_CLIENT_IDS"`
	GoogleClientIDs []string `env:"GOOGLE_CLIENT_IDS"`
	ValhallaURL     string   `env:"VALHALLA_URL"`
	StreetTilesPath string   `env:"STREET_TILES_PATH"`
	AppStoreURL     string   `env:"APP_STORE_URL"`
	PlayStoreURL    string   `env:"PLAY_STORE_URL"`
	// AppleKey is nil if its variables are not set.
	AppleKey *identity.AppleKey `env:"-"`
}

// LoadDatabaseURL reads DATABASE_URL alone.
func LoadDatabaseURL() (string, error) {
	config, err := env.ParseAs[databaseConfig]()
	return config.DatabaseURL, err
}

// Load reads the environment. Its error names every missing or invalid variable.
func Load() (Config, error) {
	var config Config
	parseErr := env.Parse(&config)
	config.normalize()
	var appleKeyErr error
	config.AppleKey, appleKeyErr = loadAppleKey()
	return config, errors.Join(parseErr, config.validate(), appleKeyErr)
}

func (config *Config) normalize() {
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	config.ValhallaURL = strings.TrimRight(config.ValhallaURL, "/")
	for _, list := range []*[]string{&config.TrustedProxies, &config.AppleClientIDs, &config.GoogleClientIDs} {
		*list = strings.Fields(strings.Join(*list, " "))
	}
	if slices.Equal(config.TrustedProxies, []string{"none"}) {
		config.TrustedProxies = nil
	}
}

// validate checks the values that are set; env.Parse reports the missing ones.
func (config *Config) validate() error {
	errs := []error{
		validateHTTPURL("PUBLIC_URL", config.PublicURL),
		validateHTTPURL("VALHALLA_URL", config.ValhallaURL),
		validateHTTPURL("APP_STORE_URL", config.AppStoreURL),
		validateHTTPURL("PLAY_STORE_URL", config.PlayStoreURL),
	}
	if length := len(config.SessionSecret); length > 0 && length < minSessionSecretBytes {
		errs = append(errs, fmt.Errorf("SESSION_SECRET has %d bytes, expected at least %d", length, minSessionSecretBytes))
	}
	if _, err := mail.ParseAddress(config.ContactEmail); config.ContactEmail != "" && err != nil {
		errs = append(errs, fmt.Errorf("CONTACT_EMAIL %q is not an email address", config.ContactEmail))
	}
	for _, proxy := range config.TrustedProxies {
		if _, err := netip.ParsePrefix(proxy); err != nil {
			errs = append(errs, fmt.Errorf(`TRUSTED_PROXIES has %q, expected CIDR ranges or "none"`, proxy))
		}
	}
	return errors.Join(errs...)
}

func validateHTTPURL(variable, value string) error {
	if value == "" {
		return nil
	}
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("%s is not an http or https URL", variable)
	}
	return nil
}
