// Package users manages public profiles and blocks.
package users

import "vanfolk/server/internal/services"

// Service manages public profiles and blocks.
type Service struct {
	services.Dependencies
}

// NewService returns a Service.
func NewService(dependencies services.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}
