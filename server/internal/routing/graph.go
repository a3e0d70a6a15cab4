package routing

import (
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
	bound     orb.Bound
}

type roadNode struct {
	position orb.Point
	edges    []*roadEdge
}

// roadGraph is the main-road network with adjacency lists. It is shared and read-only.
type roadGraph struct {
	nodes []roadNode
	edges []roadEdge
}

var loadRoadGraph = sync.OnceValue(func() *roadGraph {
	return newRoadGraph(geodata.LoadRoadNetwork())
})

func newRoadGraph(network geodata.RoadNetwork) *roadGraph {
	graph := &roadGraph{nodes: make([]roadNode, network.NodeCount), edges: make([]roadEdge, len(network.Edges))}
	for index, source := range network.Edges {
		durationS := source.LengthM / (speedsKmh[source.Class] * metersPerSecondPerKmh)
		if source.Class == geodata.RoadClassFerry {
			durationS += ferryBoardingS
		}
		edge := &graph.edges[index]
		*edge = roadEdge{RoadEdge: source, durationS: durationS, bound: source.Geometry.Bound()}
		graph.attachEdge(edge, edge.From, edge.Geometry[0])
		graph.attachEdge(edge, edge.To, edge.Geometry[len(edge.Geometry)-1])
	}
	return graph
}

func (graph *roadGraph) attachEdge(edge *roadEdge, nodeID int, position orb.Point) {
	graph.nodes[nodeID] = roadNode{position: position, edges: append(graph.nodes[nodeID].edges, edge)}
}

func (edge *roadEdge) getOppositeNode(nodeID int) int {
	if nodeID == edge.From {
		return edge.To
	}
	return edge.From
}
