// Package account manages the caller's own account.
package account

import "vanfolk/server/internal/services"

// Service manages the caller's own account.
type Service struct {
	services.Dependencies
}

// NewService returns a Service.
func NewService(dependencies services.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}
