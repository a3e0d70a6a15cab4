// Package media stores and serves photos.
package media

import (
	"context"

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
	jobs.RegisterPeriodic(dependencies.Jobs, "media:delete-unused", cleanUpInterval, func(ctx context.Context) error {
		return DeleteUnusedPhotos(ctx, dependencies)
	})
	return &Service{Dependencies: dependencies, processor: photo.NewProcessor()}
}
