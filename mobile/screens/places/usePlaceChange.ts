import { useQueryClient } from "@tanstack/react-query";

import { usePlaceStores } from "@/contexts/PlacesContext";
import { useSync } from "@/contexts/SyncContext";
import { SUBMISSIONS_KEY } from "@/lib/api/submissions";
import { getCell } from "@/lib/geo/grid";
import { placeKeys } from "@/lib/places/queries";
import type { Place, PlaceSummary } from "@/lib/places/types";

/** Returns a function that updates every view of a place after a write. */
export function usePlaceChange(): (change: { before?: PlaceSummary; after?: Place }) => void {
  const queryClient = useQueryClient();
  const { cellCache } = usePlaceStores();
  const sync = useSync();
  return ({ before, after }) => {
    if (after) {
      queryClient.setQueryData(placeKeys.detail(after.id), after);
      void queryClient.invalidateQueries({ queryKey: placeKeys.reviews(after.id) });
    } else if (before) {
      queryClient.removeQueries({ queryKey: placeKeys.detail(before.id) });
    }
    void queryClient.invalidateQueries({ queryKey: placeKeys.clusters });
    void queryClient.invalidateQueries({ queryKey: SUBMISSIONS_KEY });
    void cellCache.refreshCells([before, after].flatMap((place) => (place ? getCell(place) : [])));
    if (before && sync?.getState().favouriteIds.has(before.id)) void sync.refresh("favourites");
  };
}
