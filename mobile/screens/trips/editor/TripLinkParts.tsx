import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { useMapApps } from "@/hooks/useMapApps";
import { buildTripLinks, MAP_APP_NAMES, type MapAppTarget } from "@/lib/trips/mapAppLinks";
import type { Stop } from "@/lib/trips/trip";

/** Explains that a trip exceeds one link, and offers a link for each part of it. */
export function TripLinkParts({
  target,
  stops,
}: {
  target: MapAppTarget;
  stops: Stop[];
}): ReactElement {
  const { t } = useTranslation("trips");
  const { openLink } = useMapApps();
  const parts = buildTripLinks(target, stops);
  const limit = parts[0].lastStopIndex + 1;

  return (
    <>
      <Notice
        tone="warning"
        title={t(target.isInstalled ? "openIn.limit" : "openIn.browserLimit", {
          app: MAP_APP_NAMES[target.app],
          limit,
        })}
        message={t("openIn.dropped", { count: stops.length - limit })}
      />
      <View>
        {parts.map(({ url, firstStopIndex, lastStopIndex }, index) => (
          <ListRow
            key={index}
            icon="open-outline"
            title={t("openIn.part", {
              number: index + 1,
              first: firstStopIndex + 1,
              last: lastStopIndex + 1,
            })}
            subtitle={t("span", {
              from: stops[firstStopIndex].label,
              to: stops[lastStopIndex].label,
            })}
            onPress={() => void openLink(target, url)}
          />
        ))}
      </View>
    </>
  );
}
