package imports

import (
	"fmt"

	"github.com/paulmach/orb"

	"vanfolk/server/internal/geodata"
	"vanfolk/server/internal/osm"
)

// coordinateScale rounds positions to about a metre, which keeps responses short.
const coordinateScale = 100_000

type location struct {
	point   orb.Point
	country string
	town    geodata.Town
}

func locateFeature(feature osm.Feature) (location, SkipReason) {
	center, hasCenter := feature.FindCenter()
	if !hasCenter {
		return location{}, SkipReasonNoGeometry
	}
	point := orb.Round(center, coordinateScale).(orb.Point)
	town, hasTown := geodata.FindNearestTown(point)
	if !hasTown {
		return location{}, SkipReasonOutsideCoverage
	}
	country, hasCountry := geodata.FindCountry(point)
	if !hasCountry {
		return location{}, SkipReasonOutsideCoverage
	}
	return location{point: point, country: country, town: town}, ""
}

// buildPositionKey identifies an object by a label and by its position to within about 10 m.
func buildPositionKey(label string, point orb.Point) string {
	return fmt.Sprintf("%.4f,%.4f/%s", point.Lat(), point.Lon(), label)
}
