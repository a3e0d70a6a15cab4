package models

import (
	"time"

	"github.com/google/uuid"

	"vanfolk/server/api"
)

// Listing offers a van, part, gear or rental.
type Listing struct {
	ID          uuid.UUID
	SellerID    uuid.UUID
	Kind        api.ListingKind
	Title       string
	Description string
	// Price is in minor units of Currency, per day for a rental.
	Price     int
	Currency  api.Currency
	Condition api.ListingCondition
	Country   string
	City      string
	// Lat and Lon are the centre of City.
	Lat           *float64
	Lon           *float64
	AvailableFrom *time.Time
	AvailableTo   *time.Time
	Year          *int
	MileageKm     *int
	SeatCount     *int
	BerthCount    *int
	// Status is active, sold or rented.
	Status api.ListingStatus
	Photos
	Hiding
	CreatedAt time.Time
}

// ToSummary returns the API representation for lists.
func (listing Listing) ToSummary() api.ListingSummary {
	summary := api.ListingSummary{
		ID:            listing.ID,
		SellerID:      listing.SellerID,
		Kind:          listing.Kind,
		Title:         listing.Title,
		Price:         listing.Price,
		Currency:      listing.Currency,
		PricePer:      listing.GetPricePer(),
		Condition:     listing.Condition,
		Country:       listing.Country,
		City:          listing.City,
		CoverKey:      listing.PhotoKeys[0],
		CoverBlurhash: listing.CoverBlurhash,
		Status:        listing.Status,
		CreatedAt:     listing.CreatedAt,
	}
	if listing.Kind == api.ListingKindRental {
		summary.AvailableFrom = &api.Date{Time: *listing.AvailableFrom}
		summary.AvailableTo = &api.Date{Time: *listing.AvailableTo}
	}
	if listing.IsHidden() {
		summary.Status = api.ListingStatusHidden
	}
	return summary
}

// GetPricePer returns the unit of Price, which follows from Kind.
func (listing Listing) GetPricePer() api.PricePer {
	if listing.Kind == api.ListingKindRental {
		return api.PricePerDay
	}
	return api.PricePerTotal
}
