import { useMemo, useState } from "react";

import { useSyncState } from "@/contexts/SyncContext";
import { useAccount } from "@/hooks/useAccount";
import { usePlacePredicate } from "@/hooks/usePlacePredicate";
import { EMPTY_PLACE_FILTERS, type PlaceFilters } from "@/lib/places/filters";
import type { PlacePredicate, PlaceSummary } from "@/lib/places/types";

export interface MapFilters {
  filters: PlaceFilters;
  predicate: PlacePredicate;
  /** The matching favourites while only favourites are shown. They replace the grid cells. */
  favourites: PlaceSummary[] | undefined;
  setFilters: (filters: PlaceFilters) => void;
  setIsFavouritesOnly: (isFavouritesOnly: boolean) => void;
  clearFilters: () => void;
}

export function useMapFilters(): MapFilters {
  const [filters, setFilters] = useState(EMPTY_PLACE_FILTERS);
  const [isFavouritesOnly, setIsFavouritesOnly] = useState(false);
  const isMember = useAccount() !== null;
  const predicate = usePlacePredicate(filters);
  const allFavourites = useSyncState((state) =>
    isFavouritesOnly && isMember ? state.favourites : undefined,
  );
  const favourites = useMemo(() => allFavourites?.filter(predicate), [allFavourites, predicate]);

  function clearFilters(): void {
    setFilters(EMPTY_PLACE_FILTERS);
    setIsFavouritesOnly(false);
  }

  return { filters, predicate, favourites, setFilters, setIsFavouritesOnly, clearFilters };
}
