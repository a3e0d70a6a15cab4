import { type CellRange, containsCell, coverCells, listCells } from "@/lib/geo/grid";

import { buildRouteCorridor } from "./routeCorridor";

/** 1° a side keeps a file quick to parse and cheap to repeat after a lost connection. */
export const REGION_FILE_SPAN = 4;
export const TRIP_REGION_RADIUS_M = 25_000;

export type RegionDefinition = { id: string } & (
  { kind: "country"; country: string } | { kind: "trip"; name: string; ranges: CellRange[] }
);

export function defineCountryRegion(country: string): RegionDefinition {
  return { id: `country-${country}`, kind: "country", country };
}

export function defineTripRegion(
  tripId: string,
  name: string,
  geometry: readonly number[][],
): RegionDefinition {
  const ranges = coverCells(
    buildRouteCorridor(geometry, TRIP_REGION_RADIUS_M).cells,
    REGION_FILE_SPAN,
  );
  return { id: `trip-${tripId}`, kind: "trip", name, ranges };
}

/** Whether the cells of `downloaded` include those that an edited trip now needs. */
export function coversRegion(downloaded: RegionDefinition, current: RegionDefinition): boolean {
  if (downloaded.kind !== "trip" || current.kind !== "trip") return downloaded.id === current.id;
  return current.ranges
    .flatMap(listCells)
    .every((cell) => downloaded.ranges.some((range) => containsCell(range, cell)));
}
