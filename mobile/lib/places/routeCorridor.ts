import { clampNumber, getBoundsAround } from "@/lib/geo/bounds";
import { type Cell, getCellKey, getCellRange, listCells } from "@/lib/geo/grid";
import {
  getDistanceM,
  getLongitudeScale,
  METRES_PER_DEGREE,
  type Position,
} from "@/lib/geo/position";

import type { LoadedCells, PlacePredicate, PlaceSummary } from "./types";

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
    const reachM = radiusM + getDistanceM(segment.start, segment.end) / 2;
    const middle = interpolatePosition(segment.start, segment.end, 0.5);
    for (const cell of listCells(getCellRange(getBoundsAround(middle, reachM)))) {
      const corridorCell = cells.get(getCellKey(cell)) ?? { ...cell, segments: [] };
      corridorCell.segments.push(segment);
      cells.set(getCellKey(cell), corridorCell);
    }
  }
  return { radiusM, cells: [...cells.values()] };
}

/** Returns the matching places inside `corridor`, in driving order. */
export function searchRouteCorridor(
  cells: LoadedCells,
  corridor: RouteCorridor,
  predicate: PlacePredicate,
): CorridorPlace[] {
  return corridor.cells
    .flatMap((cell) => {
      const places = cells.get(getCellKey(cell))?.places.filter(predicate) ?? [];
      return places.map((place) => locateOnRoute(place, cell.segments));
    })
    .filter((item) => item.distanceFromRouteM <= corridor.radiusM)
    .sort((a, b) => a.distanceAlongRouteM - b.distanceAlongRouteM);
}

function splitIntoSegments(geometry: readonly number[][]): Segment[] {
  const points = geometry.map(([lon, lat]) => ({ lat, lon }));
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

/** Projects `place` onto the nearest segment, in a plane that is accurate around the place. */
function locateOnRoute(place: PlaceSummary, segments: readonly Segment[]): CorridorPlace {
  const lonScale = getLongitudeScale(place.lat);
  let minSquaredDegrees = Infinity;
  let distanceAlongRouteM = 0;
  for (const { start, end, startM, endM } of segments) {
    const segmentX = (end.lon - start.lon) * lonScale;
    const segmentY = end.lat - start.lat;
    const placeX = (place.lon - start.lon) * lonScale;
    const placeY = place.lat - start.lat;
    const squaredLength = segmentX * segmentX + segmentY * segmentY;
    const fraction =
      squaredLength === 0
        ? 0
        : clampNumber((placeX * segmentX + placeY * segmentY) / squaredLength, 0, 1);
    const squaredDegrees =
      (placeX - fraction * segmentX) ** 2 + (placeY - fraction * segmentY) ** 2;
    if (squaredDegrees < minSquaredDegrees) {
      minSquaredDegrees = squaredDegrees;
      distanceAlongRouteM = startM + fraction * (endM - startM);
    }
  }
  return {
    place,
    distanceFromRouteM: Math.sqrt(minSquaredDegrees) * METRES_PER_DEGREE,
    distanceAlongRouteM,
  };
}

function interpolatePosition(start: Position, end: Position, fraction: number): Position {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: start.lon + (end.lon - start.lon) * fraction,
  };
}
