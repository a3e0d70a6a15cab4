package geodata_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/graph/simple"
	"gonum.org/v1/gonum/graph/topo"

	"vanfolk/server/internal/geodata"
)

func TestRoadNetworkIsConnected(t *testing.T) {
	network := geodata.LoadRoadNetwork()
	graph := simple.NewUndirectedGraph()
	for _, edge := range network.Edges {
		graph.SetEdge(simple.Edge{F: simple.Node(edge.From), T: simple.Node(edge.To)})
	}

	components := topo.ConnectedComponents(graph)

	require.Len(t, components, 1)
	assert.Len(t, components[0], network.NodeCount)
}

func TestRoadEdgesMeetAtTheirNodes(t *testing.T) {
	positions := map[int]orb.Point{}
	for _, edge := range geodata.LoadRoadNetwork().Edges {
		positions[edge.From] = edge.Geometry[0]
		positions[edge.To] = edge.Geometry[len(edge.Geometry)-1]
	}

	for _, edge := range geodata.LoadRoadNetwork().Edges {
		require.Equal(t, positions[edge.From], edge.Geometry[0])
		require.Equal(t, positions[edge.To], edge.Geometry[len(edge.Geometry)-1])
	}
}

func TestRoadNetworkReachesIslandsAndExtremities(t *testing.T) {
	destinations := map[string]orb.Point{
		"Reykjavík":  {-21.9, 64.14},
		"Alta":       {23.27, 69.97},
		"Las Palmas": {-15.43, 28.12},
		"Dublin":     {-6.26, 53.35},
		"Heraklion":  {25.13, 35.34},
		"Marrakesh":  {-8.0, 31.63},
	}
	for name, point := range destinations {
		distanceM := 1e9
		for _, edge := range geodata.LoadRoadNetwork().Edges {
			if edge.Class != geodata.RoadClassFerry {
				distanceM = min(distanceM, geo.Distance(point, edge.Geometry[0]))
			}
		}

		assert.Less(t, distanceM, 20_000.0, name)
	}
}
