package geocoding

import (
	"fmt"
	"math"
	"slices"
	"strings"
	"time"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"vanfolk/server/api"
	"vanfolk/server/internal/database"
	"vanfolk/server/internal/pagination"
	"vanfolk/server/internal/visibility"
)

const (
	townSearchRadiusM = 15_000
	biasSearchRadiusM = 30_000
	// sampleSize bounds the work for a common word: only this many matches of a scope are ranked.
	sampleSize = 300
)

// searchTable is a table with the columns name, country, lat, lon and search_text.
type searchTable struct {
	kind       api.LocationKind
	refIDSQL   string
	selectRows func(db *gorm.DB) *gorm.DB
}

var searchTables = []searchTable{
	{api.LocationKindPlace, "id", func(db *gorm.DB) *gorm.DB {
		return db.Table("places").Where(visibility.Places.PublicCondition)
	}},
	{api.LocationKindEvent, "id", func(db *gorm.DB) *gorm.DB {
		return db.Table("events").Where(visibility.Events.PublicCondition).Where("end_date >= ?", db.NowFunc().Format(time.DateOnly))
	}},
	{api.LocationKindAddress, "NULL::uuid", func(db *gorm.DB) *gorm.DB { return db.Table("addresses") }},
}

// searchScope selects the rows that contain every word, within bound if it is set.
type searchScope struct {
	words []string
	bound *orb.Bound
}

// findStoredCandidates searches places, events and addresses in one statement: everywhere,
// around the bias position, and around the town that address names.
func findStoredCandidates(db *gorm.DB, query searchQuery, address parsedAddress) ([]candidate, error) {
	var subqueries []any
	for _, table := range searchTables {
		if !query.includesKind(table.kind) {
			continue
		}
		for _, scope := range listScopes(query, address) {
			subqueries = append(subqueries, table.buildSubquery(db, query, scope))
		}
	}
	if len(subqueries) == 0 {
		return nil, nil
	}
	union := strings.Join(slices.Repeat([]string{"(?)"}, len(subqueries)), " UNION ")
	var locations []api.Location
	err := db.Table("("+union+") AS locations", subqueries...).Scopes(database.PlanPerExecution).
		Order("kind DESC, char_length(label), label, lat").Find(&locations).Error
	if err != nil {
		return nil, fmt.Errorf("search stored locations: %w", err)
	}
	return lo.Map(locations, func(location api.Location, _ int) candidate {
		point := orb.Point{location.Lon, location.Lat}
		location.Area = findNearestTownName(point)
		return candidate{location, query.scoreLabel(location.Label) - query.computeDistancePenalty(point)}
	}), nil
}

func listScopes(query searchQuery, address parsedAddress) []searchScope {
	words := splitWords(query.text)
	scopes := []searchScope{{words: words}}
	if query.bias != nil {
		scopes = append(scopes, searchScope{words, new(geo.NewBoundAroundPoint(*query.bias, biasSearchRadiusM))})
	}
	if len(address.towns) > 0 {
		scopes = append(scopes, searchScope{address.words, new(geo.NewBoundAroundPoint(address.towns[0].Town.Point, townSearchRadiusM))})
	}
	return scopes
}

// buildSubquery selects the best rows of a sample. Within a bound, these are the exact matches and
// then the nearest to its centre; otherwise the shortest names, of which the words cover the most.
func (table searchTable) buildSubquery(db *gorm.DB, query searchQuery, scope searchScope) *gorm.DB {
	sample := table.selectRows(db).Clauses(pagination.LiteralLimit(sampleSize)).
		Select("?::text AS kind, "+table.refIDSQL+" AS ref_id, name::text AS label, country, lat, lon", table.kind)
	textColumn := "search_text"
	if scope.bound != nil && table.kind != api.LocationKindAddress {
		// A bound holds at most a few thousand places or events. Filtering them is faster than reading a
		// common word's entries in the trigram index, which this expression keeps the planner from using.
		textColumn = "search_text || ''"
	}
	sample = database.FilterByTerms(sample, textColumn, scope.words)
	if query.country != "" {
		sample = sample.Where("country = ?", query.country)
	}
	order := gorm.Expr("char_length(label)")
	if scope.bound != nil {
		center := scope.bound.Center()
		sample = sample.Scopes(database.FilterByBound(*scope.bound))
		order = gorm.Expr("normalize_search_text(label) <> normalize_search_text(?), (lat - ?) ^ 2 + ((lon - ?) * ?) ^ 2",
			strings.Join(scope.words, " "), center.Lat(), center.Lon(), math.Cos(center.Lat()*math.Pi/180))
	}
	return db.Table("(?) AS sample", sample).Order(clause.OrderBy{Expression: order}).Clauses(pagination.LiteralLimit(maxResultCount))
}
