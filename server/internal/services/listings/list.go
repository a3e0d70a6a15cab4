package listings

import (
	"context"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/database"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/pagination"
	"vanfolk/server/internal/visibility"
)

const summaryColumns = `id, seller_id, kind, title, price, currency, condition, country, city,
	photo_keys[1:1], cover_blurhash, available_from, available_to, status, hidden_at, created_at`

// summaryRow is a listing of which only summaryColumns are loaded.
type summaryRow struct {
	models.Listing
}

// ListScanTargets implements database.DirectRow for summaryColumns.
func (row *summaryRow) ListScanTargets() []any {
	return []any{
		&row.ID, &row.SellerID, &row.Kind, &row.Title, &row.Price, &row.Currency, &row.Condition, &row.Country, &row.City,
		&row.PhotoKeys, &row.CoverBlurhash, &row.AvailableFrom, &row.AvailableTo, &row.Status, &row.HiddenAt, &row.CreatedAt,
	}
}

var listingOrders = map[api.ListingSort]pagination.Order[summaryRow]{
	api.ListingSortNewest:    {Columns: []string{"created_at", "id"}, IsDescending: true, GetKey: getCreationKey},
	api.ListingSortPriceAsc:  {Columns: []string{"price", "id"}, GetKey: getPriceKey},
	api.ListingSortPriceDesc: {Columns: []string{"price", "id"}, IsDescending: true, GetKey: getPriceKey},
}

func getCreationKey(listing *summaryRow) []any { return []any{&listing.CreatedAt, &listing.ID} }

func getPriceKey(listing *summaryRow) []any { return []any{&listing.Price, &listing.ID} }

// ListListings returns one page of the market, or of one seller's listings.
func (s *Service) ListListings(ctx context.Context, viewer access.Viewer, params api.ListListingsParams) (api.ListingPage, error) {
	query := s.DB.WithContext(ctx).Table("listings").Select(summaryColumns).
		Scopes(visibility.FilterRows(visibility.Listings, viewer))
	if params.SellerID != nil {
		query = query.Where("seller_id = ?", *params.SellerID)
	}
	if params.SellerID == nil || *params.SellerID != viewer.ID {
		query = query.Where("status = 'active' AND hidden_at IS NULL").
			Where("available_to IS NULL OR available_to >= ?", s.DB.NowFunc())
	}
	if params.Kind != nil {
		query = query.Where("kind = ?", *params.Kind)
	}
	if params.Country != nil {
		query = query.Where("country = ?", *params.Country)
	}
	for _, date := range lo.Compact([]*api.Date{params.From, params.To}) {
		query = query.Where("? BETWEEN available_from AND available_to", date.Time).Scopes(database.PlanPerExecution)
	}
	if params.Q != nil {
		query = query.Scopes(database.MatchSearchText("search_text", *params.Q))
	}
	sort := lo.FromPtrOr(params.Sort, api.ListingSortNewest)
	if params.Min != nil || params.Max != nil || sort != api.ListingSortNewest {
		query = filterByPrice(query, params)
	}

	request := pagination.Request{Cursor: params.Cursor, Limit: params.Limit}
	items, nextCursor, err := pagination.FindPage(query, listingOrders[sort], request, summaryRow.ToSummary)
	return api.ListingPage{Items: items, NextCursor: nextCursor}, err
}

// filterByPrice keeps one currency, because prices in different currencies are never compared.
func filterByPrice(query *gorm.DB, params api.ListListingsParams) *gorm.DB {
	query = query.Where("currency = ?", lo.FromPtrOr(params.Currency, api.CurrencyEUR)).Scopes(database.PlanPerExecution)
	if params.Min != nil {
		query = query.Where("price >= ?", *params.Min)
	}
	if params.Max != nil {
		query = query.Where("price <= ?", *params.Max)
	}
	return query
}
