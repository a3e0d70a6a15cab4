// Package tiles serves street tiles.
package tiles

import (
	"vanfolk/server/api"
	"vanfolk/server/internal/services"
)

// Service serves street tiles.
type Service struct {
	services.Dependencies
}

// NewService returns a Service.
func NewService(dependencies services.Dependencies) (*Service, error) {
	return &Service{Dependencies: dependencies}, nil
}

// GetCoverage returns the extent of the street tiles, or nil without an archive.
func (s *Service) GetCoverage() *api.StreetTileCoverage { return nil }
