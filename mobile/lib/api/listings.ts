import { readData, type ApiClient } from "./client";
import { reconcileReplay } from "./replay";
import type { operations } from "./schema.gen";
import type { Schemas } from "./types";

export type ListingQuery = NonNullable<operations["listListings"]["parameters"]["query"]>;

export const listingKeys = {
  lists: ["listings", "list"],
  list: (query: ListingQuery) => ["listings", "list", query] as const,
  detail: (id: string) => ["listings", "detail", id] as const,
  limits: ["listings", "limits"],
} as const;

export function listListings(
  api: ApiClient,
  query: ListingQuery,
  signal?: AbortSignal,
): Promise<Schemas["ListingPage"]> {
  return readData(api.GET("/listings", { params: { query }, signal }));
}

export function getListing(
  api: ApiClient,
  id: string,
  signal?: AbortSignal,
): Promise<Schemas["Listing"]> {
  return readData(api.GET("/listings/{id}", { params: { path: { id } }, signal }));
}

export async function createListing(
  api: ApiClient,
  body: Schemas["ListingInput"],
): Promise<Schemas["Listing"]> {
  const listing = await readData(api.POST("/listings", { body }));
  return reconcileReplay(listing, body, () => updateListing(api, listing.id, body));
}

export function updateListing(
  api: ApiClient,
  id: string,
  body: Schemas["ListingPatch"],
): Promise<Schemas["Listing"]> {
  return readData(api.PATCH("/listings/{id}", { params: { path: { id } }, body }));
}

export async function deleteListing(api: ApiClient, id: string): Promise<void> {
  await api.DELETE("/listings/{id}", { params: { path: { id } } });
}

export function getListingLimits(
  api: ApiClient,
  signal?: AbortSignal,
): Promise<Schemas["ListingLimits"]> {
  return readData(api.GET("/me/listing-limits", { signal }));
}
