package demo

import (
	"cmp"
	"math"
	"time"

	"github.com/samber/lo"

	"vanfolk/server/api"
	"vanfolk/server/internal/models"
)

type listingRecord struct {
	Kind          api.ListingKind
	Seller        string
	Age           time.Duration
	Title         string
	Description   string
	Price         float64
	Currency      api.Currency
	Location      townRecord `yaml:",inline"`
	IsNew         bool       `yaml:"isNew"`
	Status        api.ListingStatus
	Year          *int
	MileageKm     *int `yaml:"mileageKm"`
	Seats         *int
	Berths        *int
	AvailableDays [2]int `yaml:"availableDays"`
	Photos        []string
}

func (d *dataset) addListings() {
	for _, record := range mustLoadData[[]listingRecord]("listings") {
		sellerID := d.users.mustGetRow(record.Seller).ID
		point := record.Location.mustFindPoint()
		listing := models.Listing{
			ID:          deriveID("listing", record.Title),
			SellerID:    sellerID,
			Kind:        record.Kind,
			Title:       record.Title,
			Description: record.Description,
			Price:       convertToMinorUnits(record.Price),
			Currency:    record.Currency,
			Condition:   lo.Ternary(record.IsNew, api.ListingConditionNew, api.ListingConditionUsed),
			Country:     record.Location.Country,
			City:        record.Location.Town,
			Lat:         new(point.Lat()),
			Lon:         new(point.Lon()),
			Year:        record.Year,
			MileageKm:   record.MileageKm,
			SeatCount:   record.Seats,
			BerthCount:  record.Berths,
			Status:      cmp.Or(record.Status, api.ListingStatusActive),
			Photos:      d.media.addPhotos(sellerID, record.Photos),
			CreatedAt:   d.now.Add(-record.Age),
		}
		if record.Kind == api.ListingKindRental {
			listing.Condition = api.ListingConditionNa
			listing.AvailableFrom = new(d.getDate(record.AvailableDays[0]))
			listing.AvailableTo = new(d.getDate(record.AvailableDays[1]))
		}
		d.listings.addRow(listing.Title, listing)
	}
}

func convertToMinorUnits(price float64) int {
	return int(math.Round(price * 100))
}
