package trips

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/pagination"
	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/services"
)

// tripOrder is by id, which no edit changes, so that a device paging through misses no trip.
var tripOrder = pagination.Order[models.Trip]{
	Columns: []string{"id"},
	GetKey:  func(trip *models.Trip) []any { return []any{&trip.ID} },
}

// ListTrips returns one page of the viewer's trips.
func (s *Service) ListTrips(ctx context.Context, viewer access.Viewer, params api.ListTripsParams) (api.TripPage, error) {
	query := s.DB.WithContext(ctx).Where("owner_id = ?", viewer.ID)
	if !lo.FromPtrOr(params.IncludeRoute, true) {
		query = query.Omit("route")
	}
	request := pagination.Request{Cursor: params.Cursor, Limit: params.Limit}
	items, nextCursor, err := pagination.FindPage(query, tripOrder, request, models.Trip.ToAPI)
	return api.TripPage{Items: items, NextCursor: nextCursor}, err
}

// GetTrip returns one of the viewer's trips.
func (s *Service) GetTrip(ctx context.Context, viewer access.Viewer, id uuid.UUID) (api.Trip, error) {
	trip, err := findOwnTrip(s.DB.WithContext(ctx), viewer, id)
	return trip.ToAPI(), err
}

// DeleteTrip deletes one of the viewer's trips, unless baseVersion is given and stale.
func (s *Service) DeleteTrip(ctx context.Context, viewer access.Viewer, id uuid.UUID, baseVersion *int) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := services.LockUser(tx, viewer.ID); err != nil {
			return err
		}
		trip, err := findOwnTrip(tx.Select("id", "version"), viewer, id)
		if err != nil {
			return err
		}
		if err := checkVersion(trip, lo.FromPtrOr(baseVersion, trip.Version)); err != nil {
			return err
		}
		if err := tx.Delete(&trip).Error; err != nil {
			return fmt.Errorf("delete trip %s: %w", id, err)
		}
		return nil
	})
}

func findOwnTrip(db *gorm.DB, viewer access.Viewer, id uuid.UUID) (models.Trip, error) {
	var trip models.Trip
	if err := db.Take(&trip, "id = ? AND owner_id = ?", id, viewer.ID).Error; err != nil {
		return trip, fmt.Errorf("find trip %s: %w", id, err)
	}
	return trip, nil
}

func checkVersion(stored models.Trip, baseVersion int) error {
	if stored.Version != baseVersion {
		return problem.New(api.ProblemCodeVersionConflict, "version is %d, but the trip is at version %d", baseVersion, stored.Version)
	}
	return nil
}
