// Package places manages places, reviews and favourites.
package places

import "vanfolk/server/internal/services"

// Service manages places, reviews and favourites.
type Service struct {
	services.Dependencies
}

// NewService returns a Service.
func NewService(dependencies services.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}
