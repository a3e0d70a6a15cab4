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

// ListPlaces returns a summary of every place in bbox. A cell can hold thousands of places,
// so it reads only the columns of a summary and scans them without GORM's reflection.
func (s *Service) ListPlaces(ctx context.Context, viewer access.Viewer, bbox string) (api.PlaceSummaryList, error) {
	list := api.PlaceSummaryList{Items: []api.PlaceSummary{}}
	bound, err := parseListBoundingBox(bbox)
	if err != nil {
		return list, err
	}
	rows, err := selectPlacesInBound(s.DB.WithContext(ctx), viewer, bound).
		Select(`id, name, type, lat, lon, amenities, is_free, review_count, rating_sum,
			max_height_m, max_width_m, max_length_m, max_weight_t, photo_keys[1:1], status, hidden_at`).Rows()
	if err != nil {
		return list, fmt.Errorf("find place summaries by bbox: %w", err)
	}
	defer func() { _ = rows.Close() }()
	var place models.Place
	targets := []any{
		&place.ID, &place.Name, &place.Type, &place.Lat, &place.Lon, &place.Amenities, &place.IsFree, &place.ReviewCount, &place.RatingSum,
		&place.MaxHeightM, &place.MaxWidthM, &place.MaxLengthM, &place.MaxWeightT, &place.PhotoKeys, &place.Status, &place.HiddenAt,
	}
	for rows.Next() {
		if err := rows.Scan(targets...); err != nil {
			return list, fmt.Errorf("scan place summary: %w", err)
		}
		list.Items = append(list.Items, place.ToSummary())
	}
	return list, rows.Err()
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
