package trips

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/ratelimit"
	"vanfolk/server/internal/services"
)

// SaveTrip creates, replaces or restores one of the viewer's trips.
//
// A replay returns the version that its mutationId produced, not the current one. The device bases
// its next edit on that version, and must not thereby overwrite a later save that it has not seen.
func (s *Service) SaveTrip(ctx context.Context, viewer access.Viewer, id uuid.UUID, input api.TripInput) (api.Trip, error) {
	if err := s.Limiter.CountRequest(ctx, ratelimit.TripSaves, viewer.ID.String()); err != nil {
		return api.Trip{}, err
	}
	trip := newTrip(viewer.ID, id, input)
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := services.LockUser(tx, viewer.ID); err != nil {
			return err
		}
		var replayed []models.TripMutation
		if err := selectMutations(tx, trip).Where("id = ?", input.MutationID).Find(&replayed).Error; err != nil {
			return err
		}
		if len(replayed) > 0 {
			trip.Version, trip.UpdatedAt = replayed[0].Version, replayed[0].CreatedAt
			return nil
		}
		if err := checkReplaceable(tx, viewer, id, input.Version); err != nil {
			return err
		}
		return writeNextVersion(tx, &trip)
	})
	if err != nil {
		return api.Trip{}, fmt.Errorf("save trip %s: %w", id, err)
	}
	return trip.ToAPI(), nil
}

func newTrip(ownerID, id uuid.UUID, input api.TripInput) models.Trip {
	compareOrder := func(first, second api.Stop) int { return cmp.Compare(first.Order, second.Order) }
	return models.Trip{
		ID:         id,
		OwnerID:    ownerID,
		Name:       input.Name,
		Stops:      slices.SortedStableFunc(slices.Values(input.Stops), compareOrder),
		MutationID: input.MutationID,
		Route: models.TripRoute{
			DistanceM:  input.DistanceM,
			DurationS:  input.DurationS,
			IsEstimate: input.IsEstimate,
			Legs:       input.Legs,
			Geometry:   input.Geometry,
		},
	}
}

// checkReplaceable accepts any baseVersion for an absent trip: an edit outlives a deletion.
func checkReplaceable(tx *gorm.DB, viewer access.Viewer, id uuid.UUID, baseVersion int) error {
	stored, err := findOwnTrip(tx.Select("version"), viewer, id)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	return checkVersion(stored, baseVersion)
}

func writeNextVersion(tx *gorm.DB, trip *models.Trip) error {
	if err := selectMutations(tx, *trip).Select("coalesce(max(version), 0) + 1").Scan(&trip.Version).Error; err != nil {
		return err
	}
	trip.UpdatedAt = tx.NowFunc()
	// The user lock does not exclude another member who creates the same id at the same time.
	isOwnTrip := clause.Where{Exprs: []clause.Expression{gorm.Expr("trips.owner_id = ?", trip.OwnerID)}}
	result := tx.Clauses(clause.OnConflict{UpdateAll: true, Where: isOwnTrip}).Create(trip)
	if result.Error != nil {
		return result.Error
	}
	if result.RowsAffected == 0 {
		return problem.NewNotFound()
	}
	return tx.Create(&models.TripMutation{
		OwnerID:   trip.OwnerID,
		TripID:    trip.ID,
		ID:        trip.MutationID,
		Version:   trip.Version,
		CreatedAt: trip.UpdatedAt,
	}).Error
}

func selectMutations(tx *gorm.DB, trip models.Trip) *gorm.DB {
	return tx.Model(&models.TripMutation{}).Where("owner_id = ? AND trip_id = ?", trip.OwnerID, trip.ID)
}
