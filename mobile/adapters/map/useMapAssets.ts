import { useEffect, useState } from "react";

import type { MapAssetUrls } from "@/lib/geo/style/mapStyle";

import { installMapAssets } from "./mapAssets";

/** Shared by all maps, so that two of them never install at once. */
let installation: Promise<MapAssetUrls> | undefined;

/** Returns undefined until the map is installed. After a failure, the next mount tries again. */
export function useMapAssets(onError: (error: unknown) => void): MapAssetUrls | undefined {
  const [assetUrls, setAssetUrls] = useState<MapAssetUrls>();
  useEffect(() => {
    installation ??= installMapAssets();
    installation.then(setAssetUrls, (error: unknown) => {
      installation = undefined;
      onError(error);
    });
  }, [onError]);
  return assetUrls;
}
