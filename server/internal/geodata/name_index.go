package geodata

import (
	"cmp"
	"slices"
	"sort"
	"strings"
	"sync"
	"unicode"

	"github.com/mozillazg/go-unidecode"
)

const localSpellingLetters = "äöüßøåæčšžňřłșțşğ"

// wordAbbreviations makes "St. Malo", "Saint-Malo" and "st malo" the same search key.
var wordAbbreviations = map[string]string{"saint": "st", "sankt": "st", "sint": "st", "sainte": "ste"}

type nameEntry struct {
	key string
	// townIndex is an index into LoadTowns, and nameIndex into that town's ListNames.
	townIndex, nameIndex int32
}

// loadNameIndex returns one entry per town and search key, ordered by key.
var loadNameIndex = sync.OnceValue(func() []nameEntry {
	var entries []nameEntry
	for townIndex, town := range LoadTowns() {
		entries = append(entries, listNameEntries(townIndex, town.ListNames())...)
	}
	slices.SortFunc(entries, func(a, b nameEntry) int { return strings.Compare(a.key, b.key) })
	return entries
})

// listNameEntries keeps one of the spellings that share a key: the town's own name, else the
// one most likely to be local.
func listNameEntries(townIndex int, names []string) []nameEntry {
	entries := make([]nameEntry, 0, len(names))
	for nameIndex, name := range names {
		key := BuildSearchKey(name)
		index := slices.IndexFunc(entries, func(entry nameEntry) bool { return entry.key == key })
		if index < 0 {
			entries = append(entries, nameEntry{key: key, townIndex: int32(townIndex), nameIndex: int32(nameIndex)})
		} else if keptIndex := entries[index].nameIndex; keptIndex > 0 && scoreSpelling(name) > scoreSpelling(names[keptIndex]) {
			entries[index].nameIndex = int32(nameIndex)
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

func findEntriesByPrefix(prefix string) []nameEntry {
	entries := loadNameIndex()
	entries = entries[sort.Search(len(entries), func(index int) bool { return entries[index].key >= prefix }):]
	return entries[:sort.Search(len(entries), func(index int) bool { return !strings.HasPrefix(entries[index].key, prefix) })]
}
