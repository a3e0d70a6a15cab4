package geodata

import (
	"cmp"
	"maps"
	"math"
	"slices"
	"sort"
	"strings"
	"sync"
	"unicode"

	"github.com/agnivade/levenshtein"
	"github.com/mozillazg/go-unidecode"
)

// Relevance is measured in orders of magnitude of population: a bonus of 1 equals a town ten
// times as large.
const (
	exactMatchBonus      = 2.0
	alternateNamePenalty = 1.2
	// minPopulation stands in for the population of a town that GeoNames lists with none.
	minPopulation = 100
)

const (
	minFuzzyKeyLength    = 4
	localSpellingLetters = "äöüßøåæčšžňřłșțşğ"
)

// wordAbbreviations makes "St. Malo", "Saint-Malo" and "st malo" the same search key.
var wordAbbreviations = map[string]string{"saint": "st", "sankt": "st", "sint": "st", "sainte": "ste"}

// TownMatch is a town with the name under which a search found it.
type TownMatch struct {
	Town *Town
	// Name is Town.Name or one of its alternate names: "München" for the query "munch".
	Name      string
	Relevance float64
}

type nameEntry struct {
	key  string
	name string
	town *Town
}

// loadNameIndex returns one entry per town and search key, ordered by key.
var loadNameIndex = sync.OnceValue(func() []nameEntry {
	towns := LoadTowns()
	var entries []nameEntry
	for index := range towns {
		entries = append(entries, listNameEntries(&towns[index])...)
	}
	slices.SortFunc(entries, func(a, b nameEntry) int { return strings.Compare(a.key, b.key) })
	return entries
})

// listNameEntries keeps one of the spellings that share a key: the town's own name, else the
// one most likely to be local.
func listNameEntries(town *Town) []nameEntry {
	entries := []nameEntry{{key: BuildSearchKey(town.Name), name: town.Name, town: town}}
	compareSpellings := func(a, b string) int { return cmp.Compare(scoreSpelling(b), scoreSpelling(a)) }
	for _, name := range slices.SortedStableFunc(slices.Values(town.AlternateNames), compareSpellings) {
		key := BuildSearchKey(name)
		if !slices.ContainsFunc(entries, func(entry nameEntry) bool { return entry.key == key }) {
			entries = append(entries, nameEntry{key: key, name: name, town: town})
		}
	}
	return entries
}

// scoreSpelling ranks "München" above "Munchen", but "Roma" above the Hungarian "Róma".
// GeoNames' alternate names carry no language, so the letters are the only evidence.
func scoreSpelling(name string) int {
	score := 0
	for _, character := range name {
		if strings.ContainsRune(localSpellingLetters, character) {
			score++
		} else if character > unicode.MaxASCII {
			score -= 2
		}
	}
	return score
}

// BuildSearchKey reduces text to lower-case words without accents or punctuation.
func BuildSearchKey(text string) string {
	words := strings.FieldsFunc(strings.ToLower(unidecode.Unidecode(text)), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	// The last word may be incomplete, so it is kept as typed.
	for index := range len(words) - 1 {
		words[index] = cmp.Or(wordAbbreviations[words[index]], words[index])
	}
	return strings.Join(words, " ")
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

// FindTown returns the most relevant town of country that is called name in any language.
func FindTown(name, country string) (Town, bool) {
	matches := slices.DeleteFunc(FindTownsByName(name), func(match TownMatch) bool { return match.Town.Country != country })
	if len(matches) == 0 {
		return Town{}, false
	}
	return *slices.MaxFunc(matches, compareMatches).Town, true
}

func findEntriesByPrefix(prefix string) []nameEntry {
	entries := loadNameIndex()
	entries = entries[sort.Search(len(entries), func(index int) bool { return entries[index].key >= prefix }):]
	return entries[:sort.Search(len(entries), func(index int) bool { return !strings.HasPrefix(entries[index].key, prefix) })]
}

// collectMatches keeps the best entry of each town.
func collectMatches(entries []nameEntry, queryKey string) []TownMatch {
	matchesByTown := make(map[*Town]TownMatch, len(entries))
	for _, entry := range entries {
		match := TownMatch{
			Town:      entry.town,
			Name:      entry.name,
			Relevance: math.Log10(float64(max(entry.town.Population, minPopulation))),
		}
		if entry.key == queryKey {
			match.Relevance += exactMatchBonus
		}
		if entry.name != entry.town.Name {
			match.Relevance -= alternateNamePenalty
		}
		if best, exists := matchesByTown[entry.town]; !exists || compareMatches(match, best) > 0 {
			matchesByTown[entry.town] = match
		}
	}
	return slices.Collect(maps.Values(matchesByTown))
}

// compareMatches is positive if a is the better match: more relevant, else shorter.
func compareMatches(a, b TownMatch) int {
	return cmp.Or(cmp.Compare(a.Relevance, b.Relevance), cmp.Compare(len(b.Name), len(a.Name)))
}
