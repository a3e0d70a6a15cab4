// Package geocoding finds locations by name and by position.
package geocoding

import "vanfolk/server/internal/services"

// Service finds locations by name and by position.
type Service struct {
	services.Dependencies
}

// NewService returns a Service.
func NewService(dependencies services.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}
