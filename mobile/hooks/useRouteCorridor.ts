import { useMemo } from "react";

import type { PlaceFilters } from "@/lib/places/filters";
import {
  buildRouteCorridor,
  type CorridorPlace,
  searchRouteCorridor,
} from "@/lib/places/routeCorridor";

import { type PlaceCellsState, usePlaceCells } from "./usePlaceCells";
import { usePlacePredicate } from "./usePlacePredicate";

/** Returns the places within `radiusM` of a memoised route `geometry`, in driving order. */
export function useRouteCorridor(
  geometry: readonly number[][],
  filters: PlaceFilters,
  radiusM: number,
): Omit<PlaceCellsState, "loadedCells"> & { items: CorridorPlace[] } {
  const corridor = useMemo(() => buildRouteCorridor(geometry, radiusM), [geometry, radiusM]);
  const predicate = usePlacePredicate(filters);
  const { loadedCells, ...status } = usePlaceCells(corridor.cells);
  const items = useMemo(
    () => searchRouteCorridor(loadedCells, corridor, predicate),
    [loadedCells, corridor, predicate],
  );
  return { items, ...status };
}
