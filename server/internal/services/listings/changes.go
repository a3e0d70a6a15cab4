package listings

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/ratelimit"
	"vanfolk/server/internal/services"
	"vanfolk/server/internal/services/screening"
	"vanfolk/server/internal/validation"
	"vanfolk/server/internal/visibility"
)

// editableFields holds what a ListingPatch can change.
type editableFields struct {
	api.ListingInput
	Status api.ListingStatus `json:"status"`
}

// CreateListing publishes a listing.
func (s *Service) CreateListing(ctx context.Context, viewer access.Viewer, input api.ListingInput) (api.Listing, error) {
	if err := s.Limiter.CountRequest(ctx, ratelimit.Listings, viewer.ID.String()); err != nil {
		return api.Listing{}, err
	}
	listing := models.Listing{ID: models.ResolveID(input.ID), SellerID: viewer.ID, Status: api.ListingStatusActive}
	err := services.CreateOnce(s.DB.WithContext(ctx), visibility.Listings, viewer, listing.ID, func(tx *gorm.DB) error {
		if err := applyInput(tx, viewer, &listing, input); err != nil {
			return err
		}
		if err := checkDailyLimit(tx, viewer); err != nil {
			return err
		}
		if err := tx.Create(&listing).Error; err != nil {
			return err
		}
		return screening.ScreenListing(tx, listing)
	})
	if err != nil {
		return api.Listing{}, fmt.Errorf("create listing %s: %w", listing.ID, err)
	}
	return s.GetListing(ctx, viewer, listing.ID)
}

// UpdateListing changes the fields or the status of a listing of the viewer.
func (s *Service) UpdateListing(ctx context.Context, viewer access.Viewer, id uuid.UUID, patch api.ListingPatch) (api.Listing, error) {
	err := s.changeOwnListing(ctx, viewer, id, func(tx *gorm.DB, listing *models.Listing) error {
		fields, err := validation.ApplyPatch(editableFields{convertToInput(*listing), listing.Status}, patch)
		if err != nil {
			return err
		}
		if err := applyInput(tx, viewer, listing, fields.ListingInput); err != nil {
			return err
		}
		if fields.Status == api.ListingStatusActive {
			if err := checkReactivation(tx, viewer, *listing); err != nil {
				return err
			}
		}
		listing.Status = fields.Status
		if err := tx.Save(listing).Error; err != nil {
			return err
		}
		return screening.ScreenListing(tx, *listing)
	})
	if err != nil {
		return api.Listing{}, err
	}
	return s.GetListing(ctx, viewer, id)
}

// DeleteListing deletes a listing of the viewer. Its conversations remain.
func (s *Service) DeleteListing(ctx context.Context, viewer access.Viewer, id uuid.UUID) error {
	return s.changeOwnListing(ctx, viewer, id, func(tx *gorm.DB, listing *models.Listing) error {
		return tx.Delete(listing).Error
	})
}

func (s *Service) changeOwnListing(ctx context.Context, viewer access.Viewer, id uuid.UUID, change func(*gorm.DB, *models.Listing) error) error {
	checkAccess := func(listing *models.Listing) error { return viewer.CheckOwner(listing.SellerID) }
	return services.ChangeRow(s.DB.WithContext(ctx), visibility.Listings, viewer, id, checkAccess, change)
}
