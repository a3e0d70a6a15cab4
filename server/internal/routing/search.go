package routing

import (
	"container/heap"
	"slices"

	"github.com/paulmach/orb/geo"
)

// nodeLabel is the fastest known path from the start to a node.
type nodeLabel struct {
	isReached bool
	durationS float64
	// arrivalEdge is nil where the path is part of the start's own edge.
	arrivalEdge *roadEdge
}

// findFastestPath returns one leg per edge from start to end, by A* search. The graph is connected,
// so a path exists.
func (graph *roadGraph) findFastestPath(start, end edgePosition) []Leg {
	if start.edge == end.edge {
		return []Leg{start.followEdge(end)}
	}

	labels := make([]nodeLabel, len(graph.nodes))
	frontier := &searchQueue{}
	relaxNode := func(nodeID int, durationS float64, arrivalEdge *roadEdge) {
		if labels[nodeID].isReached && labels[nodeID].durationS <= durationS {
			return
		}
		labels[nodeID] = nodeLabel{isReached: true, durationS: durationS, arrivalEdge: arrivalEdge}
		minRemainingS := geo.DistanceHaversine(graph.nodes[nodeID].position, end.point) / (maxSpeedKmh * metersPerSecondPerKmh)
		heap.Push(frontier, searchEntry{nodeID: nodeID, durationS: durationS, minTotalS: durationS + minRemainingS})
	}
	for _, nodeID := range []int{start.edge.From, start.edge.To} {
		relaxNode(nodeID, start.getDurationS(start.edge.getNodePosition(nodeID)), nil)
	}

	for {
		entry := heap.Pop(frontier).(searchEntry)
		if entry.isComplete {
			return tracePath(labels, start, end, entry.nodeID)
		}
		if entry.durationS > labels[entry.nodeID].durationS {
			continue
		}
		for _, arc := range graph.nodes[entry.nodeID].arcs {
			if arc.edge == end.edge {
				totalS := entry.durationS + end.edge.getNodePosition(entry.nodeID).getDurationS(end)
				heap.Push(frontier, searchEntry{nodeID: entry.nodeID, minTotalS: totalS, isComplete: true})
			}
			relaxNode(arc.targetID, entry.durationS+arc.durationS, arc.edge)
		}
	}
}

// tracePath follows the labels back from nodeID, the last node before end.
func tracePath(labels []nodeLabel, start, end edgePosition, nodeID int) []Leg {
	path := []Leg{end.edge.getNodePosition(nodeID).followEdge(end)}
	for edge := labels[nodeID].arrivalEdge; edge != nil; edge = labels[nodeID].arrivalEdge {
		previousID := edge.getOppositeNode(nodeID)
		path = append(path, edge.getNodePosition(previousID).followEdge(edge.getNodePosition(nodeID)))
		nodeID = previousID
	}
	path = append(path, start.followEdge(start.edge.getNodePosition(nodeID)))
	slices.Reverse(path)
	return path
}

type searchEntry struct {
	nodeID    int
	durationS float64
	minTotalS float64
	// isComplete marks a path that continues from nodeID to the end of the search.
	isComplete bool
}

// searchQueue implements heap.Interface, ordered by minTotalS.
type searchQueue []searchEntry

func (queue *searchQueue) Len() int           { return len(*queue) }
func (queue *searchQueue) Less(i, j int) bool { return (*queue)[i].minTotalS < (*queue)[j].minTotalS }
func (queue *searchQueue) Swap(i, j int)      { (*queue)[i], (*queue)[j] = (*queue)[j], (*queue)[i] }
func (queue *searchQueue) Push(entry any)     { *queue = append(*queue, entry.(searchEntry)) }

func (queue *searchQueue) Pop() any {
	lastIndex := len(*queue) - 1
	entry := (*queue)[lastIndex]
	*queue = (*queue)[:lastIndex]
	return entry
}
