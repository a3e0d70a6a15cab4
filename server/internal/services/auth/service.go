// Package auth signs members in.
package auth

import "vanfolk/server/internal/services"

// Service signs members in.
type Service struct {
	services.Dependencies
}

// NewService returns a Service.
func NewService(dependencies services.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}
