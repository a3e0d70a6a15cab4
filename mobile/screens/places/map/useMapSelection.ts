import { useEffect, useMemo, useState } from "react";

import { usePlaceStores } from "@/contexts/PlacesContext";
import { useSyncState } from "@/contexts/SyncContext";
import { useLoadedCells } from "@/hooks/usePlaceCells";
import type { Schemas } from "@/lib/api/types";
import { getCell, getCellKey } from "@/lib/geo/grid";
import type { PlaceSummary } from "@/lib/places/types";

/** A tapped pin or a search result. `place` is set once the location's place is loaded. */
export interface MapSelection {
  location: Schemas["Location"];
  place: PlaceSummary | undefined;
}

export function useMapSelection(): {
  selection: MapSelection | undefined;
  setSelectedLocation: (location: Schemas["Location"] | undefined) => void;
} {
  const [location, setSelectedLocation] = useState<Schemas["Location"]>();
  const { cellCache } = usePlaceStores();
  const loadedCells = useLoadedCells();
  const cell = location && loadedCells.get(getCellKey(getCell(location)));
  // A zoomed-out map shows favourites without loading their cells.
  const place = useSyncState((state) =>
    (cell?.places ?? state.favourites).find(({ id }) => id === location?.refId),
  );

  // A search can find a place that is newer than its cached cell. Otherwise it has been deleted.
  const isMissing = location?.kind === "place" && cell !== undefined && !place;
  useEffect(() => {
    if (isMissing) void cellCache.loadCells([getCell(location)], 0);
  }, [isMissing, cellCache, location]);

  const selection = useMemo(
    () => (location && !isMissing ? { location, place } : undefined),
    [location, isMissing, place],
  );
  return { selection, setSelectedLocation };
}
