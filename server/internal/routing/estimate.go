package routing

import (
	"fmt"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
)

const (
	// Local roads are not in the network. They count as a lengthened straight line.
	localDetourFactor = 1.3
	localSpeedKmh     = 40
	// maxLocalLegM is the longest leg that can stay off the main roads although they are near.
	maxLocalLegM = 10_000
)

// estimateLeg drives from each stop to its nearest main road, and between those over the network.
func estimateLeg(graph *roadGraph, from, to orb.Point) (Leg, error) {
	start, hasStart := graph.snapToRoad(from)
	end, hasEnd := graph.snapToRoad(to)
	if !hasStart || !hasEnd {
		return Leg{}, fmt.Errorf("%w: a stop is over %d m from the main roads", ErrUnavailable, maxAccessM)
	}

	leg := estimateLocalLeg(from, start.point)
	for _, section := range append(graph.findFastestPath(start, end), estimateLocalLeg(end.point, to)) {
		leg.DistanceM += section.DistanceM
		leg.DurationS += section.DurationS
		leg.Geometry = append(leg.Geometry, section.Geometry[1:]...)
	}

	accessM := geo.DistanceHaversine(from, start.point) + geo.DistanceHaversine(end.point, to)
	isShort := geo.DistanceHaversine(from, to) <= max(maxLocalLegM, accessM)
	if localLeg := estimateLocalLeg(from, to); isShort && localLeg.DurationS <= leg.DurationS {
		return localLeg, nil
	}
	return leg, nil
}

func estimateLocalLeg(from, to orb.Point) Leg {
	distanceM := geo.DistanceHaversine(from, to) * localDetourFactor
	return Leg{
		DistanceM:  distanceM,
		DurationS:  distanceM / (localSpeedKmh * metersPerSecondPerKmh),
		IsEstimate: true,
		Geometry:   orb.LineString{from, to},
	}
}
