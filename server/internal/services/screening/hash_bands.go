package screening

import "github.com/lib/pq"

// Multi-index hashing: if two 64-bit hashes differ in at most 7 bits, one of their four 16-bit bands
// differs in at most one bit. An index lookup of 17 values per band therefore finds every match.
const (
	maxHashDistance = 7
	bandBitCount    = 16
)

// getBandCandidates returns, for each of hashes, the value of one band and all values one bit away.
func getBandCandidates(hashes []int64, bandIndex int) pq.Int64Array {
	var candidates pq.Int64Array
	for _, hash := range hashes {
		band := getBand(hash, bandIndex)
		candidates = append(candidates, band)
		for bitIndex := range bandBitCount {
			candidates = append(candidates, band^(1<<bitIndex))
		}
	}
	return candidates
}

func getBand(hash int64, bandIndex int) int64 {
	return (hash >> (bandIndex * bandBitCount)) & (1<<bandBitCount - 1)
}
