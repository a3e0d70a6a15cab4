// Package messages manages conversations and their messages.
package messages

import "vanfolk/server/internal/services"

// Service manages conversations and their messages.
type Service struct {
	services.Dependencies
}

// NewService returns a Service.
func NewService(dependencies services.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}
