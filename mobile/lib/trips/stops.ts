import type { Schemas } from "@/lib/api/types";
import { getDistanceM, type Position, toPositions } from "@/lib/geo/position";

import type { Route, Stop } from "./trip";

/** The line that a trip follows, with the index of the point at which each leg ends. */
export interface TripPath {
  geometry: Route["geometry"];
  legs: { endIndex: number }[];
}

export function createPlaceStop({ id, name, lat, lon }: Schemas["PlaceSummary"]): Stop {
  return { label: name, lat, lon, refType: "place", refId: id };
}

/** Returns list keys that survive a reorder, also for a round trip that repeats a stop. */
export function getStopKeys(stops: Stop[]): string[] {
  const positionKeys = stops.map((stop) => getRouteKey([stop]));
  return positionKeys.map((key, index) => {
    const occurrence = positionKeys.slice(0, index).filter((other) => other === key).length;
    return `${key}#${occurrence}`;
  });
}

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

/** Returns the stop index for a place that lies `distanceAlongRouteM` along the route's line. */
export function getInsertionIndex(
  { geometry, legs }: TripPath,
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
