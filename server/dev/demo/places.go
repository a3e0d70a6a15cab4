package demo

import (
	"fmt"
	"time"

	"github.com/samber/lo"

	"vanfolk/server/api"
	"vanfolk/server/internal/geodata"
	"vanfolk/server/internal/models"
)

type placeRecord struct {
	Name          string
	Type          api.PlaceType
	Position      coordinates
	Description   string
	Amenities     []string
	Price         *int
	MaxHeightM    *float64 `yaml:"maxHeightM"`
	MaxLengthM    *float64 `yaml:"maxLengthM"`
	MaxWeightT    *float64 `yaml:"maxWeightT"`
	MaxStayNights int      `yaml:"maxStayNights"`
	URL           *string
	Photos        []string
	Submission    submissionRecord `yaml:",inline"`
}

func (d *dataset) addPlaces() {
	for _, record := range append(mustLoadData[[]placeRecord]("places"), d.generateRegionalPlaces()...) {
		point := record.Position.toPoint()
		town := lo.Must(geodata.FindNearestTown(point))
		place := models.Place{
			ID:           deriveID("place", record.Name, record.Position),
			Name:         record.Name,
			Type:         record.Type,
			Lat:          point.Lat(),
			Lon:          point.Lon(),
			Country:      town.Country,
			Town:         town.Name,
			Description:  record.Description,
			Amenities:    record.Amenities,
			MaxHeightM:   record.MaxHeightM,
			MaxLengthM:   record.MaxLengthM,
			MaxWeightT:   record.MaxWeightT,
			MaxStayHours: lo.EmptyableToPtr(record.MaxStayNights * 24),
			URL:          record.URL,
		}
		if record.Price != nil {
			place.IsFree = new(*record.Price == 0)
			place.PriceText = formatPlacePrice(place, *record.Price)
		}
		if record.Type != api.PlaceTypeExplore {
			place.IsOvernightAllowed = new(record.Type == api.PlaceTypeSleep)
		}
		place.Submission, place.CreatedAt = d.buildSubmission(record.Submission)
		place.Photos = d.media.addPhotos(*place.SubmitterID, record.Photos)
		d.places.addRow(place.Name, place)
	}
}

// localCurrencies holds rough rates for the countries of regions.yaml that do not use the euro.
var localCurrencies = map[string]struct {
	format       string
	unitsPerEuro int
}{
	"CH": {"CHF %d", 1}, "LI": {"CHF %d", 1}, "GB": {"£%d", 1}, "PL": {"%d zł", 5},
	"CZ": {"%d Kč", 25}, "DK": {"%d kr.", 10}, "NO": {"%d kr", 10}, "SE": {"%d kr", 10},
}

func formatPlacePrice(place models.Place, euros int) *string {
	if euros == 0 {
		return nil
	}
	amount := fmt.Sprintf("€%d", euros)
	if currency, exists := localCurrencies[place.Country]; exists {
		amount = fmt.Sprintf(currency.format, euros*currency.unitsPerEuro)
	}
	return new(amount + lo.Ternary(place.Type == api.PlaceTypeSleep, " a night", " a day"))
}

func (d *dataset) addFavourites() {
	for handle, placeNames := range mustLoadData[map[string][]string]("favourites") {
		for index, placeName := range placeNames {
			d.favourites = append(d.favourites, models.Favourite{
				UserID:    d.users.mustGetRow(handle).ID,
				PlaceID:   d.places.mustGetRow(placeName).ID,
				CreatedAt: d.now.Add(-time.Duration(index+1) * day),
			})
		}
	}
}
