package screening

import (
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

func TestBandCandidatesFindEveryHashWithinTheMaximumDistance(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for range 5000 {
		hash := int64(random.Uint64())
		changedHash := hash
		for _, bitIndex := range random.Perm(64)[:maxHashDistance] {
			changedHash ^= 1 << bitIndex
		}

		isFound := lo.SomeBy(lo.Range(4), func(bandIndex int) bool {
			return slices.Contains(getBandCandidates([]int64{hash}, bandIndex), getBand(changedHash, bandIndex))
		})

		require.True(t, isFound, "%x and %x", hash, changedHash)
	}
}
