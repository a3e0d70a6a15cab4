// Package tiles serves street tiles.
package tiles

import (
	"fmt"

	"github.com/paulmach/orb/maptile"

	"vanfolk/server/api"
	"vanfolk/server/internal/services"
	"vanfolk/server/internal/streettiles"
)

// Service serves street tiles.
type Service struct {
	// archive is nil without STREET_TILES_PATH. It stays open for the life of the process.
	archive *streettiles.Archive
}

// NewService returns a Service, or an error if STREET_TILES_PATH names no readable archive.
func NewService(dependencies services.Dependencies) (*Service, error) {
	if dependencies.Config.StreetTilesPath == "" {
		return &Service{}, nil
	}
	archive, err := streettiles.Open(dependencies.Config.StreetTilesPath)
	if err != nil {
		return nil, fmt.Errorf("STREET_TILES_PATH: %w", err)
	}
	return &Service{archive: archive}, nil
}

// GetCoverage returns the extent of the street tiles, or nil without an archive.
func (s *Service) GetCoverage() *api.StreetTileCoverage {
	if s.archive == nil {
		return nil
	}
	bound := s.archive.Bound
	return &api.StreetTileCoverage{
		Bounds:  []float64{bound.Left(), bound.Bottom(), bound.Right(), bound.Top()},
		MaxZoom: s.archive.MaxZoom,
	}
}

// ReadTile returns a vector tile, or streettiles.ErrTileNotFound.
func (s *Service) ReadTile(tile maptile.Tile) ([]byte, error) {
	if s.archive == nil {
		return nil, streettiles.ErrTileNotFound
	}
	return s.archive.ReadTile(tile)
}
