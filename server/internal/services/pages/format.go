package pages

import (
	"time"

	"github.com/samber/lo"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
	"golang.org/x/text/number"

	"vanfolk/server/api"
	"vanfolk/server/internal/models"
)

var dateLayouts = map[string]string{"en": "2 Jan 2006", "de": "2.1.2006", "fr": "02/01/2006", "nl": "2-1-2006"}

func (b Builder) formatDateRange(start, end time.Time) string {
	layout := dateLayouts[b.language]
	if start.Equal(end) {
		return start.Format(layout)
	}
	return start.Format(layout) + " – " + end.Format(layout)
}

func (b Builder) formatPrice(listing models.Listing) string {
	fractionDigitCount := lo.Ternary(listing.Price%100 == 0, 0, 2)
	amount := number.Decimal(float64(listing.Price)/100, number.Scale(fractionDigitCount))
	price := message.NewPrinter(language.Make(b.language)).Sprintf("%v %s", amount, listing.Currency)
	if listing.GetPricePer() == api.PricePerDay {
		return price + " " + b.texts.PerDay
	}
	return price
}
