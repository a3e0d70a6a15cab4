// Package notifications manages members' inboxes.
package notifications

import "vanfolk/server/internal/services"

// Service manages members' inboxes.
type Service struct {
	services.Dependencies
}

// NewService returns a Service.
func NewService(dependencies services.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}
