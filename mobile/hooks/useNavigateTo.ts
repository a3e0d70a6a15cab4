import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import type { Position } from "@/lib/geo/position";
import { buildDirectionsUrl, MAP_APP_NAMES, MAP_APPS, type MapApp } from "@/lib/trips/mapAppLinks";

import { MAP_APP_ICONS, useMapApps } from "./useMapApps";
import { useActionSheet } from "./useOverlays";

/** Apple's web page shows a route but gives no turn-by-turn guidance. */
const NAVIGATION_APPS = MAP_APPS.filter((app) => app !== "apple" || Platform.OS !== "android");

/** Returns a function that offers the map apps for driving from the device's position to a target. */
export function useNavigateTo(): (destination: Position & { label: string }) => void {
  const { t } = useTranslation("trips");
  const showActionSheet = useActionSheet();
  const { resolveTarget, openLink } = useMapApps();

  async function startNavigation(app: MapApp, destination: Position): Promise<void> {
    const target = await resolveTarget(app);
    await openLink(target, buildDirectionsUrl(target, [destination]));
  }

  return (destination) =>
    showActionSheet({
      title: t("stop.navigate", { label: destination.label }),
      actions: NAVIGATION_APPS.map((app) => ({
        label: MAP_APP_NAMES[app],
        icon: MAP_APP_ICONS[app],
        onPress: () => void startNavigation(app, destination),
      })),
    });
}
