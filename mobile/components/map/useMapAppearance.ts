import { useMemo } from "react";

import { useLocale } from "@/contexts/LocaleContext";
import { useServices } from "@/contexts/ServicesContext";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useServerConfig } from "@/hooks/useServerConfig";
import { useTheme } from "@/hooks/useTheme";
import type { Bounds } from "@/lib/geo/bounds";
import type { MapAppearance } from "@/lib/geo/mapView";

export function useMapAppearance(): MapAppearance {
  const { apiUrl } = useServices();
  const { isDark } = useTheme();
  const { language } = useLocale();
  const config = useServerConfig();
  // Street tiles hide the bundled roads, which must return when the tiles cannot load.
  const coverage = useIsOnline() ? config?.streetTiles : undefined;
  return useMemo(
    () => ({
      colorScheme: isDark ? "dark" : "light",
      language,
      streetTiles: coverage && {
        url: `${apiUrl}/tiles/{z}/{x}/{y}`,
        bounds: coverage.bounds as Bounds,
        maxZoom: coverage.maxZoom,
      },
    }),
    [apiUrl, coverage, isDark, language],
  );
}
