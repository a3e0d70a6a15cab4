package places

import (
	"context"
	"fmt"

	"github.com/paulmach/orb"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/database"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/visibility"
)

const summaryColumns = `id, name, type, lat, lon, amenities, is_free, review_count, rating_sum,
	max_height_m, max_width_m, max_length_m, max_weight_t, photo_keys[1:1], status, hidden_at`

// summaryRow is a place of which only summaryColumns are loaded.
type summaryRow struct {
	models.Place
}

// ListScanTargets implements database.DirectRow for summaryColumns.
func (row *summaryRow) ListScanTargets() []any {
	return []any{
		&row.ID, &row.Name, &row.Type, &row.Lat, &row.Lon, &row.Amenities, &row.IsFree, &row.ReviewCount, &row.RatingSum,
		&row.MaxHeightM, &row.MaxWidthM, &row.MaxLengthM, &row.MaxWeightT, &row.PhotoKeys, &row.Status, &row.HiddenAt,
	}
}

// ListPlaces returns a summary of every place in bbox.
func (s *Service) ListPlaces(ctx context.Context, viewer access.Viewer, bbox string) (api.PlaceSummaryList, error) {
	list := api.PlaceSummaryList{Items: []api.PlaceSummary{}}
	bound, err := parseListBoundingBox(bbox)
	if err != nil {
		return list, err
	}
	query := selectPlacesInBound(s.DB.WithContext(ctx), viewer, bound).Select(summaryColumns)
	if err := database.ScanRows(query, func(row summaryRow) { list.Items = append(list.Items, row.ToSummary()) }); err != nil {
		return list, fmt.Errorf("find place summaries by bbox: %w", err)
	}
	return list, nil
}

// ListPlaceDetails returns every place in bbox with its latest reviews.
func (s *Service) ListPlaceDetails(ctx context.Context, viewer access.Viewer, bbox string) (api.PlaceList, error) {
	bound, err := parseListBoundingBox(bbox)
	if err != nil {
		return api.PlaceList{}, err
	}
	db := s.DB.WithContext(ctx)
	var places []models.Place
	if err := selectPlacesInBound(db, viewer, bound).Find(&places).Error; err != nil {
		return api.PlaceList{}, fmt.Errorf("find places by bbox: %w", err)
	}
	details, err := loadDetails(db, viewer, places)
	return api.PlaceList{Items: details}, err
}

// selectPlacesInBound orders by id, so that unchanged content has an unchanged ETag.
func selectPlacesInBound(db *gorm.DB, viewer access.Viewer, bound orb.Bound) *gorm.DB {
	return db.Table("places").Scopes(database.FilterByBound(bound), visibility.FilterRows(visibility.Places, viewer)).Order("id")
}
