package models

import (
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/samber/lo"

	"vanfolk/server/api"
)

// Place is somewhere to park, sleep or explore. A nil property is unknown.
// A trigger derives ReviewCount and RatingSum from its visible reviews.
type Place struct {
	ID                 uuid.UUID
	Name               string
	Type               api.PlaceType
	Lat                float64
	Lon                float64
	Country            string
	Town               string
	Description        string
	Amenities          pq.StringArray `gorm:"type:text[]"`
	IsFree             *bool
	PriceText          *string
	MaxHeightM         *float64
	MaxWidthM          *float64
	MaxLengthM         *float64
	MaxWeightT         *float64
	MaxStayHours       *int
	IsOvernightAllowed *bool
	URL                *string
	ReviewCount        int `gorm:"->"`
	RatingSum          int `gorm:"->"`
	// ImportKey is nil for a member's place.
	ImportKey *string
	Photos
	Submission
	// EditedAt keeps later imports from overwriting the place.
	EditedAt  *time.Time
	CreatedAt time.Time
}

// ToSummary returns the API representation for the map.
func (place Place) ToSummary() api.PlaceSummary {
	summary := api.PlaceSummary{
		ID:          place.ID,
		Name:        place.Name,
		Type:        place.Type,
		Lat:         place.Lat,
		Lon:         place.Lon,
		Amenities:   lo.Map(place.Amenities, func(amenity string, _ int) api.Amenity { return api.Amenity(amenity) }),
		IsFree:      place.IsFree,
		ReviewCount: place.ReviewCount,
		MaxHeightM:  place.MaxHeightM,
		MaxWidthM:   place.MaxWidthM,
		MaxLengthM:  place.MaxLengthM,
		MaxWeightT:  place.MaxWeightT,
		CoverKey:    lo.EmptyableToPtr(lo.FirstOrEmpty(place.PhotoKeys)),
		Status:      place.GetStatus(),
	}
	if place.ReviewCount > 0 {
		summary.Rating = new(math.Round(10*float64(place.RatingSum)/float64(place.ReviewCount)) / 10)
	}
	return summary
}
