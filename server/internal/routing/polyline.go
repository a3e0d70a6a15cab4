package routing

import "github.com/paulmach/orb"

const (
	polylineUnitsPerDegree = 1e6
	polylineCharacterBase  = 63
	polylineChunkBits      = 5
	polylineContinuation   = 1 << polylineChunkBits
)

// decodePolyline6 reads the Encoded Polyline format at Valhalla's precision of six decimals:
// zigzag-encoded deltas of latitude and longitude, in chunks of five bits.
func decodePolyline6(encoded string) orb.LineString {
	var deltas []int
	value, shift := 0, 0
	for _, character := range []byte(encoded) {
		chunk := int(character) - polylineCharacterBase
		value |= (chunk % polylineContinuation) << shift
		shift += polylineChunkBits
		if chunk < polylineContinuation {
			deltas = append(deltas, (value>>1)^-(value&1))
			value, shift = 0, 0
		}
	}

	line := make(orb.LineString, len(deltas)/2)
	lat, lon := 0, 0
	for index := range line {
		lat += deltas[2*index]
		lon += deltas[2*index+1]
		line[index] = orb.Point{float64(lon) / polylineUnitsPerDegree, float64(lat) / polylineUnitsPerDegree}
	}
	return line
}
