// Package builds manages build posts and their answers.
package builds

import "vanfolk/server/internal/services"

// Service manages build posts and their answers.
type Service struct {
	services.Dependencies
}

// NewService returns a Service.
func NewService(dependencies services.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}
