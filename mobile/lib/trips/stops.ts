import { getDistanceM, type Position } from "@/lib/geo/position";

import type { Route, Stop } from "./trip";

/** Identifies the positions that a route was computed for. */
export function getRouteKey(stops: Position[]): string {
  return stops.map(({ lat, lon }) => `${lat},${lon}`).join(";");
}

export function insertStop(stops: Stop[], index: number, stop: Stop): Stop[] {
  return [...stops.slice(0, index), stop, ...stops.slice(index)];
}

export function replaceStop(stops: Stop[], index: number, stop: Stop): Stop[] {
  return stops.map((current, stopIndex) => (stopIndex === index ? stop : current));
}

export function removeStop(stops: Stop[], index: number): Stop[] {
  return stops.filter((_, stopIndex) => stopIndex !== index);
}

export function moveStop(stops: Stop[], fromIndex: number, toIndex: number): Stop[] {
  return insertStop(removeStop(stops, fromIndex), toIndex, stops[fromIndex]);
}

export function toPositions(geometry: Route["geometry"]): Position[] {
  return geometry.map(([lon, lat]) => ({ lat, lon }));
}

/** Returns the stop index for a place that lies `distanceAlongRouteM` along the route's line. */
export function getInsertionIndex(
  { geometry, legs }: Pick<Route, "geometry"> & { legs: { endIndex: number }[] },
  distanceAlongRouteM: number,
): number {
  const positions = toPositions(geometry);
  let lengthM = 0;
  const pointIndex = positions.findIndex((position, index) => {
    lengthM += getDistanceM(positions[index - 1] ?? position, position);
    return lengthM >= distanceAlongRouteM;
  });
  if (pointIndex === -1) return legs.length;
  return legs.findIndex(({ endIndex }) => endIndex >= pointIndex) + 1;
}
