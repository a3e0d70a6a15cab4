import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import { usePlaceStores } from "@/contexts/PlacesContext";
import { useSyncState } from "@/contexts/SyncContext";
import { useApi } from "@/hooks/useApi";
import { getPlace } from "@/lib/api/places";
import type { Position } from "@/lib/geo/position";
import { findLoadedPlace } from "@/lib/places/cells";
import { DEVICE_QUERY_OPTIONS, placeKeys } from "@/lib/places/queries";
import { readDownloadedPlace } from "@/lib/places/storedCells";
import type { Place, PlaceSummary } from "@/lib/places/types";

export function usePlaceQuery(id: string): UseQueryResult<Place> {
  const api = useApi();
  return useQuery({ queryKey: placeKeys.detail(id), queryFn: () => getPlace(api, id) });
}

/**
 * Returns the best copy of a place: the newer of the query's and an offline region's, else the
 * favourite, else the map's summary. `position` locates the region's file without those two.
 */
export function usePlace(
  id: string,
  position?: Position,
): { query: UseQueryResult<Place>; place: PlaceSummary | undefined } {
  const { cellCache, offlineRegions } = usePlaceStores();
  const query = usePlaceQuery(id);
  const favourite = useSyncState((state) => state.favourites.find((place) => place.id === id));
  const loadedPlace = useMemo(() => findLoadedPlace(cellCache.getCells(), id), [cellCache, id]);
  const knownPosition = loadedPlace ?? favourite ?? position;
  const { data: download } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ["downloadedPlace", id],
    queryFn: () =>
      knownPosition ? readDownloadedPlace(offlineRegions.listStores(), id, knownPosition) : null,
  });
  const newestPlace =
    download && download.fetchedAt > query.dataUpdatedAt ? download.place : query.data;
  return { query, place: newestPlace ?? favourite ?? loadedPlace };
}
