package geocoding

import (
	"regexp"
	"slices"
	"strings"

	"vanfolk/server/internal/geodata"
)

var (
	// postcodePattern matches forms such as 80331, AD500, 8650-317 and 1012 AB. A number of four
	// or more digits is rarely a house number in Europe.
	postcodePattern = regexp.MustCompile(`\b(?:\d{4,6}(?:-\d{3}| ?[A-Z]{2})?|\d{2}-\d{3}|[A-Z]{2}-?\d{3,5})\b`)
	// wordPattern also splits at full stops, so that "Hauptstr." matches "Hauptstraße".
	wordPattern = regexp.MustCompile(`[^\s\p{Z},.]+`)
)

// parsedAddress is a query of the form "what, town". Its zero value means that there is no town.
type parsedAddress struct {
	// words precede the town's name.
	words []string
	// towns have that name, best first.
	towns []geodata.TownMatch
}

func splitWords(text string) []string {
	return wordPattern.FindAllString(text, -1)
}

// parseAddress finds the town in "Marienplatz 8, 80331 München, Deutschland": the longest town name
// that ends a comma-separated part and follows at least one other word. Searching around
// that town finds a street whatever language or suburb it is stored under.
func (query searchQuery) parseAddress() parsedAddress {
	parts := strings.Split(postcodePattern.ReplaceAllString(query.text, ""), ",")
	var words []string
	var partEnds []int
	for _, part := range parts {
		words = append(words, splitWords(part)...)
		partEnds = append(partEnds, len(words))
	}
	// The first part is tried last, because streets are often named after other towns.
	for _, end := range slices.Concat(partEnds[1:], partEnds[:1]) {
		for start := 1; start < end; start++ {
			if towns := query.rankTowns(geodata.FindTownsByName(strings.Join(words[start:end], " "))); len(towns) > 0 {
				return parsedAddress{words: words[:start], towns: towns}
			}
		}
	}
	return parsedAddress{}
}
