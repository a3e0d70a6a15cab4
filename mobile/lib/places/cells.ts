import { type Cell, type CellRange, getCell, getCellKey, listCells } from "@/lib/geo/grid";

import type { LoadedCell, LoadedCells, PlaceCluster, PlaceSummary } from "./types";

/** Returns every cell of `range`, empty ones too. A place outside `range` is left out. */
export function splitIntoCells(
  places: readonly PlaceSummary[],
  range: CellRange,
  fetchedAt: number,
): LoadedCell[] {
  const cells = new Map<number, LoadedCell>(
    listCells(range).map((cell) => [getCellKey(cell), { ...cell, places: [], fetchedAt }]),
  );
  for (const place of places) cells.get(getCellKey(getCell(place)))?.places.push(place);
  return [...cells.values()];
}

export function listLoadedPlaces(loadedCells: LoadedCells, cells: readonly Cell[]): PlaceSummary[] {
  return cells.flatMap((cell) => loadedCells.get(getCellKey(cell))?.places ?? []);
}

export function findLoadedPlace(cells: LoadedCells, id: string): PlaceSummary | undefined {
  for (const cell of cells.values()) {
    const place = cell.places.find((candidate) => candidate.id === id);
    if (place) return place;
  }
  return undefined;
}

/** Counts `places` by type at their centroid, as the server's clusters do. */
export function summarizePlaces(places: readonly PlaceSummary[]): PlaceCluster {
  const cluster = { lat: 0, lon: 0, park: 0, sleep: 0, explore: 0 };
  for (const place of places) {
    cluster.lat += place.lat;
    cluster.lon += place.lon;
    cluster[place.type]++;
  }
  return { ...cluster, lat: cluster.lat / places.length, lon: cluster.lon / places.length };
}
