// Package listings manages market listings.
package listings

import "vanfolk/server/internal/services"

// Service manages market listings.
type Service struct {
	services.Dependencies
}

// NewService returns a Service.
func NewService(dependencies services.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}
