import type { Position } from "geojson";

import { encodeLine } from "./encoding";
import { densifyRoad, findLinks, type Vertex } from "./roadLinks";
import type { Road, RoadClass } from "./roads";

/** Identifies a node by its rounded position. */
type NodeKey = string;

interface Edge {
  from: NodeKey;
  to: NodeKey;
  class: RoadClass;
  line: Position[];
}

/** Returns the largest connected graph of `roads` as JSON: `{nodeCount, edges}`. */
export function serializeRoadNetwork(roads: Road[]): string {
  const [edges] = findComponents(buildEdges(roads));
  const nodeKeys = new Set(edges.flatMap(({ from, to }) => [from, to]));
  const nodeIndexes = new Map([...nodeKeys].map((key, index) => [key, index]));
  return JSON.stringify({
    nodeCount: nodeKeys.size,
    edges: edges.map((edge) => ({
      from: nodeIndexes.get(edge.from),
      to: nodeIndexes.get(edge.to),
      class: edge.class,
      line: encodeLine(edge.line),
    })),
  });
}

function buildEdges(roads: Road[]): Edge[] {
  const lines = roads.map(densifyRoad);
  const links = findLinks(lines);
  const junctions = new Set(links.flat());
  const roadEdges = lines.flatMap((line, index) =>
    splitLine(line, junctions).map((part) => createEdge(part, roads[index].properties.class)),
  );
  const linkEdges = links.map(([from, to]) =>
    createEdge([from.position, to.position], "secondary"),
  );
  const uniqueLinkEdges = new Map(
    linkEdges.map((edge) => [[edge.from, edge.to].sort().join(), edge]),
  );
  return [...roadEdges, ...uniqueLinkEdges.values()].filter(({ from, to }) => from !== to);
}

function createEdge(line: Position[], roadClass: RoadClass): Edge {
  const from = encodeLine(line.slice(0, 1)).join();
  const to = encodeLine(line.slice(-1)).join();
  return { from, to, class: roadClass, line };
}

function splitLine(line: Vertex[], junctions: Set<Vertex>): Position[][] {
  const parts: Position[][] = [[]];
  for (const vertex of line) {
    const isJunction = junctions.has(vertex);
    if (isJunction || !vertex.isInterpolated) {
      parts[parts.length - 1].push(vertex.position);
    }
    if (isJunction) {
      parts.push([vertex.position]);
    }
  }
  return parts;
}

/** Returns the edges of each connected component, largest component first. */
function findComponents(edges: Edge[]): Edge[][] {
  const edgesByNode = new Map<NodeKey, Edge[]>();
  for (const edge of edges) {
    for (const node of [edge.from, edge.to]) {
      edgesByNode.set(node, [...(edgesByNode.get(node) ?? []), edge]);
    }
  }
  const unvisitedEdges = new Set(edges);
  const components: Edge[][] = [];
  for (const firstEdge of unvisitedEdges) {
    // A Set's iterator also yields the elements added during the loop: a breadth-first search.
    const component = new Set([firstEdge]);
    for (const edge of component) {
      unvisitedEdges.delete(edge);
      for (const node of [edge.from, edge.to]) {
        edgesByNode.get(node)?.forEach((adjacentEdge) => component.add(adjacentEdge));
      }
    }
    components.push([...component]);
  }
  return components.sort((first, second) => second.length - first.length);
}
