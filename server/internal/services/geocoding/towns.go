package geocoding

import (
	"cmp"
	"slices"
	"strings"

	"github.com/samber/lo"

	"vanfolk/server/api"
	"vanfolk/server/internal/geodata"
)

// rankTowns returns the best of matches that are in the query's country, best first.
func (query searchQuery) rankTowns(matches []geodata.TownMatch) []geodata.TownMatch {
	matches = lo.FilterMap(matches, func(match geodata.TownMatch, _ int) (geodata.TownMatch, bool) {
		match.Relevance -= query.computeDistancePenalty(match.Town.Point)
		return match, query.country == "" || query.country == match.Town.Country
	})
	slices.SortFunc(matches, func(a, b geodata.TownMatch) int {
		return cmp.Or(cmp.Compare(b.Relevance, a.Relevance), cmp.Compare(a.Town.Point.Lat(), b.Town.Point.Lat()))
	})
	return lo.Slice(matches, 0, maxResultCount)
}

func (query searchQuery) selectTowns(matches []geodata.TownMatch) []candidate {
	if !query.includesKind(api.LocationKindTown) {
		return nil
	}
	return lo.Map(query.rankTowns(matches), func(match geodata.TownMatch, _ int) candidate {
		return candidate{convertTown(*match.Town, match.Name), match.Relevance}
	})
}

// findFallbackTowns answers a query that matches nothing as typed: a misspelt town, the town of an
// unknown address, or a town followed by its region or country.
func (query searchQuery) findFallbackTowns(address parsedAddress) []candidate {
	fallbacks := [][]geodata.TownMatch{geodata.SearchSimilarTowns(query.text), address.towns}
	words := splitWords(query.text)
	for wordCount := len(words) - 1; wordCount > 0; wordCount-- {
		fallbacks = append(fallbacks, geodata.FindTownsByName(strings.Join(words[:wordCount], " ")))
	}
	for _, matches := range fallbacks {
		if candidates := query.selectTowns(matches); len(candidates) > 0 {
			return candidates
		}
	}
	return nil
}

func convertTown(town geodata.Town, label string) api.Location {
	return api.Location{
		Kind:    api.LocationKindTown,
		Label:   label,
		Area:    lo.EmptyableToPtr(town.Region),
		Country: &town.Country,
		Lat:     town.Point.Lat(),
		Lon:     town.Point.Lon(),
	}
}
