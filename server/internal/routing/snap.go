package routing

import (
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/samber/lo"
)

// maxAccessM separates a remote valley from the open sea or another continent.
const maxAccessM = 75_000

// edgePosition is a point on an edge.
type edgePosition struct {
	edge  *roadEdge
	point orb.Point
	// segmentIndex is the index of the geometry vertex at or before point.
	segmentIndex int
	// fraction runs from 0 at the edge's From node to 1 at its To node.
	fraction float64
}

// snapToRoad returns the position on a road that is nearest to stop, or false if there is none
// within maxAccessM.
func (graph *roadGraph) snapToRoad(stop orb.Point) (edgePosition, bool) {
	cells := listGridCells(geo.NewBoundAroundPoint(stop, maxAccessM))
	candidates := lo.FlatMap(cells, func(cell gridCell, _ int) []*roadEdge { return graph.roadsByCell[cell] })
	plane := localPlane{origin: stop, lonScale: math.Cos(stop.Lat() * math.Pi / 180)}
	var nearest edgePosition
	minSquaredDistance := math.Inf(1)
	for _, edge := range candidates {
		for segmentIndex, end := range edge.Geometry[1:] {
			point := plane.projectOntoSegment(edge.Geometry[segmentIndex], end)
			if squaredDistance := plane.getSquaredDistance(point); squaredDistance < minSquaredDistance {
				minSquaredDistance = squaredDistance
				nearest = edgePosition{edge: edge, point: point, segmentIndex: segmentIndex}
			}
		}
	}
	if nearest.edge == nil || geo.DistanceHaversine(stop, nearest.point) > maxAccessM {
		return edgePosition{}, false
	}

	lineFromStart := slices.Concat(nearest.edge.Geometry[:nearest.segmentIndex+1], orb.LineString{nearest.point})
	nearest.fraction = min(1, geo.LengthHaversine(lineFromStart)/max(nearest.edge.LengthM, 1))
	return nearest, true
}

// getNodePosition returns the end of the edge at nodeID.
func (edge *roadEdge) getNodePosition(nodeID int) edgePosition {
	if nodeID == edge.From {
		return edgePosition{edge: edge, point: edge.Geometry[0]}
	}
	lastIndex := len(edge.Geometry) - 1
	return edgePosition{edge: edge, point: edge.Geometry[lastIndex], segmentIndex: lastIndex - 1, fraction: 1}
}

// getDurationS returns the driving time to another position on the same edge.
func (position edgePosition) getDurationS(end edgePosition) float64 {
	return math.Abs(end.fraction-position.fraction) * position.edge.durationS
}

// followEdge returns the leg to another position on the same edge.
func (position edgePosition) followEdge(end edgePosition) Leg {
	firstIndex, lastIndex := min(position.segmentIndex, end.segmentIndex), max(position.segmentIndex, end.segmentIndex)
	vertices := slices.Clone(position.edge.Geometry[firstIndex+1 : lastIndex+1])
	if position.segmentIndex > end.segmentIndex {
		slices.Reverse(vertices)
	}
	return Leg{
		DistanceM: math.Abs(end.fraction-position.fraction) * position.edge.LengthM,
		DurationS: position.getDurationS(end),
		Geometry:  slices.Concat(orb.LineString{position.point}, vertices, orb.LineString{end.point}),
	}
}

// localPlane compares distances from origin, in degrees of latitude, without trigonometry.
type localPlane struct {
	origin   orb.Point
	lonScale float64
}

func (plane localPlane) getOffset(from, to orb.Point) (x, y float64) {
	return (to.Lon() - from.Lon()) * plane.lonScale, to.Lat() - from.Lat()
}

func (plane localPlane) getSquaredDistance(point orb.Point) float64 {
	x, y := plane.getOffset(plane.origin, point)
	return x*x + y*y
}

func (plane localPlane) projectOntoSegment(start, end orb.Point) orb.Point {
	if start == end {
		return start
	}
	segmentX, segmentY := plane.getOffset(start, end)
	originX, originY := plane.getOffset(start, plane.origin)
	fraction := lo.Clamp((originX*segmentX+originY*segmentY)/(segmentX*segmentX+segmentY*segmentY), 0, 1)
	return orb.Point{start.Lon() + fraction*(end.Lon()-start.Lon()), start.Lat() + fraction*segmentY}
}
