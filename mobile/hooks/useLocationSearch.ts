import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { usePlaceStores } from "@/contexts/PlacesContext";
import { type LocationQuery, searchLocations } from "@/lib/api/geocoding";
import type { Schemas } from "@/lib/api/types";
import { EUROPE_CAMERA } from "@/lib/geo/camera";
import { searchStoredLocations } from "@/lib/places/locations";
import { DEVICE_QUERY_OPTIONS } from "@/lib/places/queries";

import { useApi } from "./useApi";
import { useIsOnline } from "./useIsOnline";

/** Searches the server's locations or, offline, the places stored on the device. */
export function useLocationSearch(query: LocationQuery): UseQueryResult<Schemas["Location"][]> {
  const api = useApi();
  const isOnline = useIsOnline();
  const { cellCache } = usePlaceStores();
  const { text, near = EUROPE_CAMERA.center, country, kind } = query;
  return useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ["locations", isOnline, text, country, kind],
    queryFn: async ({ signal }) => {
      if (isOnline) return searchLocations(api, query, signal);
      if (kind && kind !== "place") return [];
      return searchStoredLocations(cellCache.listStores(), text, near, signal);
    },
    enabled: text !== "",
    placeholderData: keepPreviousData,
  });
}
