// Package trips stores and routes trips.
package trips

import (
	"vanfolk/server/internal/routing"
	"vanfolk/server/internal/services"
)

// Service stores and routes trips.
type Service struct {
	services.Dependencies
	router *routing.Router
}

// NewService returns a Service.
func NewService(dependencies services.Dependencies) *Service {
	router := routing.NewRouter(dependencies.Config.ValhallaURL, dependencies.DB.NowFunc)
	return &Service{Dependencies: dependencies, router: router}
}
