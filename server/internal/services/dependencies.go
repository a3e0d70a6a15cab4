// Package services holds what the area packages below it share.
// Each area package owns its business rules and transactions.
package services

import (
	"log/slog"

	"gocloud.dev/blob"
	"gorm.io/gorm"

	"vanfolk/server/internal/config"
	"vanfolk/server/internal/identity"
	"vanfolk/server/internal/jobs"
	"vanfolk/server/internal/mail"
	"vanfolk/server/internal/ratelimit"
	"vanfolk/server/internal/realtime"
)

// Dependencies holds the external systems that services use. DB.NowFunc is the clock.
type Dependencies struct {
	Config           config.Config
	Logger           *slog.Logger
	DB               *gorm.DB
	Limiter          *ratelimit.Limiter
	Jobs             *jobs.Queue
	Hub              *realtime.Hub
	MailSender       *mail.Sender
	MediaBucket      *blob.Bucket
	IdentityVerifier *identity.Verifier
	// AppleClient is nil without Config.AppleKey.
	AppleClient *identity.AppleClient
}
