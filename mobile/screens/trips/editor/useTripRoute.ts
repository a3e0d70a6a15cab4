import { useQuery } from "@tanstack/react-query";
import debounce from "lodash.debounce";
import { useEffect, useEffectEvent, useState } from "react";

import { useSync } from "@/contexts/SyncContext";
import { useAccount } from "@/hooks/useAccount";
import { useApi } from "@/hooks/useApi";
import { useIsOnline } from "@/hooks/useIsOnline";
import { hasErrorCode } from "@/lib/api/errors";
import { computeRoute } from "@/lib/api/trips";
import { getRouteKey } from "@/lib/trips/stops";
import { MIN_STOP_COUNT, type Route, type Trip } from "@/lib/trips/trip";

const ROUTE_DEBOUNCE_MS = 1_000;
const ROUTE_STALE_TIME_MS = 5 * 60_000;

export interface TripRoute {
  route: Route | undefined;
  /** A `saved` route may have been computed for other vehicle dimensions than a `computed` one. */
  status: "computed" | "saved" | "computing" | "unavailable" | "noRouteForVehicle";
  retry: () => void;
}

/**
 * Computes the route of the trip's current stops and saves it with the trip. A saved route is shown
 * at once and still recomputed, because the van's dimensions may have changed since.
 */
export function useTripRoute(trip: Trip): TripRoute {
  const api = useApi();
  const sync = useSync();
  const isOnline = useIsOnline();
  const vehicleDimensions = useAccount()?.vehicleDimensions;
  const routeKey = getRouteKey(trip.stops);
  const isSettled = useDebouncedValue(routeKey) === routeKey;

  // The key holds the stops, so a late response for older stops never becomes `data`.
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["route", routeKey, vehicleDimensions],
    queryFn: ({ signal }) => computeRoute(api, trip.stops, signal),
    enabled: isSettled && trip.stops.length >= MIN_STOP_COUNT,
    retry: false,
    staleTime: ROUTE_STALE_TIME_MS,
    gcTime: 0,
    meta: { isPersisted: false },
  });
  const isBlocked = hasErrorCode(error, "no_route_for_vehicle");
  const route = isBlocked ? undefined : (data ?? trip.route);

  const saveRoute = useEffectEvent(() => {
    const isSaved =
      route?.distanceM === trip.route?.distanceM && route?.durationS === trip.route?.durationS;
    if (!isSaved) sync?.setRoute(trip.id, trip.stops, route);
  });
  useEffect(() => saveRoute(), [data, isBlocked]);

  function getStatus(): TripRoute["status"] {
    if (route) return data ? "computed" : "saved";
    if (isBlocked) return "noRouteForVehicle";
    return !isOnline || (error && !isFetching) ? "unavailable" : "computing";
  }

  return { route, status: getStatus(), retry: () => void refetch() };
}

function useDebouncedValue(value: string): string {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const [scheduleUpdate] = useState(() => debounce(setDebouncedValue, ROUTE_DEBOUNCE_MS));
  useEffect(() => {
    if (value !== debouncedValue) scheduleUpdate(value);
    return () => scheduleUpdate.cancel();
  }, [scheduleUpdate, value, debouncedValue]);
  return debouncedValue;
}
