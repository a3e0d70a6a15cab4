import { useMemo } from "react";

import { createPlacePredicate, type PlaceFilters } from "@/lib/places/filters";
import type { PlacePredicate } from "@/lib/places/types";

import { useAccount } from "./useAccount";

/** Applies `filters` with the dimensions of the member's van. */
export function usePlacePredicate(filters: PlaceFilters): PlacePredicate {
  const vehicleDimensions = useAccount()?.vehicleDimensions;
  return useMemo(
    () => createPlacePredicate(filters, vehicleDimensions),
    [filters, vehicleDimensions],
  );
}
