import { PlaceCellCache } from "@/lib/places/cellCache";
import { CellFileStore } from "@/lib/places/cellFileStore";
import type { FileService } from "@/lib/services";

import type { AccountScope } from "./accountScope";
import { OfflineRegionManager } from "./offlineRegions";

/** They belong to an account, because a cell includes the member's own pending places. */
export interface PlaceStores {
  cellCache: PlaceCellCache;
  offlineRegions: OfflineRegionManager;
  stopWrites: () => void;
}

export function createPlaceStores(
  scope: Pick<AccountScope, "api" | "storage" | "directory">,
  files: FileService,
  isOnline: () => boolean,
): PlaceStores {
  const directory = `${scope.directory}/place-cache`;
  const cacheStore = new CellFileStore({ ...scope, files, directory, hasDetails: false });
  const offlineRegions = new OfflineRegionManager(scope, files);
  return {
    cellCache: new PlaceCellCache(cacheStore, offlineRegions.listStores, isOnline),
    offlineRegions,
    stopWrites: () => {
      cacheStore.close();
      offlineRegions.close();
    },
  };
}
