package config

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"errors"
	"fmt"
	"os"
	"regexp"

	"github.com/caarlos0/env/v11"
	"github.com/golang-jwt/jwt/v5"

	"vanfolk/server/internal/identity"
)

var appleIDPattern = regexp.MustCompile(`^[A-Z0-9]{10}$`)

type appleKeyVariables struct {
	TeamID         string `env:"APPLE_TEAM_ID"`
	KeyID          string `env:"APPLE_KEY_ID"`
	PrivateKeyPath string `env:"APPLE_PRIVATE_KEY_PATH"`
}

// loadAppleKey returns nil if none of the variables is set. Otherwise all are required.
func loadAppleKey() (*identity.AppleKey, error) {
	variables, err := env.ParseAs[appleKeyVariables]()
	if err != nil || variables == (appleKeyVariables{}) {
		return nil, err
	}
	privateKey, err := readApplePrivateKey(variables.PrivateKeyPath)
	err = errors.Join(validateAppleID("APPLE_TEAM_ID", variables.TeamID), validateAppleID("APPLE_KEY_ID", variables.KeyID), err)
	if err != nil {
		return nil, err
	}
	return &identity.AppleKey{TeamID: variables.TeamID, KeyID: variables.KeyID, PrivateKey: privateKey}, nil
}

func validateAppleID(variable, value string) error {
	if !appleIDPattern.MatchString(value) {
		return fmt.Errorf("%s is %q, expected 10 upper-case letters or digits", variable, value)
	}
	return nil
}

func readApplePrivateKey(path string) (*ecdsa.PrivateKey, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		// Unwrapping omits the path, in case the variable holds the key itself.
		return nil, fmt.Errorf("APPLE_PRIVATE_KEY_PATH names no readable file: %w", errors.Unwrap(err))
	}
	privateKey, err := jwt.ParseECPrivateKeyFromPEM(content)
	if err != nil || privateKey.Curve != elliptic.P256() {
		return nil, errors.New("APPLE_PRIVATE_KEY_PATH names a file without a PEM-encoded P-256 private key")
	}
	return privateKey, nil
}
