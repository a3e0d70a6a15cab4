import type { ApiClient } from "@/lib/api/client";
import { listPlaceClusters } from "@/lib/api/places";
import type { Schemas } from "@/lib/api/types";
import { type Bounds, clampBounds } from "@/lib/geo/bounds";

const CLUSTER_STALE_TIME_MS = 60 * 60 * 1000;
const CLUSTER_GC_TIME_MS = 5 * 60 * 1000;

/** For a query over the cell cache, which works offline and has its own persistence. */
export const DEVICE_QUERY_OPTIONS = {
  networkMode: "always",
  gcTime: 0,
  retry: false,
  meta: { isPersisted: false },
} as const;

export const placeKeys = {
  clusters: ["places", "clusters"],
  detail: (id: string) => ["places", "detail", id],
  reviews: (id: string) => ["places", "reviews", id],
};

interface ClusterQuery {
  queryKey: unknown[];
  queryFn: () => Promise<Schemas["PlaceClusterList"]>;
  staleTime: number;
  gcTime: number;
  meta: { isPersisted: boolean };
}

/** Widens `bounds` to a coarse grid, so that views near each other share one cached response. */
export function getClusterQuery(
  api: ApiClient,
  [minLon, minLat, maxLon, maxLat]: Bounds,
): ClusterQuery {
  const stepDeg = 2 ** Math.floor(Math.log2(Math.max(2, maxLon - minLon, maxLat - minLat) / 2));
  const bounds = clampBounds([
    Math.floor(minLon / stepDeg) * stepDeg,
    Math.floor(minLat / stepDeg) * stepDeg,
    Math.ceil(maxLon / stepDeg) * stepDeg,
    Math.ceil(maxLat / stepDeg) * stepDeg,
  ]);
  return {
    queryKey: [...placeKeys.clusters, bounds],
    queryFn: () => listPlaceClusters(api, bounds),
    staleTime: CLUSTER_STALE_TIME_MS,
    gcTime: CLUSTER_GC_TIME_MS,
    // The offline map counts the stored cells, so these large responses would only evict feeds.
    meta: { isPersisted: false },
  };
}
