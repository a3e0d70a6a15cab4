import { formatPosition, type Position } from "@/lib/geo/position";

import { type ApiClient, readData } from "./client";
import type { Schemas } from "./types";

export interface LocationQuery {
  text: string;
  /** Ranks nearer results first. */
  near?: Position;
  country?: string;
  kind?: Schemas["LocationKind"];
}

export async function searchLocations(
  api: ApiClient,
  { text, near, country, kind }: LocationQuery,
  signal: AbortSignal,
): Promise<Schemas["Location"][]> {
  // The map is often centred on the device, so the server learns the area only.
  const area = near && { lat: Number(near.lat.toFixed(1)), lon: Number(near.lon.toFixed(1)) };
  const query = { q: text, country, kind, ...area };
  return (await readData(api.GET("/geocode", { params: { query }, signal }))).items;
}

/** Labels `position` with its nearest town, or with its coordinates if that request fails. */
export async function describePosition(
  api: ApiClient,
  { lat, lon }: Position,
): Promise<Schemas["Location"]> {
  const town = await readData(
    api.GET("/geocode/reverse", { params: { query: { lat, lon } } }),
  ).catch(() => undefined);
  return { label: formatPosition({ lat, lon }), ...town, kind: "coordinates", lat, lon };
}
