import type { Schemas } from "@/lib/api/types";
import { type Bounds, getBoundsAround, getDistanceToBoundsM } from "@/lib/geo/bounds";
import {
  CELL_SIZE_DEG,
  type Cell,
  type CellRange,
  containsCell,
  getBlockRange,
  getCell,
  getCellRange,
  getRangeBounds,
  getRangeSpan,
  listCells,
  MAX_REQUEST_SPAN,
} from "@/lib/geo/grid";
import { getDistanceM, type Position } from "@/lib/geo/position";

import type { LoadedCells, PlacePredicate, PlaceSummary } from "./types";

export const INITIAL_NEARBY_RADIUS_M = 15_000;
export const MAX_NEARBY_RADIUS_M = 3_000_000;
const MIN_SEARCH_RADIUS_M = 1_000;
const SEARCH_RADII_M = [INITIAL_NEARBY_RADIUS_M, 45_000, 400_000, MAX_NEARBY_RADIUS_M];

export interface NearbyPlace {
  place: PlaceSummary;
  distanceM: number;
}

export interface NearbyQuery {
  origin: Position;
  radiusM: number;
  limit: number;
  predicate?: PlacePredicate;
}

export interface NearbyLoadOptions {
  origin: Position;
  placeCount: number;
  minRadiusM?: number;
  signal?: AbortSignal;
}

export interface NearbySource {
  isOnline: boolean;
  getCells: () => LoadedCells;
  loadCells: (cells: Cell[]) => Promise<boolean>;
  listClusters: (bounds: Bounds) => Promise<Schemas["PlaceClusterList"]>;
}

export interface NearbyCoverage {
  /** Every place within this distance is loaded, if `isComplete`. */
  radiusM: number;
  isComplete: boolean;
}

export function sortByDistance(places: readonly PlaceSummary[], origin: Position): NearbyPlace[] {
  return places
    .map((place) => ({ place, distanceM: getDistanceM(origin, place) }))
    .sort(compareDistances);
}

/** Doubles a circle around `origin` until it holds `limit` matches, visiting each cell once. */
export function findNearestPlaces(
  cells: LoadedCells,
  { origin, radiusM, limit, predicate }: NearbyQuery,
): NearbyPlace[] {
  const candidates: NearbyPlace[] = [];
  const unvisitedCells = new Set(cells.values());
  for (let unclampedRadiusM = MIN_SEARCH_RADIUS_M; ; unclampedRadiusM *= 2) {
    const searchRadiusM = Math.min(unclampedRadiusM, radiusM, MAX_NEARBY_RADIUS_M);
    const range = getCellRange(getBoundsAround(origin, searchRadiusM));
    for (const cell of unvisitedCells) {
      if (!containsCell(range, cell)) continue;
      unvisitedCells.delete(cell);
      for (const place of predicate ? cell.places.filter(predicate) : cell.places) {
        candidates.push({ place, distanceM: getDistanceM(origin, place) });
      }
    }
    const nearest = candidates.filter((candidate) => candidate.distanceM <= searchRadiusM);
    if (nearest.length >= limit || searchRadiusM < unclampedRadiusM)
      return nearest.sort(compareDistances).slice(0, limit);
  }
}

/**
 * Loads cells outwards from `origin` until its `placeCount` nearest places are certain. Filters
 * are not applied, so that changing one never causes a request.
 */
export async function loadNearbyCells(
  source: NearbySource,
  { origin, placeCount, minRadiusM = 0, signal }: NearbyLoadOptions,
): Promise<NearbyCoverage> {
  let isComplete = true;
  for (const searchRadiusM of SEARCH_RADII_M) {
    const blocks = (await listSearchRanges(source, getBoundsAround(origin, searchRadiusM)))
      .map((range) => ({ range, distanceM: getDistanceToBoundsM(origin, getRangeBounds(range)) }))
      .filter((block) => block.distanceM <= searchRadiusM)
      .sort(compareDistances);
    for (const [index, { range }] of blocks.entries()) {
      if (!(await source.loadCells(listCells(range)))) isComplete = false;
      const radiusM = blocks[index + 1]?.distanceM ?? searchRadiusM;
      const nearest = findNearestPlaces(source.getCells(), { origin, radiusM, limit: placeCount });
      const isSufficient = nearest.length === placeCount && radiusM >= minRadiusM;
      // Offline, the search continues through the stored cells. Online, a failure ends it.
      const hasFailed = !isComplete && source.isOnline;
      if (isSufficient || hasFailed || signal?.aborted) return { radiusM, isComplete };
    }
  }
  return { radiusM: MAX_NEARBY_RADIUS_M, isComplete };
}

/** Splits `bounds` into requests. For a large box, the clusters tell which parts have places. */
async function listSearchRanges(source: NearbySource, bounds: Bounds): Promise<CellRange[]> {
  const range = getCellRange(bounds);
  if (getRangeSpan(range) <= MAX_REQUEST_SPAN) return [range];

  const { items, cellSizeDeg } = await source.listClusters(getRangeBounds(range));
  const blocks = new Map<string, CellRange>();
  for (const cluster of items) {
    const [minColumn, minRow, maxColumn, maxRow] = getBlockRange(
      getCell(cluster),
      cellSizeDeg / CELL_SIZE_DEG,
    );
    for (let row = minRow; row <= maxRow; row += MAX_REQUEST_SPAN) {
      for (let column = minColumn; column <= maxColumn; column += MAX_REQUEST_SPAN) {
        const block = getBlockRange({ column, row }, MAX_REQUEST_SPAN);
        blocks.set(block.join(), block);
      }
    }
  }
  return [...blocks.values()];
}

function compareDistances(a: { distanceM: number }, b: { distanceM: number }): number {
  return a.distanceM - b.distanceM;
}
