import { useQuery } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import { usePlaceStores } from "@/contexts/PlacesContext";
import { type Cell, getCellKey } from "@/lib/geo/grid";
import { DEVICE_QUERY_OPTIONS } from "@/lib/places/queries";
import type { LoadedCells } from "@/lib/places/types";

import { useAccountScope } from "./useAccountScope";
import { useIsOnline } from "./useIsOnline";

/** A long route is loaded in parts, because parallel requests time out on a weak signal. */
const MAX_CELLS_PER_LOAD = 64;

export interface PlaceCellsState {
  loadedCells: LoadedCells;
  isLoading: boolean;
  /** Some cells are neither stored nor available from the API. */
  isIncomplete: boolean;
  retry: () => void;
}

export function useLoadedCells(): LoadedCells {
  const { cellCache } = usePlaceStores();
  return useSyncExternalStore(cellCache.subscribe, cellCache.getCells);
}

/** Loads `cells`, and again when the connection returns. */
export function usePlaceCells(cells: readonly Cell[]): PlaceCellsState {
  const { cellCache } = usePlaceStores();
  const { accountId } = useAccountScope();
  const isOnline = useIsOnline();
  const loadedCells = useLoadedCells();
  const cellKeys = cells.map(getCellKey);
  const { isFetching, refetch } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ["placeCells", accountId, isOnline, cellKeys],
    queryFn: async ({ signal }) => {
      for (let index = 0; index < cells.length && !signal.aborted; index += MAX_CELLS_PER_LOAD) {
        await cellCache.loadCells(cells.slice(index, index + MAX_CELLS_PER_LOAD));
      }
      return null;
    },
    enabled: cells.length > 0,
  });
  const hasMissingCells = cellKeys.some((key) => !loadedCells.has(key));
  return {
    loadedCells,
    isLoading: hasMissingCells && isFetching,
    isIncomplete: hasMissingCells && !isFetching,
    retry: () => void refetch(),
  };
}
