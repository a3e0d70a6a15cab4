// Package appletokens stores the refresh tokens of Sign in with Apple and revokes those of deleted
// accounts, as the App Store requires. Only jobs call Apple, so its outage fails no request.
package appletokens

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/sha256"

	"github.com/samber/lo"

	"vanfolk/server/internal/jobs"
	"vanfolk/server/internal/services"
)

// Service stores and revokes tokens. It does nothing without Dependencies.AppleClient.
type Service struct {
	services.Dependencies
	cipher      cipher.AEAD
	exchangeJob *jobs.Job[codeExchange]
}

// NewService returns a Service and registers its jobs.
func NewService(dependencies services.Dependencies) *Service {
	s := &Service{Dependencies: dependencies, cipher: newCipher(dependencies.Config.SessionSecret)}
	if s.AppleClient != nil {
		s.exchangeJob = jobs.Register(s.Jobs, "appletokens:exchange-code", s.exchangeCode)
		jobs.RegisterPeriodic(s.Jobs, "appletokens:revoke-orphaned", revocationInterval, s.revokeOrphanedTokens)
	}
	return s
}

// newCipher returns AES-256-GCM with a key derived from secret. Seal and Open take a nil nonce.
func newCipher(secret string) cipher.AEAD {
	const keyBytes = 32
	// These calls fail only for an invalid key length.
	key := lo.Must(hkdf.Key(sha256.New, []byte(secret), nil, "apple refresh tokens", keyBytes))
	return lo.Must(cipher.NewGCMWithRandomNonce(lo.Must(aes.NewCipher(key))))
}
