// Package trips stores and routes trips.
package trips

import "vanfolk/server/internal/services"

// Service stores and routes trips.
type Service struct {
	services.Dependencies
}

// NewService returns a Service.
func NewService(dependencies services.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}
