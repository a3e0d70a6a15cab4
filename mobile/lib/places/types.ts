import type { Schemas } from "@/lib/api/types";
import type { Cell } from "@/lib/geo/grid";

export type Place = Schemas["Place"];
export type PlaceSummary = Schemas["PlaceSummary"];
export type PlaceType = Schemas["PlaceType"];
export type Amenity = Schemas["Amenity"];
export type PlaceCluster = Schemas["PlaceCluster"];

export type PlacePredicate = (place: PlaceSummary) => boolean;

export interface LoadedCell extends Cell {
  places: PlaceSummary[];
  /** When the server last confirmed `places`, in epoch milliseconds. */
  fetchedAt: number;
}

/** Keyed by `getCellKey`. A missing cell is unknown, not empty. */
export type LoadedCells = ReadonlyMap<number, LoadedCell>;

export const PLACE_TYPES = ["park", "sleep", "explore"] as const satisfies PlaceType[];

export const AMENITIES = [
  "water",
  "dump_station",
  "electricity",
  "toilets",
  "shower",
  "wifi",
  "dogs",
] as const satisfies Amenity[];

export const RATING_FORMAT: Intl.NumberFormatOptions = {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
};

export function hasDetails(place: PlaceSummary): place is Place {
  return "description" in place;
}
