// Package events manages events and attendance.
package events

import "vanfolk/server/internal/services"

// Service manages events and attendance.
type Service struct {
	services.Dependencies
}

// NewService returns a Service.
func NewService(dependencies services.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}
