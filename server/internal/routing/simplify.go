package routing

import (
	"slices"

	"github.com/paulmach/orb/simplify"
)

// MaxPointCount keeps a route's JSON under 35 KB, whatever its length.
const MaxPointCount = 1500

const (
	// minToleranceDegrees is about 5 m.
	minToleranceDegrees = 0.00005
	toleranceGrowth     = 1.5
)

// simplifyLegs raises the Douglas-Peucker tolerance until the legs fit MaxPointCount. Every leg
// keeps its two ends. The argument, which may be cached, is not modified.
func simplifyLegs(legs []Leg) []Leg {
	simplified := slices.Clone(legs)
	for tolerance := minToleranceDegrees; ; tolerance *= toleranceGrowth {
		pointCount := 0
		for index, leg := range simplified {
			geometry := simplify.DouglasPeucker(tolerance).LineString(leg.Geometry.Clone())
			simplified[index].Geometry = geometry
			pointCount += len(geometry)
		}
		if pointCount <= MaxPointCount {
			return simplified
		}
	}
}
