package places

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/geodata"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/ratelimit"
	"vanfolk/server/internal/services"
	"vanfolk/server/internal/services/media"
	"vanfolk/server/internal/services/moderation"
	"vanfolk/server/internal/validation"
	"vanfolk/server/internal/visibility"
)

// CreatePlace submits a place for review.
func (s *Service) CreatePlace(ctx context.Context, viewer access.Viewer, input api.PlaceInput) (api.Place, error) {
	if err := s.Limiter.CountRequest(ctx, ratelimit.Submissions, viewer.ID.String()); err != nil {
		return api.Place{}, err
	}
	place := models.Place{ID: models.ResolveID(input.ID), Submission: models.NewSubmission(viewer.ID)}
	err := services.CreateOnce(s.DB.WithContext(ctx), visibility.Places, viewer, place.ID, func(tx *gorm.DB) error {
		if err := applyInput(tx, viewer, &place, input); err != nil {
			return err
		}
		return tx.Create(&place).Error
	})
	if err != nil {
		return api.Place{}, fmt.Errorf("create place %s: %w", place.ID, err)
	}
	return s.GetPlace(ctx, viewer, place.ID)
}

// UpdatePlace changes a place, as its submitter until approval or as a moderator.
func (s *Service) UpdatePlace(ctx context.Context, viewer access.Viewer, id uuid.UUID, patch api.PlacePatch) (api.Place, error) {
	err := s.changePlace(ctx, viewer, id, func(tx *gorm.DB, place *models.Place) error {
		input, err := validation.ApplyPatch(convertToInput(*place), patch)
		if err != nil {
			return err
		}
		if err := applyInput(tx, viewer, place, input); err != nil {
			return err
		}
		viewer.ResubmitIfRejected(&place.Submission)
		place.EditedAt = new(tx.NowFunc())
		if err := tx.Save(place).Error; err != nil {
			return err
		}
		return moderation.RecordChange(tx, viewer, api.RecordedActionKindEdit, api.TargetTypePlace, id)
	})
	if err != nil {
		return api.Place{}, err
	}
	return s.GetPlace(ctx, viewer, id)
}

// DeletePlace deletes a place, as its submitter until approval or as a moderator.
// Its reviews and favourites are deleted by cascade.
func (s *Service) DeletePlace(ctx context.Context, viewer access.Viewer, id uuid.UUID) error {
	return s.changePlace(ctx, viewer, id, func(tx *gorm.DB, place *models.Place) error {
		if err := moderation.RecordChange(tx, viewer, api.RecordedActionKindDelete, api.TargetTypePlace, id); err != nil {
			return err
		}
		return tx.Delete(place).Error
	})
}

// changePlace runs change in a transaction that holds the lock on a place that the viewer may change.
func (s *Service) changePlace(
	ctx context.Context, viewer access.Viewer, id uuid.UUID, change func(*gorm.DB, *models.Place) error,
) error {
	checkAccess := func(place *models.Place) error { return viewer.CheckCanChangeSubmission(place.Submission) }
	return services.ChangeRow(s.DB.WithContext(ctx), visibility.Places, viewer, id, checkAccess, change)
}

func applyInput(tx *gorm.DB, viewer access.Viewer, place *models.Place, input api.PlaceInput) (err error) {
	point := orb.Point{input.Lon, input.Lat}
	country, isCovered := geodata.FindCountry(point)
	if !isCovered {
		return problem.NewFieldError("lat", api.FieldErrorCodeInvalid, "lat and lon are at sea or outside Europe")
	}
	town, _ := geodata.FindNearestTown(point)
	place.Lat, place.Lon, place.Country, place.Town = input.Lat, input.Lon, country, town.Name
	place.Name = input.Name
	place.Type = input.Type
	place.Description = lo.FromPtr(input.Description)
	place.Amenities = lo.Map(lo.FromPtr(input.Amenities), func(amenity api.Amenity, _ int) string { return string(amenity) })
	place.IsFree = input.IsFree
	place.PriceText = lo.EmptyableToPtr(lo.FromPtr(input.PriceText))
	place.MaxHeightM = input.MaxHeightM
	place.MaxWidthM = input.MaxWidthM
	place.MaxLengthM = input.MaxLengthM
	place.MaxWeightT = input.MaxWeightT
	place.MaxStayHours = input.MaxStayHours
	place.IsOvernightAllowed = input.IsOvernightAllowed
	if place.URL, err = validation.NormalizeWebsite(input.URL); err != nil {
		return err
	}
	place.Photos, err = media.ResolvePhotos(tx, viewer, lo.FromPtr(input.PhotoKeys), place.PhotoKeys)
	return err
}

func convertToInput(place models.Place) api.PlaceInput {
	return api.PlaceInput{
		Name:               place.Name,
		Type:               place.Type,
		Lat:                place.Lat,
		Lon:                place.Lon,
		Description:        &place.Description,
		Amenities:          new(place.ToSummary().Amenities),
		PhotoKeys:          new([]string(place.PhotoKeys)),
		IsFree:             place.IsFree,
		PriceText:          place.PriceText,
		MaxHeightM:         place.MaxHeightM,
		MaxWidthM:          place.MaxWidthM,
		MaxLengthM:         place.MaxLengthM,
		MaxWeightT:         place.MaxWeightT,
		MaxStayHours:       place.MaxStayHours,
		IsOvernightAllowed: place.IsOvernightAllowed,
		URL:                place.URL,
	}
}
