// Package media stores and serves photos.
package media

import (
	"vanfolk/server/internal/jobs"
	"vanfolk/server/internal/photo"
	"vanfolk/server/internal/services"
)

// Service stores and serves photos.
type Service struct {
	services.Dependencies
	processor *photo.Processor
}

// NewService returns a Service and registers the clean-up job.
func NewService(dependencies services.Dependencies) *Service {
	s := &Service{Dependencies: dependencies, processor: photo.NewProcessor()}
	jobs.RegisterPeriodic(s.Jobs, "media:delete-unused", cleanUpInterval, s.deleteUnusedPhotos)
	return s
}
