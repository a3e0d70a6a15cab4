import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useMemo } from "react";

import { usePlaceStores } from "@/contexts/PlacesContext";
import { useApi } from "@/hooks/useApi";
import { useIsOnline } from "@/hooks/useIsOnline";
import { usePlaceCells } from "@/hooks/usePlaceCells";
import { getBoundsAround, mergeBounds } from "@/lib/geo/bounds";
import { getCellRange, listCells } from "@/lib/geo/grid";
import type { MapViewport } from "@/lib/geo/mapView";
import { listLoadedPlaces } from "@/lib/places/cells";
import { countSheetFilters } from "@/lib/places/filters";
import {
  buildOverviewMarkers,
  buildPlaceMarkers,
  PLACE_MIN_ZOOM,
  type PlaceMarker,
} from "@/lib/places/markers";
import { INITIAL_NEARBY_RADIUS_M } from "@/lib/places/nearby";
import { DEVICE_QUERY_OPTIONS, getClusterQuery } from "@/lib/places/queries";
import { listStoredClusters } from "@/lib/places/storedCells";

import type { MapFilters } from "./useMapFilters";

/** Why the markers may not be what the member asked for. */
export type MarkerStatus = "complete" | "loading" | "failed" | "notDownloaded" | "unfiltered";

interface PlaceMarkers {
  markers: PlaceMarker[];
  status: MarkerStatus;
  retry: () => void;
}

/** Returns pins and clusters: of the grid cells in view or, zoomed out, of counts per cell. */
export function usePlaceMarkers(
  { center, zoom, bounds }: MapViewport,
  { filters, predicate, favourites }: MapFilters,
): PlaceMarkers {
  const api = useApi();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { cellCache } = usePlaceStores();
  const isOverview = zoom < PLACE_MIN_ZOOM;

  // The cells that Nearby starts with are included, so that both share one request.
  const cells = useMemo(
    () =>
      isOverview
        ? []
        : listCells(
            getCellRange(mergeBounds(bounds, getBoundsAround(center, INITIAL_NEARBY_RADIUS_M))),
          ),
    [isOverview, bounds, center],
  );
  const { loadedCells, isLoading, isIncomplete, retry } = usePlaceCells(cells);
  const overview = useQuery({
    ...getClusterQuery(api, bounds),
    enabled: isOverview,
    placeholderData: keepPreviousData,
  });
  const serverClusters = isOnline ? overview.data?.items : undefined;
  const { data: storedClusters } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ["storedClusters", isOverview, isOnline, isFocused],
    queryFn: () => listStoredClusters(cellCache.listStores()),
    enabled: isOverview && !serverClusters,
  });
  const clusters = serverClusters ?? storedClusters;

  const revalidateCells = useEffectEvent(() => void cellCache.loadCells(cells, 0));
  useEffect(() => {
    if (isFocused) revalidateCells();
  }, [isFocused]);

  const markers = useMemo(() => {
    if (favourites) return buildPlaceMarkers(favourites, zoom);
    if (isOverview) return buildOverviewMarkers(clusters ?? [], filters.types, zoom);
    return buildPlaceMarkers(listLoadedPlaces(loadedCells, cells).filter(predicate), zoom);
  }, [favourites, isOverview, clusters, filters.types, loadedCells, cells, predicate, zoom]);

  function getStatus(): MarkerStatus {
    if (favourites) return "complete";
    if (!isOverview) {
      if (isIncomplete) return isOnline ? "failed" : "notDownloaded";
      return isLoading ? "loading" : "complete";
    }
    if (isOnline && !serverClusters) return overview.isFetching ? "loading" : "failed";
    if (countSheetFilters(filters) > 0) return "unfiltered";
    return isOnline ? "complete" : "notDownloaded";
  }

  return {
    markers,
    status: getStatus(),
    retry: isOverview ? () => void overview.refetch() : retry,
  };
}
