import type { Position } from "geojson";

import { measureDistanceKm, PointIndex } from "./pointIndex";
import type { Road } from "./roads";

const VERTEX_SPACING_KM = 1;
const CROSSING_RADIUS_KM = 1;
const ROAD_END_RADIUS_KM = 3;
const FERRY_END_RADIUS_KM = 15;

export interface Vertex {
  position: Position;
  roadIndex: number;
  isFerry: boolean;
  /** Added between two source vertices; needed only if a link ends here. */
  isInterpolated: boolean;
}

export type Link = [from: Vertex, to: Vertex];

/** Returns a road's vertices, with enough added that two crossing roads have a close pair. */
export function densifyRoad(road: Road, roadIndex: number): Vertex[] {
  const isFerry = road.properties.class === "ferry";
  return road.geometry.coordinates.flatMap((start, index, line) => {
    const end = line[index + 1] ?? start;
    const stepCount = Math.max(1, Math.ceil(measureDistanceKm(start, end) / VERTEX_SPACING_KM));
    return Array.from({ length: stepCount }, (_, step) => ({
      position: start.map((value, axis) => value + ((end[axis] - value) * step) / stepCount),
      roadIndex,
      isFerry,
      isInterpolated: step > 0,
    }));
  });
}

/**
 * Natural Earth's roads are drawn for display: they cross without a shared vertex and stop
 * short of each other. Returns the short links that make them routable.
 */
export function findLinks(lines: Vertex[][]): Link[] {
  const ends = lines.flatMap((line) => [line[0], line[line.length - 1]]);
  const index = new PointIndex(lines.flat());
  return [
    ...ends.flatMap((end) => findEndLinks(end, index)),
    ...lines.flatMap((line) => (line[0].isFerry ? [] : findCrossingLinks(line, index))),
  ];
}

/** Links the end of a line to each line nearby, and a ferry's end to the nearest road. */
function findEndLinks(end: Vertex, index: PointIndex<Vertex>): Link[] {
  const neighbors = index.findNeighbors(
    end.position,
    ROAD_END_RADIUS_KM,
    (other) => other.roadIndex !== end.roadIndex && other.isFerry === end.isFerry,
  );
  if (end.isFerry) {
    const roadVertices = index.findNeighbors(
      end.position,
      FERRY_END_RADIUS_KM,
      (other) => !other.isFerry,
    );
    neighbors.push(...roadVertices.slice(0, 1));
  }
  const linksByRoad = new Map<number, Link>();
  for (const { item } of neighbors) {
    if (!linksByRoad.has(item.roadIndex)) {
      linksByRoad.set(item.roadIndex, [end, item]);
    }
  }
  return [...linksByRoad.values()];
}

/** Links a road to each later road that it passes, where the two are closest. */
function findCrossingLinks(line: Vertex[], index: PointIndex<Vertex>): Link[] {
  const closestByRoad = new Map<number, { link: Link; distanceKm: number }>();
  for (const vertex of line) {
    const neighbors = index.findNeighbors(
      vertex.position,
      CROSSING_RADIUS_KM,
      (other) => other.roadIndex > vertex.roadIndex && !other.isFerry,
    );
    for (const { item, distanceKm } of neighbors) {
      if (distanceKm < (closestByRoad.get(item.roadIndex)?.distanceKm ?? Infinity)) {
        closestByRoad.set(item.roadIndex, { link: [vertex, item], distanceKm });
      }
    }
  }
  return [...closestByRoad.values()].map(({ link }) => link);
}
