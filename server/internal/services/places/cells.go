package places

import (
	"context"
	"fmt"
	"math"

	"vanfolk/server/api"
)

const (
	// cellSizeDeg is the grid of the place_cells table.
	cellSizeDeg = 0.25
	// maxClustersPerSide bounds a response to about a thousand clusters.
	maxClustersPerSide = 32
)

// ListClusters counts the public places of every cluster cell that overlaps bbox. A cell is
// counted whole, so its cluster does not change while the map pans.
func (s *Service) ListClusters(ctx context.Context, bbox string) (api.PlaceClusterList, error) {
	bound, err := parseBoundingBox(bbox)
	if err != nil {
		return api.PlaceClusterList{}, err
	}
	level := max(0, int(math.Ceil(math.Log2(measureSpanDeg(bound)/cellSizeDeg/maxClustersPerSide))))
	clusters := api.PlaceClusterList{CellSizeDeg: math.Ldexp(cellSizeDeg, level), Items: []api.PlaceCluster{}}
	getCellIndex := func(degrees float64, round func(float64) float64) int {
		return int(round(degrees/clusters.CellSizeDeg)) << level
	}
	clusterKey := fmt.Sprintf("cell_column >> %[1]d, cell_row >> %[1]d", level)

	err = s.DB.WithContext(ctx).Table("place_cells").
		Select(`round(sum(lat_sum) / sum(place_count) / 1e6, 4) AS lat, round(sum(lon_sum) / sum(place_count) / 1e6, 4) AS lon,
			sum(park_count) AS park, sum(sleep_count) AS sleep, sum(explore_count) AS explore`).
		Where("cell_column >= ? AND cell_column < ?", getCellIndex(bound.Left(), math.Floor), getCellIndex(bound.Right(), math.Ceil)).
		Where("cell_row >= ? AND cell_row < ?", getCellIndex(bound.Bottom(), math.Floor), getCellIndex(bound.Top(), math.Ceil)).
		Where("place_count > 0").Group(clusterKey).Order(clusterKey).Find(&clusters.Items).Error
	if err != nil {
		return clusters, fmt.Errorf("count places at cluster level %d: %w", level, err)
	}
	return clusters, nil
}

// ListCells returns the grid cells that hold public places of country.
func (s *Service) ListCells(ctx context.Context, country string) (api.PlaceCellList, error) {
	cells := api.PlaceCellList{Items: []api.PlaceCell{}}
	err := s.DB.WithContext(ctx).Table("place_cells").Select(`cell_column AS "column", cell_row AS "row", place_count`).
		Where("country = ? AND place_count > 0", country).Order("cell_column, cell_row").Find(&cells.Items).Error
	if err != nil {
		return cells, fmt.Errorf("find place cells of %s: %w", country, err)
	}
	return cells, nil
}
