import { getBoundsAround } from "@/lib/geo/bounds";
import { type Cell, getCellKey, getCellRange, listCells } from "@/lib/geo/grid";
import { getDistanceM, METRES_PER_DEGREE, type Position, toPositions } from "@/lib/geo/position";
import { projectOntoSegment } from "@/lib/geo/segment";

import type { LoadedCell, LoadedCells, PlacePredicate, PlaceSummary } from "./types";

/** A router's line has a point every few metres; a straight leg may be a thousand kilometres. */
const MIN_SEGMENT_LENGTH_M = 1_000;
const MAX_SEGMENT_LENGTH_M = 5_000;

interface Segment {
  start: Position;
  end: Position;
  /** Distances along the route. */
  startM: number;
  endM: number;
}

/** The cells within `radiusM` of a route, each with the segments that pass near it. */
export interface RouteCorridor {
  radiusM: number;
  cells: (Cell & { segments: Segment[] })[];
  /** Memoises each cell, because the search runs again for every response and filter change. */
  locatedPlaces: WeakMap<LoadedCell, CorridorPlace[]>;
}

export interface CorridorPlace {
  place: PlaceSummary;
  distanceFromRouteM: number;
  distanceAlongRouteM: number;
}

/** `geometry` holds `[lon, lat]` pairs. The cells are in driving order. */
export function buildRouteCorridor(geometry: readonly number[][], radiusM: number): RouteCorridor {
  const cells = new Map<number, RouteCorridor["cells"][number]>();
  for (const segment of splitIntoSegments(geometry)) {
    const searchRadiusM = radiusM + getDistanceM(segment.start, segment.end) / 2;
    const midpoint = interpolatePosition(segment.start, segment.end, 0.5);
    for (const cell of listCells(getCellRange(getBoundsAround(midpoint, searchRadiusM)))) {
      const corridorCell = cells.get(getCellKey(cell)) ?? { ...cell, segments: [] };
      corridorCell.segments.push(segment);
      cells.set(getCellKey(cell), corridorCell);
    }
  }
  return { radiusM, cells: [...cells.values()], locatedPlaces: new WeakMap() };
}

/** Returns the matching places inside `corridor`, in driving order. */
export function searchRouteCorridor(
  cells: LoadedCells,
  corridor: RouteCorridor,
  predicate: PlacePredicate,
): CorridorPlace[] {
  const { radiusM, locatedPlaces } = corridor;
  return corridor.cells
    .flatMap((corridorCell) => {
      const cell = cells.get(getCellKey(corridorCell));
      if (!cell) return [];
      const items =
        locatedPlaces.get(cell) ??
        cell.places
          .map((place) => locateOnRoute(place, corridorCell.segments))
          .filter((item) => item.distanceFromRouteM <= radiusM);
      locatedPlaces.set(cell, items);
      return items;
    })
    .filter((item) => predicate(item.place))
    .sort((a, b) => a.distanceAlongRouteM - b.distanceAlongRouteM);
}

function splitIntoSegments(geometry: readonly number[][]): Segment[] {
  const points = toPositions(geometry);
  const segments: Segment[] = [];
  let start = points[0];
  let startM = 0;
  let lengthM = 0;
  for (let index = 1; index < points.length; index++) {
    const end = points[index];
    lengthM += getDistanceM(points[index - 1], end);
    if (lengthM < MIN_SEGMENT_LENGTH_M && index < points.length - 1) continue;
    const partCount = Math.max(1, Math.ceil(lengthM / MAX_SEGMENT_LENGTH_M));
    for (let part = 0; part < partCount; part++) {
      segments.push({
        start: interpolatePosition(start, end, part / partCount),
        end: interpolatePosition(start, end, (part + 1) / partCount),
        startM: startM + (lengthM * part) / partCount,
        endM: startM + (lengthM * (part + 1)) / partCount,
      });
    }
    start = end;
    startM += lengthM;
    lengthM = 0;
  }
  return segments;
}

function locateOnRoute(place: PlaceSummary, segments: readonly Segment[]): CorridorPlace {
  let minSquaredDegrees = Infinity;
  let distanceAlongRouteM = 0;
  for (const { start, end, startM, endM } of segments) {
    const { fraction, squaredDegrees } = projectOntoSegment(place, start, end);
    if (squaredDegrees < minSquaredDegrees) {
      minSquaredDegrees = squaredDegrees;
      distanceAlongRouteM = startM + fraction * (endM - startM);
    }
  }
  const distanceFromRouteM = Math.sqrt(minSquaredDegrees) * METRES_PER_DEGREE;
  return { place, distanceFromRouteM, distanceAlongRouteM };
}

function interpolatePosition(start: Position, end: Position, fraction: number): Position {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: start.lon + (end.lon - start.lon) * fraction,
  };
}
