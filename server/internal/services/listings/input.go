package listings

import (
	"github.com/paulmach/orb"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/geodata"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/services/media"
)

// applyInput checks the rules that the schema cannot express and copies input to listing.
// It drops the fields that the listing's kind does not have.
func applyInput(tx *gorm.DB, viewer access.Viewer, listing *models.Listing, input api.ListingInput) (err error) {
	listing.Kind = input.Kind
	if expected := listing.GetPricePer(); lo.FromPtrOr(input.PricePer, expected) != expected {
		return problem.NewFieldError("pricePer", api.FieldErrorCodeInvalid, "pricePer must be %q for kind %q", expected, input.Kind)
	}
	if err := checkPriceCap(viewer, input.Price, tx.NowFunc()); err != nil {
		return err
	}
	if err := applyAvailability(listing, input); err != nil {
		return err
	}
	applyTown(listing, input)
	applyVehicleDetails(listing, input)
	listing.Title = input.Title
	listing.Description = lo.FromPtr(input.Description)
	listing.Price, listing.Currency = input.Price, input.Currency
	listing.Condition = input.Condition
	listing.Photos, err = media.ResolvePhotos(tx, viewer, input.PhotoKeys, listing.PhotoKeys)
	return err
}

func applyAvailability(listing *models.Listing, input api.ListingInput) error {
	from, to := input.AvailableFrom, input.AvailableTo
	switch {
	case input.Kind != api.ListingKindRental:
		listing.AvailableFrom, listing.AvailableTo = nil, nil
	case from == nil:
		return problem.NewFieldError("availableFrom", api.FieldErrorCodeRequired, "A rental requires availableFrom")
	case to == nil:
		return problem.NewFieldError("availableTo", api.FieldErrorCodeRequired, "A rental requires availableTo")
	case to.Before(from.Time):
		return problem.NewFieldError("availableTo", api.FieldErrorCodeBeforeStart, "availableTo %s is before availableFrom %s", to, from)
	default:
		listing.AvailableFrom, listing.AvailableTo = &from.Time, &to.Time
	}
	return nil
}

// applyTown stores the centre of the named town, so that a submitted position is never published.
func applyTown(listing *models.Listing, input api.ListingInput) {
	var bias *orb.Point
	if input.Lat != nil && input.Lon != nil {
		bias = &orb.Point{*input.Lon, *input.Lat}
	} else if input.City == listing.City && input.Country == listing.Country {
		return
	}

	listing.City, listing.Country = input.City, input.Country
	listing.Lat, listing.Lon = nil, nil
	if town, isKnown := geodata.FindTown(input.City, input.Country, bias); isKnown {
		listing.Lat, listing.Lon = new(town.Point.Lat()), new(town.Point.Lon())
	}
}

func applyVehicleDetails(listing *models.Listing, input api.ListingInput) {
	if input.Kind != api.ListingKindVan && input.Kind != api.ListingKindRental {
		input = api.ListingInput{}
	}
	listing.Year, listing.MileageKm = input.Year, input.MileageKm
	listing.SeatCount, listing.BerthCount = input.SeatCount, input.BerthCount
}

// convertToInput omits PricePer, Lat and Lon, which follow from the fields that a patch can change.
func convertToInput(listing models.Listing) api.ListingInput {
	summary := listing.ToSummary()
	return api.ListingInput{
		Kind:          listing.Kind,
		Title:         listing.Title,
		Description:   &listing.Description,
		Price:         listing.Price,
		Currency:      listing.Currency,
		Condition:     listing.Condition,
		Country:       listing.Country,
		City:          listing.City,
		PhotoKeys:     listing.PhotoKeys,
		AvailableFrom: summary.AvailableFrom,
		AvailableTo:   summary.AvailableTo,
		Year:          listing.Year,
		MileageKm:     listing.MileageKm,
		SeatCount:     listing.SeatCount,
		BerthCount:    listing.BerthCount,
	}
}
