package geocoding

import (
	"cmp"
	"math"
	"slices"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"vanfolk/server/api"
	"vanfolk/server/internal/geodata"
)

// Scores share the scale of geodata.TownMatch.Relevance: 3 is a town of 1,000 inhabitants whose
// name starts with the query. Together they stay below 4, the score of the smallest town that
// matches exactly, so a town precedes the places that are named after it.
const (
	storedLocationScore = 2.0
	completeLabelBonus  = 1.8
	// biasRadiusM is the distance within which results count as about equally near.
	biasRadiusM = 25_000
)

type candidate struct {
	api.Location
	score float64
}

func sortCandidates(candidates []candidate) []candidate {
	slices.SortStableFunc(candidates, func(a, b candidate) int { return cmp.Compare(b.score, a.score) })
	return candidates
}

// computeDistancePenalty is 1 at 225 km from the bias position and 2 at 2,500 km.
func (query searchQuery) computeDistancePenalty(point orb.Point) float64 {
	if query.bias == nil {
		return 0
	}
	return math.Log10(1 + geo.Distance(*query.bias, point)/biasRadiusM)
}

// scoreLabel grows with the share of label's words that the query has in full,
// so that "Dorpsstraat 5" precedes "Dorpsstraat 52".
func (query searchQuery) scoreLabel(label string) float64 {
	queryWords := strings.Fields(geodata.BuildSearchKey(query.text))
	labelWords := strings.Fields(geodata.BuildSearchKey(label))
	score := storedLocationScore
	for _, word := range labelWords {
		if slices.Contains(queryWords, word) {
			score += completeLabelBonus / float64(len(labelWords))
		}
	}
	return score
}
