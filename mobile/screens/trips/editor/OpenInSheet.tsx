import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/contexts/ServicesContext";
import { MAP_APP_ICONS, useMapApps } from "@/hooks/useMapApps";
import { useToast } from "@/hooks/useOverlays";
import { getGpxFileName, GPX_MIME_TYPE, serializeGpx } from "@/lib/trips/gpxExport";
import {
  buildTripLinks,
  MAP_APP_NAMES,
  MAP_APPS,
  type MapApp,
  type MapAppTarget,
} from "@/lib/trips/mapAppLinks";
import type { Trip } from "@/lib/trips/trip";

import { TripLinkParts } from "./TripLinkParts";

export function OpenInSheet({ trip, onClose }: { trip: Trip; onClose: () => void }): ReactElement {
  const { t } = useTranslation("trips");
  const { sharing } = useServices();
  const showToast = useToast();
  const { resolveTarget, openLink } = useMapApps();
  const [multipartTarget, setMultipartTarget] = useState<MapAppTarget>();

  async function openMapApp(app: MapApp): Promise<void> {
    const target = await resolveTarget(app);
    const parts = buildTripLinks(target, trip.stops);
    if (parts.length > 1) return setMultipartTarget(target);
    onClose();
    await openLink(target, parts[0].url);
  }

  async function shareGpx(): Promise<void> {
    onClose();
    const file = {
      name: getGpxFileName(trip.name),
      mimeType: GPX_MIME_TYPE,
      text: serializeGpx(trip),
    };
    await sharing
      .shareFile(file)
      .catch(() => showToast({ message: t("openIn.exportFailed"), tone: "danger" }));
  }

  if (multipartTarget) {
    return (
      <Sheet isOpen title={MAP_APP_NAMES[multipartTarget.app]} onClose={onClose}>
        <TripLinkParts target={multipartTarget} stops={trip.stops} />
      </Sheet>
    );
  }
  return (
    <Sheet isOpen title={t("openIn.title")} onClose={onClose}>
      <View>
        {MAP_APPS.map((app) => (
          <ListRow
            key={app}
            icon={MAP_APP_ICONS[app]}
            title={MAP_APP_NAMES[app]}
            subtitle={t(app === "waze" ? "openIn.wazeHint" : "openIn.routeHint")}
            onPress={() => void openMapApp(app)}
          />
        ))}
        <ListRow
          icon="share-outline"
          title={t("openIn.gpx")}
          subtitle={t("openIn.gpxHint")}
          onPress={() => void shareGpx()}
        />
      </View>
      <Text variant="metadata" color="textSecondary">
        {t("openIn.sizeWarning")}
      </Text>
    </Sheet>
  );
}
