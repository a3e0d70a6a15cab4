import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { useFormat } from "@/hooks/useFormat";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useOfflineRegions, useRegionDownload } from "@/hooks/useOfflineRegions";
import { coversRegion, defineTripRegion, TRIP_REGION_RADIUS_M } from "@/lib/places/regions";

import { OfflineRegionRow } from "./OfflineRegionRow";

interface TripDownloadRowProps {
  tripId: string;
  name: string;
  /** `[lon, lat]` pairs, memoised. */
  geometry: readonly number[][];
}

/** Downloads the places along a trip, and then shows that download. */
export function TripDownloadRow({ tripId, name, geometry }: TripDownloadRowProps): ReactElement {
  const { t } = useTranslation("offline");
  const { formatRouteDistance } = useFormat();
  const isOnline = useIsOnline();
  const downloadRegion = useRegionDownload();
  const definition = useMemo(
    () => defineTripRegion(tripId, name, geometry),
    [tripId, name, geometry],
  );
  const region = useOfflineRegions().find((other) => other.definition.id === definition.id);

  if (region) {
    return (
      <OfflineRegionRow
        title={t("trip.downloadedTitle")}
        region={{ ...region, definition }}
        isOutdated={!coversRegion(region.definition, definition)}
      />
    );
  }
  return (
    <ListRow
      icon="cloud-download-outline"
      title={t("trip.download")}
      subtitle={
        isOnline
          ? t("trip.hint", { distance: formatRouteDistance(TRIP_REGION_RADIUS_M) })
          : t("needsConnection")
      }
      onPress={isOnline ? () => downloadRegion(definition) : undefined}
    />
  );
}
