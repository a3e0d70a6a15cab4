package places

import (
	"context"
	"fmt"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/database"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/visibility"
)

// summaryColumns are those that models.Place.ToSummary reads.
const summaryColumns = `id, name, type, lat, lon, amenities, is_free, review_count, rating_sum, max_height_m,
	max_width_m, max_length_m, max_weight_t, photo_keys[1:1] AS photo_keys, status, hidden_at`

// ListPlaces returns a summary of every place in bbox.
func (s *Service) ListPlaces(ctx context.Context, viewer access.Viewer, bbox string) (api.PlaceSummaryList, error) {
	places, err := findPlacesInBox(s.DB.WithContext(ctx).Select(summaryColumns), viewer, bbox)
	summaries := lo.Map(places, func(place models.Place, _ int) api.PlaceSummary { return place.ToSummary() })
	return api.PlaceSummaryList{Items: summaries}, err
}

// ListPlaceDetails returns every place in bbox with its latest reviews.
func (s *Service) ListPlaceDetails(ctx context.Context, viewer access.Viewer, bbox string) (api.PlaceList, error) {
	db := s.DB.WithContext(ctx)
	places, err := findPlacesInBox(db, viewer, bbox)
	if err != nil {
		return api.PlaceList{}, err
	}
	details, err := loadDetails(db, viewer, places)
	return api.PlaceList{Items: details}, err
}

// findPlacesInBox orders by id, so that unchanged content has an unchanged ETag.
func findPlacesInBox(db *gorm.DB, viewer access.Viewer, bbox string) ([]models.Place, error) {
	bound, err := parseListBoundingBox(bbox)
	if err != nil {
		return nil, err
	}
	var places []models.Place
	query := db.Scopes(database.FilterByBound(bound), visibility.FilterRows(visibility.Places, viewer))
	if err := query.Order("id").Find(&places).Error; err != nil {
		return nil, fmt.Errorf("find places by bbox: %w", err)
	}
	return places, nil
}
