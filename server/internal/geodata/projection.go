package geodata

import (
	"math"

	"github.com/paulmach/orb"
)

const metersPerDegree = orb.EarthRadius * math.Pi / 180

// newLocalProjection maps positions to metres east and north of origin. It is much cheaper than
// the haversine formula, and accurate enough to compare distances of up to a few hundred kilometres.
func newLocalProjection(origin orb.Point) orb.Projection {
	metersPerLonDegree := metersPerDegree * math.Cos(origin.Lat()*math.Pi/180)
	return func(point orb.Point) orb.Point {
		return orb.Point{
			(point.Lon() - origin.Lon()) * metersPerLonDegree,
			(point.Lat() - origin.Lat()) * metersPerDegree,
		}
	}
}
