package listings

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/services/users"
	"vanfolk/server/internal/visibility"
)

// GetListing returns a listing with its seller's profile.
func (s *Service) GetListing(ctx context.Context, viewer access.Viewer, id uuid.UUID) (api.Listing, error) {
	db := s.DB.WithContext(ctx)
	var listing models.Listing
	if err := db.Scopes(visibility.FilterByID(visibility.Listings, viewer, id)).Take(&listing).Error; err != nil {
		return api.Listing{}, fmt.Errorf("find listing %s: %w", id, err)
	}
	seller, err := users.FindProfile(db, viewer, listing.SellerID)
	summary := listing.ToSummary()
	return api.Listing{
		ID:            listing.ID,
		SellerID:      listing.SellerID,
		Seller:        seller,
		Kind:          listing.Kind,
		Title:         listing.Title,
		Description:   listing.Description,
		Price:         listing.Price,
		Currency:      listing.Currency,
		PricePer:      summary.PricePer,
		Condition:     listing.Condition,
		Country:       listing.Country,
		City:          listing.City,
		Lat:           listing.Lat,
		Lon:           listing.Lon,
		PhotoKeys:     listing.PhotoKeys,
		CoverKey:      summary.CoverKey,
		CoverBlurhash: listing.CoverBlurhash,
		AvailableFrom: summary.AvailableFrom,
		AvailableTo:   summary.AvailableTo,
		Year:          listing.Year,
		MileageKm:     listing.MileageKm,
		SeatCount:     listing.SeatCount,
		BerthCount:    listing.BerthCount,
		Status:        summary.Status,
		HiddenReason:  listing.HiddenReason,
		CreatedAt:     listing.CreatedAt,
	}, err
}
