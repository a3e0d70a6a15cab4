import { keepPreviousData, useQuery, useQueryClient } from "@tanstack/react-query";
import { useMemo, useState } from "react";

import { usePlaceStores } from "@/contexts/PlacesContext";
import { useAccountScope } from "@/hooks/useAccountScope";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useLoadedCells } from "@/hooks/usePlaceCells";
import { CELL_SIZE_DEG, getCell, getCellKey } from "@/lib/geo/grid";
import { getDistanceM, type Position } from "@/lib/geo/position";
import {
  findNearestPlaces,
  INITIAL_NEARBY_RADIUS_M,
  loadNearbyCells,
  MAX_NEARBY_RADIUS_M,
  type NearbyPlace,
  type NearbySource,
  sortByDistance,
} from "@/lib/places/nearby";
import { DEVICE_QUERY_OPTIONS, getClusterQuery } from "@/lib/places/queries";
import { listStoredClusters } from "@/lib/places/storedCells";

import type { MapFilters } from "./useMapFilters";

const MIN_PLACE_COUNT = 10;
const MAX_ROW_COUNT = 100;

export interface NearbyPlaces {
  items: NearbyPlace[];
  /** The distance up to which `items` is exhaustive. */
  radiusM: number;
  isLoading: boolean;
  isIncomplete: boolean;
  retry: () => void;
  /** Doubles the radius. Undefined if that cannot add rows. */
  extendRadius: (() => void) | undefined;
}

export function useNearbyPlaces(
  origin: Position,
  { predicate, favourites }: MapFilters,
  isEnabled: boolean,
): NearbyPlaces {
  const { api, accountId } = useAccountScope();
  const { cellCache } = usePlaceStores();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const loadedCells = useLoadedCells();
  const originCellKey = getCellKey(getCell(origin));
  const [extension, setExtension] = useState<{ originCellKey: number; radiusM: number }>();
  const minRadiusM = extension?.originCellKey === originCellKey ? extension.radiusM : 0;

  const source: NearbySource = {
    isOnline,
    getCells: cellCache.getCells,
    loadCells: (cells) => cellCache.loadCells(cells),
    listClusters: async (bounds) =>
      isOnline
        ? queryClient.fetchQuery(getClusterQuery(api, bounds))
        : { cellSizeDeg: CELL_SIZE_DEG, items: listStoredClusters(cellCache.listStores()) },
  };
  const {
    data: coverage,
    isFetching,
    isError,
    refetch,
  } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ["nearbyCoverage", accountId, isOnline, origin, minRadiusM],
    queryFn: async ({ signal }) => ({
      origin,
      ...(await loadNearbyCells(source, {
        origin,
        placeCount: MIN_PLACE_COUNT,
        minRadiusM,
        signal,
      })),
    }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });

  // While a moved origin loads, the part of the previous circle around it remains valid.
  const coveredRadiusM = coverage ? coverage.radiusM - getDistanceM(origin, coverage.origin) : 0;
  const radiusM = Math.max(INITIAL_NEARBY_RADIUS_M, coveredRadiusM);
  const items = useMemo(
    () =>
      favourites
        ? sortByDistance(favourites, origin)
        : findNearestPlaces(loadedCells, { origin, radiusM, predicate, limit: MAX_ROW_COUNT }),
    [favourites, loadedCells, origin, radiusM, predicate],
  );

  const isExtensible = !favourites && items.length < MAX_ROW_COUNT && radiusM < MAX_NEARBY_RADIUS_M;
  return {
    items,
    radiusM,
    isLoading: !favourites && (isFetching || !isEnabled),
    isIncomplete: !favourites && !isFetching && (isError || coverage?.isComplete === false),
    retry: () => void refetch(),
    extendRadius: isExtensible
      ? () => setExtension({ originCellKey, radiusM: 2 * radiusM })
      : undefined,
  };
}
