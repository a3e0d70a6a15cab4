import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import type { IconName } from "@/components/ui/Icon";
import { useServices } from "@/contexts/ServicesContext";
import { MAP_APP_NAMES, type MapApp, type MapAppTarget } from "@/lib/trips/mapAppLinks";

import { useToast } from "./useOverlays";

export const MAP_APP_ICONS: Record<MapApp, IconName> = {
  apple: "logo-apple",
  google: "mci:google-maps",
  waze: "mci:waze",
};

/** Only the installed app handles these URLs. app.config.ts declares their schemes. */
const PROBE_URLS: Record<MapApp, string> = {
  apple: "maps://",
  google: Platform.OS === "ios" ? "comgooglemaps://" : "google.navigation:q=0,0",
  waze: "waze://",
};

interface MapApps {
  resolveTarget: (app: MapApp) => Promise<MapAppTarget>;
  /** Opens `url` in the app, or in the browser if the app is missing. Never rejects. */
  openLink: (target: MapAppTarget, url: string) => Promise<void>;
}

export function useMapApps(): MapApps {
  const { t } = useTranslation("trips");
  const { links } = useServices();
  const showToast = useToast();

  return {
    resolveTarget: async (app) => ({
      app,
      isInstalled: await links.canOpenUrl(PROBE_URLS[app]).catch(() => false),
      iosVersion: Platform.OS === "ios" ? Platform.Version : undefined,
    }),
    openLink: ({ app, isInstalled }, url) =>
      (isInstalled ? links.openUrl(url) : links.openWebPage(url)).catch(() =>
        showToast({ message: t("openIn.failed", { app: MAP_APP_NAMES[app] }), tone: "danger" }),
      ),
  };
}
