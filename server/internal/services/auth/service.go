// Package auth signs members in.
package auth

import (
	"time"

	"vanfolk/server/internal/jobs"
	"vanfolk/server/internal/services"
	"vanfolk/server/internal/services/appletokens"
	"vanfolk/server/internal/services/sessions"
)

// Service signs members in.
type Service struct {
	services.Dependencies
	sessions    *sessions.Service
	appleTokens *appletokens.Service
	hasher      identityHasher
	mailJob     *jobs.Job[signInMail]
}

// NewService returns a Service and registers its jobs.
func NewService(dependencies services.Dependencies) *Service {
	s := &Service{
		Dependencies: dependencies,
		sessions:     sessions.NewService(dependencies),
		appleTokens:  appletokens.NewService(dependencies),
		hasher:       identityHasher{secret: dependencies.Config.SessionSecret},
	}
	s.mailJob = jobs.Register(s.Jobs, "auth:send-code", s.sendSignInMail)
	jobs.RegisterPeriodic(s.Jobs, "auth:delete-expired", time.Hour, s.deleteExpiredRows)
	return s
}
