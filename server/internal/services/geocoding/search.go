package geocoding

import (
	"context"
	"slices"
	"strings"

	"github.com/paulmach/orb"
	"github.com/samber/lo"

	"vanfolk/server/api"
	"vanfolk/server/internal/geodata"
)

const (
	maxResultCount = 10
	minKeyLength   = 2
)

// searchQuery holds the parameters of one search. An empty country or kind matches all.
type searchQuery struct {
	text    string
	bias    *orb.Point
	country string
	kind    api.LocationKind
}

func (query searchQuery) includesKind(kind api.LocationKind) bool {
	return query.kind == "" || query.kind == kind
}

// SearchLocations returns the best matches for a partly typed name or address, or for coordinates.
func (s *Service) SearchLocations(ctx context.Context, params api.SearchLocationsParams) (api.LocationList, error) {
	query := searchQuery{text: strings.TrimSpace(params.Q), country: lo.FromPtr(params.Country), kind: lo.FromPtr(params.Kind)}
	if params.Lat != nil && params.Lon != nil {
		query.bias = &orb.Point{*params.Lon, *params.Lat}
	}
	if point, isCoordinates := parseCoordinates(query.text); isCoordinates && query.includesKind(api.LocationKindCoordinates) {
		return api.LocationList{Items: []api.Location{describeCoordinates(point)}}, nil
	}
	if len(geodata.BuildSearchKey(query.text)) < minKeyLength {
		return api.LocationList{Items: []api.Location{}}, nil
	}

	address := query.parseAddress()
	storedCandidates, err := findStoredCandidates(s.DB.WithContext(ctx), query, address)
	if err != nil {
		return api.LocationList{}, err
	}
	candidates := slices.Concat(query.selectTowns(geodata.SearchTowns(query.text)), storedCandidates)
	if len(candidates) == 0 {
		candidates = query.findFallbackTowns(address)
	}
	best := lo.Slice(sortCandidates(candidates), 0, maxResultCount)
	return api.LocationList{Items: lo.Map(best, func(match candidate, _ int) api.Location { return match.Location })}, nil
}
