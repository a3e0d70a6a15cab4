package geodata_test

import (
	"cmp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/internal/geodata"
)

func getBestName(t *testing.T, matches []geodata.TownMatch) string {
	t.Helper()
	require.NotEmpty(t, matches)
	return slices.MaxFunc(matches, func(a, b geodata.TownMatch) int { return cmp.Compare(a.Relevance, b.Relevance) }).Name
}

func TestSearchTownsReturnsTheNameThatMatched(t *testing.T) {
	expectedNames := map[string]string{
		"lodz":          "Łódź",
		"tromso":        "Tromsø",
		"DUSSELDORF":    "Düsseldorf",
		"giessen":       "Gießen",
		"munch":         "München",
		"Mu\u0308nchen": "München",
		"munich":        "Munich",
		"lisboa":        "Lisboa",
		"wien":          "Wien",
		"roma":          "Roma",
		"milano":        "Milano",
		"napoli":        "Napoli",
		"praha":         "Praha",
		" st. malo ":    "Saint-Malo",
		"София":         "София",
	}
	for query, expectedName := range expectedNames {
		t.Run(query, func(t *testing.T) {
			assert.Equal(t, expectedName, getBestName(t, geodata.SearchTowns(query)))
		})
	}
}

func TestSearchTownsMatchesNothingForPunctuation(t *testing.T) {
	for _, query := range []string{"", "%", "_", "'", `\`} {
		assert.Empty(t, geodata.SearchTowns(query), "query %q", query)
	}
}

func TestSearchSimilarTownsToleratesTypingErrors(t *testing.T) {
	assert.Equal(t, "Amsterdam", getBestName(t, geodata.SearchSimilarTowns("amstredam")))
}

func TestFindTownSelectsByCountry(t *testing.T) {
	town, found := geodata.FindTown("bergen", "NL", nil)

	require.True(t, found)
	assert.Equal(t, "NL", town.Country)
}

func TestFindTownRequiresTheWholeName(t *testing.T) {
	_, found := geodata.FindTown("Amsterd", "NL", nil)

	assert.False(t, found)
}
