import type { Position } from "@/lib/geo/position";

import { type ApiClient, readData } from "./client";
import { readAllPages } from "./pages";
import type { Schemas } from "./types";

/** Lists every trip without its route, which is most of a trip's size. */
export function listTripsWithoutRoutes(api: ApiClient): Promise<Schemas["Trip"][]> {
  return readAllPages((page) =>
    readData(api.GET("/trips", { params: { query: { ...page, includeRoute: false } } })),
  );
}

export function getTrip(api: ApiClient, id: string): Promise<Schemas["Trip"]> {
  return readData(api.GET("/trips/{id}", { params: { path: { id } } }));
}

export function saveTrip(
  api: ApiClient,
  id: string,
  body: Schemas["TripInput"],
): Promise<Schemas["Trip"]> {
  return readData(api.PUT("/trips/{id}", { params: { path: { id } }, body }));
}

export async function deleteTrip(api: ApiClient, id: string, version: number): Promise<void> {
  await api.DELETE("/trips/{id}", { params: { path: { id }, query: { version } } });
}

export function computeRoute(
  api: ApiClient,
  stops: Position[],
  signal?: AbortSignal,
): Promise<Schemas["Route"]> {
  const body = { stops: stops.map(({ lat, lon }) => ({ lat, lon })) };
  return readData(api.POST("/route", { body, signal }));
}
