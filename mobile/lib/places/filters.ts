import type { Schemas } from "@/lib/api/types";

import type { Amenity, PlacePredicate, PlaceSummary, PlaceType } from "./types";

export interface PlaceFilters {
  /** A place has any of these types. Empty matches all. */
  types: PlaceType[];
  /** A place has all of these amenities. */
  amenities: Amenity[];
  isFreeOnly: boolean;
  /** 0 also matches places without reviews. */
  minRating: number;
  hasVehicleSizeFilter: boolean;
}

export const EMPTY_PLACE_FILTERS: PlaceFilters = {
  types: [],
  amenities: [],
  isFreeOnly: false,
  minRating: 0,
  hasVehicleSizeFilter: false,
};

/** Counts the active filters of the filter sheet, which are all but `types`. */
export function countSheetFilters(filters: PlaceFilters): number {
  const flags = [filters.isFreeOnly, filters.minRating > 0, filters.hasVehicleSizeFilter];
  return filters.amenities.length + flags.filter(Boolean).length;
}

export function createPlacePredicate(
  { types, amenities, isFreeOnly, minRating, hasVehicleSizeFilter }: PlaceFilters,
  vehicleDimensions: Schemas["VehicleDimensions"] = {},
): PlacePredicate {
  // Only active filters become checks, since a rare match makes Nearby test a whole country.
  const checks: PlacePredicate[] = [];
  if (minRating > 0) checks.push((place) => (place.rating ?? 0) >= minRating);
  if (isFreeOnly) checks.push((place) => place.isFree === true);
  if (amenities.length > 1) checks.push((place) => place.amenities.length >= amenities.length);
  if (types.length > 0) checks.push((place) => types.includes(place.type));
  for (const amenity of amenities) checks.push((place) => place.amenities.includes(amenity));
  if (hasVehicleSizeFilter) checks.push((place) => admitsVehicle(place, vehicleDimensions));
  if (checks.length === 0) return () => true;
  return checks.reduceRight((rest, check) => (place) => check(place) && rest(place));
}

/** An unknown limit or dimension does not exclude the vehicle. */
export function admitsVehicle(place: PlaceSummary, vehicle: Schemas["VehicleDimensions"]): boolean {
  return (
    (vehicle.heightM ?? 0) <= (place.maxHeightM ?? Infinity) &&
    (vehicle.widthM ?? 0) <= (place.maxWidthM ?? Infinity) &&
    (vehicle.lengthM ?? 0) <= (place.maxLengthM ?? Infinity) &&
    (vehicle.weightT ?? 0) <= (place.maxWeightT ?? Infinity)
  );
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
