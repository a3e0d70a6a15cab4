import { Asset } from "expo-asset";
import { type Unzipped, unzipSync } from "fflate";
import { addProtocol, type Map as MapLibreMap } from "maplibre-gl";
import { PMTiles, Protocol } from "pmtiles";

import archiveModule from "@/assets/map/europe.pmtiles";
import glyphsModule from "@/assets/map/glyphs.zip";
import type { MapAssetUrls } from "@/lib/geo/style/mapStyle";
import { pinImages } from "@/lib/geo/style/pinImages";

const GLYPHS_PREFIX = "glyphs://";

export const browserAssetUrls: MapAssetUrls = {
  archiveUrl: "europe",
  glyphsUrl: `${GLYPHS_PREFIX}{fontstack}/{range}.pbf`,
};

let archive: Promise<ArrayBuffer> | undefined;
let glyphFiles: Promise<Unzipped> | undefined;

/** Serves the bundled map from memory, because Metro does not answer range requests. */
export function registerMapProtocols(): void {
  const protocol = new Protocol();
  protocol.add(
    new PMTiles({
      getKey: () => browserAssetUrls.archiveUrl,
      getBytes: async (offset, length) => {
        archive ??= fetchAsset(archiveModule);
        return { data: (await archive).slice(offset, offset + length) };
      },
    }),
  );
  addProtocol("pmtiles", protocol.tile);
  addProtocol("glyphs", async ({ url }) => {
    glyphFiles ??= fetchAsset(glyphsModule).then((buffer) => unzipSync(new Uint8Array(buffer)));
    return { data: (await glyphFiles)[url.slice(GLYPHS_PREFIX.length)]?.slice().buffer };
  });
}

export async function addPinImages(map: MapLibreMap, signal: AbortSignal): Promise<void> {
  await Promise.all(
    Object.entries(pinImages).map(async ([name, assetModule]) => {
      const image = await map.loadImage(Asset.fromModule(assetModule).uri);
      if (!signal.aborted) map.addImage(name, image.data);
    }),
  );
}

async function fetchAsset(assetModule: number): Promise<ArrayBuffer> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return response.arrayBuffer();
}
