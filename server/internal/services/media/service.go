// Package media stores and serves photos.
package media

import "vanfolk/server/internal/services"

// Service stores and serves photos.
type Service struct {
	services.Dependencies
}

// NewService returns a Service.
func NewService(dependencies services.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}
