package geodata

import (
	"cmp"
	"maps"
	"math"
	"slices"
	"sort"

	"github.com/agnivade/levenshtein"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
)

// Relevance is measured in orders of magnitude of population: a bonus of 1 equals a town ten
// times as large.
const (
	exactMatchBonus      = 2.0
	alternateNamePenalty = 1.2
	// minPopulation is the default for a town that GeoNames lists without a population.
	minPopulation = 100
)

const minFuzzyKeyLength = 4

// TownMatch is a town with the name under which a search found it.
type TownMatch struct {
	Town *Town
	// Name is Town.Name or one of its alternate names: "München" for the query "munch".
	Name      string
	Relevance float64
}

// SearchTowns returns each town that has a name starting with query, in no particular order.
func SearchTowns(query string) []TownMatch {
	key := BuildSearchKey(query)
	if key == "" {
		return nil
	}
	return collectMatches(findEntriesByPrefix(key), key)
}

// SearchSimilarTowns returns each town that has a name with query's first letter and about one
// typing error in six letters, in no particular order.
func SearchSimilarTowns(query string) []TownMatch {
	key := BuildSearchKey(query)
	if len(key) < minFuzzyKeyLength {
		return nil
	}
	maxDistance := min(2, 1+len(key)/6)
	var entries []nameEntry
	for _, entry := range findEntriesByPrefix(key[:1]) {
		lengthDifference := max(len(key)-len(entry.key), len(entry.key)-len(key))
		if lengthDifference <= maxDistance && levenshtein.ComputeDistance(key, entry.key) <= maxDistance {
			entries = append(entries, entry)
		}
	}
	return collectMatches(entries, key)
}

// FindTownsByName returns each town that is called name in any language, in no particular order.
func FindTownsByName(name string) []TownMatch {
	key := BuildSearchKey(name)
	entries := findEntriesByPrefix(key)
	return collectMatches(entries[:sort.Search(len(entries), func(index int) bool { return entries[index].key != key })], key)
}

// FindTown returns the town of country that is called name in any language.
// Of several, it returns the one nearest to bias, or the most relevant one if bias is nil.
func FindTown(name, country string, bias *orb.Point) (Town, bool) {
	matches := slices.DeleteFunc(FindTownsByName(name), func(match TownMatch) bool { return match.Town.Country != country })
	switch {
	case len(matches) == 0:
		return Town{}, false
	case bias == nil:
		return *slices.MaxFunc(matches, compareMatches).Town, true
	default:
		return *slices.MinFunc(matches, func(a, b TownMatch) int {
			return cmp.Compare(geo.Distance(*bias, a.Town.Point), geo.Distance(*bias, b.Town.Point))
		}).Town, true
	}
}

// collectMatches keeps the best entry of each town.
func collectMatches(entries []nameEntry, queryKey string) []TownMatch {
	matchesByTown := make(map[*Town]TownMatch, len(entries))
	for _, entry := range entries {
		town := &LoadTowns()[entry.townIndex]
		match := TownMatch{Town: town, Name: town.Name, Relevance: math.Log10(float64(max(town.Population, minPopulation)))}
		if entry.key == queryKey {
			match.Relevance += exactMatchBonus
		}
		if entry.nameIndex > 0 {
			match.Name = town.getAlternateName(int(entry.nameIndex) - 1)
			match.Relevance -= alternateNamePenalty
		}
		if best, exists := matchesByTown[town]; !exists || compareMatches(match, best) > 0 {
			matchesByTown[town] = match
		}
	}
	return slices.Collect(maps.Values(matchesByTown))
}

// compareMatches is positive if a is the better match: more relevant, else shorter.
func compareMatches(a, b TownMatch) int {
	return cmp.Or(cmp.Compare(a.Relevance, b.Relevance), cmp.Compare(len(b.Name), len(a.Name)))
}
