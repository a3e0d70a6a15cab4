import { getDistanceToBoundsM } from "@/lib/geo/bounds";
import {
  type Cell,
  containsCell,
  getCell,
  getCellKey,
  getRangeBounds,
  listCells,
} from "@/lib/geo/grid";
import type { Position } from "@/lib/geo/position";

import type { CellFile, CellFileStore } from "./cellFileStore";
import type { Place, PlaceCluster, PlacePredicate, PlaceSummary } from "./types";

interface StoredFile {
  store: CellFileStore;
  entry: CellFile;
}

interface StoredPlaceQuery {
  near: Position;
  predicate: PlacePredicate;
  minCount: number;
  signal?: AbortSignal;
}

/** Files overlap. The newest one that covers a cell decides which places the cell has. */
export function findNewestFile(stores: CellFileStore[], cell: Cell): StoredFile | undefined {
  let newest: StoredFile | undefined;
  for (const store of stores) {
    for (const entry of store.entries) {
      if (
        entry.fetchedAt >= (newest?.entry.fetchedAt ?? -Infinity) &&
        containsCell(entry.range, cell)
      )
        newest = { store, entry };
    }
  }
  return newest;
}

/** Returns one cluster for each stored cell with places. */
export function listStoredClusters(stores: CellFileStore[]): PlaceCluster[] {
  const entries = stores.flatMap((store) => store.entries);
  const clusters = new Map<number, PlaceCluster>();
  for (const entry of entries.sort((a, b) => a.fetchedAt - b.fetchedAt)) {
    for (const cell of listCells(entry.range)) clusters.delete(getCellKey(cell));
    for (const cluster of entry.clusters) clusters.set(getCellKey(getCell(cluster)), cluster);
  }
  return [...clusters.values()];
}

/** Reads one file at a time, the nearest first, because all of them may not fit in memory. */
export async function findStoredPlaces(
  stores: CellFileStore[],
  { near, predicate, minCount, signal }: StoredPlaceQuery,
): Promise<PlaceSummary[]> {
  const files = stores
    .flatMap((store) =>
      store.entries.map((entry) => ({
        store,
        entry,
        distanceM: getDistanceToBoundsM(near, getRangeBounds(entry.range)),
      })),
    )
    .sort((a, b) => a.distanceM - b.distanceM);
  const places: PlaceSummary[] = [];
  for (const { store, entry } of files) {
    if (places.length >= minCount || signal?.aborted) break;
    const matches = (await store.readBatch(entry))?.places.filter(predicate) ?? [];
    places.push(
      ...matches.filter((place) => findNewestFile(stores, getCell(place))?.entry === entry),
    );
  }
  return places;
}

/** Reads a place in full from the offline region that covers it. */
export async function readDownloadedPlace(
  regionStores: CellFileStore[],
  id: string,
  position: Position,
): Promise<{ place: Place; fetchedAt: number } | null> {
  const file = findNewestFile(regionStores, getCell(position));
  const batch = await file?.store.readBatch(file.entry);
  const place = batch?.places.find((candidate) => candidate.id === id);
  return batch && place ? { place: place as Place, fetchedAt: batch.fetchedAt } : null;
}
