import type { Bounds } from "@/lib/geo/bounds";

import { type ApiClient, readData } from "./client";
import { reconcileReplay } from "./replay";
import type { Schemas } from "./types";

export interface PlaceListRequest {
  bounds: Bounds;
  /** Requests each place in full, with its latest reviews, instead of its summary. */
  hasDetails: boolean;
  etag?: string;
  signal?: AbortSignal;
}

/** Resolves to `null` if the places still match `etag`. */
export async function listPlaces(
  api: ApiClient,
  { bounds, hasDetails, etag, signal }: PlaceListRequest,
): Promise<{ places: Schemas["PlaceSummary"][]; etag?: string } | null> {
  const options = {
    params: { query: { bbox: bounds.join() }, header: { "If-None-Match": etag } },
    signal,
  };
  const { data, response } = await (hasDetails
    ? api.GET("/places/details", options)
    : api.GET("/places", options));
  return data ? { places: data.items, etag: response.headers.get("ETag") ?? undefined } : null;
}

export function listPlaceClusters(
  api: ApiClient,
  bounds: Bounds,
): Promise<Schemas["PlaceClusterList"]> {
  return readData(api.GET("/places/clusters", { params: { query: { bbox: bounds.join() } } }));
}

export function listPlaceCells(
  api: ApiClient,
  country: string,
  signal: AbortSignal,
): Promise<Schemas["PlaceCellList"]> {
  return readData(api.GET("/places/cells", { params: { query: { country } }, signal }));
}

export function getPlace(api: ApiClient, id: string): Promise<Schemas["Place"]> {
  return readData(api.GET("/places/{id}", { params: { path: { id } } }));
}

export async function createPlace(
  api: ApiClient,
  body: Schemas["PlaceInput"],
): Promise<Schemas["Place"]> {
  const place = await readData(api.POST("/places", { body }));
  return reconcileReplay(place, body, () => updatePlace(api, place.id, body));
}

export function updatePlace(
  api: ApiClient,
  id: string,
  body: Schemas["PlacePatch"],
): Promise<Schemas["Place"]> {
  return readData(api.PATCH("/places/{id}", { params: { path: { id } }, body }));
}

export async function deletePlace(api: ApiClient, id: string): Promise<void> {
  await api.DELETE("/places/{id}", { params: { path: { id } } });
}

export function listReviews(
  api: ApiClient,
  id: string,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Schemas["ReviewPage"]> {
  return readData(
    api.GET("/places/{id}/reviews", { params: { path: { id }, query: { cursor } }, signal }),
  );
}

export function saveReview(
  api: ApiClient,
  id: string,
  body: Schemas["ReviewInput"],
): Promise<Schemas["Place"]> {
  return readData(api.PUT("/places/{id}/review", { params: { path: { id } }, body }));
}

export function deleteReview(api: ApiClient, id: string): Promise<Schemas["Place"]> {
  return readData(api.DELETE("/places/{id}/review", { params: { path: { id } } }));
}
