import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import type { Position } from "@/lib/geo/position";
import { buildDirectionsUrl, MAP_APP_NAMES, type MapApp } from "@/lib/trips/mapAppLinks";

import { MAP_APP_ICONS, useMapApps } from "./useMapApps";
import { useActionSheet } from "./useOverlays";

const NAVIGATION_APPS: MapApp[] =
  Platform.OS === "android" ? ["google", "waze"] : ["apple", "google", "waze"];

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
