package geodata

import (
	_ "embed"
	"math"
	"sync"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/planar"
)

const (
	// maxCoastDistanceM is the width of territorial waters. It covers piers, reclaimed land and
	// the islets that the outlines omit.
	maxCoastDistanceM = 22_000
	bandsPerDegree    = 20
)

//go:embed assets/countries.json.gz
var countriesAsset []byte

// segment points at two consecutive vertices of a ring.
type segment = *[2]orb.Point

// outline indexes a country's border by latitude band, so that a query reads hundreds of
// segments instead of tens of thousands.
type outline struct {
	code           string
	bound          orb.Bound
	segmentsByBand map[int][]segment
}

var loadOutlines = sync.OnceValue(func() []outline {
	var countries []struct {
		Code  string    `json:"code"`
		Rings [][]int32 `json:"rings"`
	}
	mustDecodeJSON(countriesAsset, &countries)
	outlines := make([]outline, len(countries))
	for index, country := range countries {
		outlines[index] = newOutline(country.Code, country.Rings)
	}
	return outlines
})

// FindCountry returns the ISO 3166-1 alpha-2 code of the country that contains point or whose
// coast is within 22 km of it. It returns false on the open sea and outside the covered area.
func FindCountry(point orb.Point) (string, bool) {
	outlines := loadOutlines()
	for _, country := range outlines {
		if country.containsPoint(point) {
			return country.code, true
		}
	}
	nearestCode, nearestDistanceM := "", float64(maxCoastDistanceM)
	searchBound := geo.NewBoundAroundPoint(point, maxCoastDistanceM)
	for _, country := range outlines {
		if distanceM := country.measureDistanceM(point, searchBound); distanceM < nearestDistanceM {
			nearestCode, nearestDistanceM = country.code, distanceM
		}
	}
	return nearestCode, nearestCode != ""
}

func newOutline(code string, encodedRings [][]int32) outline {
	rings := make(orb.MultiLineString, len(encodedRings))
	segmentsByBand := map[int][]segment{}
	for ringIndex, encodedRing := range encodedRings {
		ring := decodeLine(encodedRing)
		rings[ringIndex] = ring
		for index := range len(ring) - 1 {
			startBand, endBand := getBand(ring[index]), getBand(ring[index+1])
			for band := min(startBand, endBand); band <= max(startBand, endBand); band++ {
				segmentsByBand[band] = append(segmentsByBand[band], segment(ring[index:]))
			}
		}
	}
	return outline{code: code, bound: rings.Bound(), segmentsByBand: segmentsByBand}
}

func getBand(point orb.Point) int {
	return int(math.Floor(point.Lat() * bandsPerDegree))
}

// containsPoint applies the even-odd rule to a ray from point to the east.
func (o outline) containsPoint(point orb.Point) bool {
	if !o.bound.Contains(point) {
		return false
	}
	isInside := false
	for _, ends := range o.segmentsByBand[getBand(point)] {
		start, end := ends[0], ends[1]
		if (start.Lat() > point.Lat()) == (end.Lat() > point.Lat()) {
			continue
		}
		fraction := (point.Lat() - start.Lat()) / (end.Lat() - start.Lat())
		if start.Lon()+fraction*(end.Lon()-start.Lon()) > point.Lon() {
			isInside = !isInside
		}
	}
	return isInside
}

// measureDistanceM returns the distance from point to the nearest segment at the latitudes of
// searchBound, or infinity if there is none.
func (o outline) measureDistanceM(point orb.Point, searchBound orb.Bound) float64 {
	distanceM := math.Inf(1)
	if !o.bound.Intersects(searchBound) {
		return distanceM
	}
	project := newLocalProjection(point)
	for band := getBand(searchBound.Min); band <= getBand(searchBound.Max); band++ {
		for _, ends := range o.segmentsByBand[band] {
			distanceM = min(distanceM, planar.DistanceFromSegment(project(ends[0]), project(ends[1]), orb.Point{}))
		}
	}
	return distanceM
}
