import { useSelector } from "@legendapp/state/react";
import { useTranslation } from "react-i18next";

import { usePlaceStores } from "@/contexts/PlacesContext";
import { ApiError } from "@/lib/api/errors";
import type { RegionDefinition } from "@/lib/places/regions";
import type { OfflineRegion } from "@/state/offlineRegions";

import { useMemberAction } from "./useMemberAction";
import { useToast } from "./useOverlays";

export function useOfflineRegions(): OfflineRegion[] {
  const { regions$ } = usePlaceStores().offlineRegions;
  return useSelector(() => Object.values(regions$.get()));
}

/** Returns a function that downloads or updates a region, and reports a failure in a toast. */
export function useRegionDownload(): (definition: RegionDefinition) => void {
  const { t } = useTranslation("offline");
  const { offlineRegions } = usePlaceStores();
  const showToast = useToast();
  return useMemberAction(
    (definition: RegionDefinition) => {
      offlineRegions.downloadRegion(definition).catch((error: unknown) => {
        showToast({
          tone: "danger",
          message: t(error instanceof ApiError ? "failure.network" : "failure.storage"),
        });
      });
    },
    { isPrivate: true },
  );
}
