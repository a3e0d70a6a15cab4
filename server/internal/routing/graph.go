package routing

import (
	"math"
	"sync"

	"github.com/paulmach/orb"

	"vanfolk/server/internal/geodata"
)

const (
	metersPerSecondPerKmh = 1 / 3.6
	maxSpeedKmh           = 100
	ferryBoardingS        = 30 * 60
)

// speedsKmh holds a van's average speed on each class of way.
var speedsKmh = map[geodata.RoadClass]float64{
	geodata.RoadClassMotorway:  maxSpeedKmh,
	geodata.RoadClassPrimary:   70,
	geodata.RoadClassSecondary: 55,
	geodata.RoadClassFerry:     30,
}

type roadEdge struct {
	geodata.RoadEdge
	durationS float64
}

// roadArc is one direction of an edge. It repeats what the search reads, to avoid cache misses.
type roadArc struct {
	targetID  int
	durationS float64
	edge      *roadEdge
}

type roadNode struct {
	position orb.Point
	arcs     []roadArc
}

// gridCell is one degree of longitude by one degree of latitude.
type gridCell struct{ lon, lat float64 }

// roadGraph is the main-road network with adjacency lists. It is shared and read-only.
type roadGraph struct {
	nodes []roadNode
	// roadsByCell holds the edges, except ferries, whose bounding box touches each cell.
	roadsByCell map[gridCell][]*roadEdge
}

var loadRoadGraph = sync.OnceValue(func() *roadGraph {
	return newRoadGraph(geodata.LoadRoadNetwork())
})

func newRoadGraph(network geodata.RoadNetwork) *roadGraph {
	graph := &roadGraph{nodes: make([]roadNode, network.NodeCount), roadsByCell: map[gridCell][]*roadEdge{}}
	for _, source := range network.Edges {
		edge := &roadEdge{RoadEdge: source, durationS: source.LengthM / (speedsKmh[source.Class] * metersPerSecondPerKmh)}
		if edge.Class == geodata.RoadClassFerry {
			edge.durationS += ferryBoardingS
		} else {
			for _, cell := range listGridCells(edge.Geometry.Bound()) {
				graph.roadsByCell[cell] = append(graph.roadsByCell[cell], edge)
			}
		}
		graph.attachEdge(edge, edge.From, edge.Geometry[0])
		graph.attachEdge(edge, edge.To, edge.Geometry[len(edge.Geometry)-1])
	}
	return graph
}

func (graph *roadGraph) attachEdge(edge *roadEdge, nodeID int, position orb.Point) {
	arc := roadArc{targetID: edge.getOppositeNode(nodeID), durationS: edge.durationS, edge: edge}
	graph.nodes[nodeID] = roadNode{position: position, arcs: append(graph.nodes[nodeID].arcs, arc)}
}

func listGridCells(bound orb.Bound) []gridCell {
	var cells []gridCell
	for lon := math.Floor(bound.Min.Lon()); lon <= bound.Max.Lon(); lon++ {
		for lat := math.Floor(bound.Min.Lat()); lat <= bound.Max.Lat(); lat++ {
			cells = append(cells, gridCell{lon, lat})
		}
	}
	return cells
}

func (edge *roadEdge) getOppositeNode(nodeID int) int {
	if nodeID == edge.From {
		return edge.To
	}
	return edge.From
}
