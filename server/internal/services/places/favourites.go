package places

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/pagination"
	"vanfolk/server/internal/visibility"
)

type favouriteRow struct {
	models.Place
	SavedAt time.Time
}

var favouriteOrder = pagination.Order[favouriteRow]{
	Columns:      []string{"favourites.created_at", "favourites.place_id"},
	IsDescending: true,
	GetKey:       func(row *favouriteRow) []any { return []any{&row.SavedAt, &row.ID} },
}

// ListFavourites returns one page of the viewer's favourite places, most recently saved first.
func (s *Service) ListFavourites(ctx context.Context, viewer access.Viewer, request pagination.Request) (api.PlacePage, error) {
	db := s.DB.WithContext(ctx)
	query := db.Table("favourites").Select("places.*, favourites.created_at AS saved_at").
		Joins("JOIN places ON places.id = favourites.place_id").
		Where("user_id = ?", viewer.ID).Scopes(visibility.FilterRows(visibility.Places, viewer))
	places, nextCursor, err := pagination.FindPage(query, favouriteOrder, request, func(row favouriteRow) models.Place { return row.Place })
	if err != nil {
		return api.PlacePage{}, err
	}
	items, err := loadDetails(db, viewer, places)
	return api.PlacePage{Items: items, NextCursor: nextCursor}, err
}

// AddFavourite saves a place for the viewer. A repeated call changes nothing.
func (s *Service) AddFavourite(ctx context.Context, viewer access.Viewer, placeID uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	if err := visibility.CheckVisible(db, visibility.Places, viewer, placeID); err != nil {
		return err
	}
	favourite := models.Favourite{UserID: viewer.ID, PlaceID: placeID}
	if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&favourite).Error; err != nil {
		return fmt.Errorf("add favourite place %s: %w", placeID, err)
	}
	return nil
}

// RemoveFavourite removes a place from the viewer's favourites, if it is one.
func (s *Service) RemoveFavourite(ctx context.Context, viewer access.Viewer, placeID uuid.UUID) error {
	err := s.DB.WithContext(ctx).Delete(&models.Favourite{}, "user_id = ? AND place_id = ?", viewer.ID, placeID).Error
	if err != nil {
		return fmt.Errorf("remove favourite place %s: %w", placeID, err)
	}
	return nil
}
