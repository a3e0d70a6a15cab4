import { type ApiClient, readData } from "./client";
import { readAllPages } from "./pages";
import type { Schemas } from "./types";

export function listFavourites(api: ApiClient): Promise<Schemas["Place"][]> {
  return readAllPages((query) => readData(api.GET("/favourites", { params: { query } })));
}

export async function addFavourite(api: ApiClient, placeId: string): Promise<void> {
  await api.PUT("/favourites/{placeId}", { params: { path: { placeId } } });
}

export async function removeFavourite(api: ApiClient, placeId: string): Promise<void> {
  await api.DELETE("/favourites/{placeId}", { params: { path: { placeId } } });
}
