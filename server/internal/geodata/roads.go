package geodata

import (
	_ "embed"
	"sync"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
)

//go:embed assets/roads.json.gz
var roadsAsset []byte

// RoadClass is the kind of way that an edge follows.
type RoadClass string

// The classes of the road network's edges.
const (
	RoadClassMotorway  RoadClass = "motorway"
	RoadClassPrimary   RoadClass = "primary"
	RoadClassSecondary RoadClass = "secondary"
	RoadClassFerry     RoadClass = "ferry"
)

// RoadNetwork is a connected, undirected multigraph: two nodes can share several edges.
// Nodes are numbered from 0 to NodeCount-1.
type RoadNetwork struct {
	NodeCount int
	Edges     []RoadEdge
}

// RoadEdge joins two distinct nodes.
type RoadEdge struct {
	From, To int
	Class    RoadClass
	LengthM  float64
	// Geometry starts at the position of From and ends at the position of To.
	Geometry orb.LineString
}

// LoadRoadNetwork returns Europe's main roads and car ferries. The caller must not modify the result.
func LoadRoadNetwork() RoadNetwork {
	return loadRoadNetwork()
}

var loadRoadNetwork = sync.OnceValue(func() RoadNetwork {
	var graph struct {
		NodeCount int `json:"nodeCount"`
		Edges     []struct {
			From  int       `json:"from"`
			To    int       `json:"to"`
			Class RoadClass `json:"class"`
			Line  []int32   `json:"line"`
		} `json:"edges"`
	}
	mustDecodeJSON(roadsAsset, &graph)
	edges := make([]RoadEdge, len(graph.Edges))
	for index, edge := range graph.Edges {
		geometry := decodeLine(edge.Line)
		edges[index] = RoadEdge{
			From:     edge.From,
			To:       edge.To,
			Class:    edge.Class,
			LengthM:  geo.LengthHaversine(geometry),
			Geometry: geometry,
		}
	}
	return RoadNetwork{NodeCount: graph.NodeCount, Edges: edges}
})
