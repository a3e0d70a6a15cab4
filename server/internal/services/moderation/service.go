// Package moderation manages reports and moderators' actions.
package moderation

import "vanfolk/server/internal/services"

// Service manages reports and moderators' actions.
type Service struct {
	services.Dependencies
}

// NewService returns a Service.
func NewService(dependencies services.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}
