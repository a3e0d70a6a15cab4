package config_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"encoding/pem"
	"os"
	"path/filepath"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/internal/identity"
)

func writePrivateKey(t *testing.T, curve elliptic.Curve) (path string, key *ecdsa.PrivateKey) {
	path, key = filepath.Join(t.TempDir(), "AuthKey.p8"), lo.Must(ecdsa.GenerateKey(curve, rand.Reader))
	encoded := pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: lo.Must(x509.MarshalPKCS8PrivateKey(key))})
	require.NoError(t, os.WriteFile(path, encoded, 0o600))
	return path, key
}

func setAppleKeyVariables(t *testing.T) *ecdsa.PrivateKey {
	path, key := writePrivateKey(t, elliptic.P256())
	t.Setenv("APPLE_TEAM_ID", "TEAM123456")
	t.Setenv("APPLE_KEY_ID", "KEY1234567")
	t.Setenv("APPLE_PRIVATE_KEY_PATH", path)
	return key
}

func TestLoadReadsTheAppleKey(t *testing.T) {
	privateKey := setAppleKeyVariables(t)

	loaded, err := loadConfig(t, "APPLE_CLIENT_IDS", "example.vanfolk.app")

	require.NoError(t, err)
	assert.Equal(t, &identity.AppleKey{TeamID: "TEAM123456", KeyID: "KEY1234567", PrivateKey: privateKey}, loaded.AppleKey)
}

func TestLoadAcceptsAppleClientIDsWithoutAKey(t *testing.T) {
	loaded, err := loadConfig(t, "APPLE_CLIENT_IDS", "example.vanfolk.app")

	require.NoError(t, err)
	assert.Nil(t, loaded.AppleKey)
}

func TestLoadNamesTheMissingAppleKeyVariable(t *testing.T) {
	for _, variable := range []string{"APPLE_TEAM_ID", "APPLE_KEY_ID", "APPLE_PRIVATE_KEY_PATH"} {
		setAppleKeyVariables(t)

		_, err := loadConfig(t, variable, "")

		assert.ErrorContains(t, err, variable)
	}
}

func TestLoadRefusesAFileWithoutAP256Key(t *testing.T) {
	setAppleKeyVariables(t)
	otherCurvePath, _ := writePrivateKey(t, elliptic.P384())

	for _, path := range []string{otherCurvePath, "config.go"} {
		_, err := loadConfig(t, "APPLE_PRIVATE_KEY_PATH", path)

		assert.ErrorContains(t, err, "P-256 private key")
	}
}

func TestLoadDoesNotQuoteAKeyThatIsGivenAsThePath(t *testing.T) {
	setAppleKeyVariables(t)

	_, err := loadConfig(t, "APPLE_PRIVATE_KEY_PATH", "confidential")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "confidential")
}
