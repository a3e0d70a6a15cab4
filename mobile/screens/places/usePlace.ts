import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import { usePlaceStores } from "@/contexts/PlacesContext";
import { useSync, useSyncState } from "@/contexts/SyncContext";
import { useApi } from "@/hooks/useApi";
import { useFormat } from "@/hooks/useFormat";
import { getPlace } from "@/lib/api/places";
import { getCell } from "@/lib/geo/grid";
import type { Position } from "@/lib/geo/position";
import { findLoadedPlace } from "@/lib/places/cells";
import { DEVICE_QUERY_OPTIONS, placeKeys } from "@/lib/places/queries";
import { hasDetails, type Place, type PlaceSummary } from "@/lib/places/types";

export function usePlaceQuery(id: string): UseQueryResult<Place> {
  const api = useApi();
  return useQuery({ queryKey: placeKeys.getDetailKey(id), queryFn: () => getPlace(api, id) });
}

/**
 * Returns the fullest copy of a place on the device: from an offline region, the favourites or the
 * map. `position` locates the region's file when the place is in neither of the others.
 */
export function useStoredPlace(id: string, position?: Position): PlaceSummary | undefined {
  const { cellCache } = usePlaceStores();
  const favourite = useSyncState((state) => state.favourites.find((place) => place.id === id));
  const loadedPlace = useMemo(() => findLoadedPlace(cellCache.getCells(), id), [cellCache, id]);
  const knownPosition = loadedPlace ?? favourite ?? position;
  const { data: downloadedPlace } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ["downloadedPlace", id],
    queryFn: async () =>
      (knownPosition && (await cellCache.readDownloadedPlace({ ...knownPosition, id }))) ?? null,
  });
  return downloadedPlace ?? favourite ?? loadedPlace;
}

/** Returns a function that updates every view of a place after a write. */
export function usePlaceChange(): (change: { before?: PlaceSummary; after?: Place }) => void {
  const queryClient = useQueryClient();
  const { cellCache } = usePlaceStores();
  const sync = useSync();
  return ({ before, after }) => {
    if (after) {
      queryClient.setQueryData(placeKeys.getDetailKey(after.id), after);
      void queryClient.invalidateQueries({ queryKey: placeKeys.getReviewsKey(after.id) });
    } else if (before) {
      queryClient.removeQueries({ queryKey: placeKeys.getDetailKey(before.id) });
    }
    void queryClient.invalidateQueries({ queryKey: placeKeys.clusters });
    void queryClient.invalidateQueries({ queryKey: ["submissions"] });
    void cellCache.loadCells(
      [before, after].flatMap((place) => (place ? getCell(place) : [])),
      0,
    );
    if (before && sync?.getState().favouriteIds.has(before.id)) void sync.refresh("favourites");
  };
}

/** Returns a function that formats the town and country, which a summary lacks. */
export function usePlaceArea(): (place: PlaceSummary) => string | undefined {
  const { formatCountry } = useFormat();
  return (place) =>
    hasDetails(place)
      ? [place.town, formatCountry(place.country)].filter(Boolean).join(", ")
      : undefined;
}
