import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { unzipSync } from "fflate";

import archiveModule from "@/assets/map/europe.pmtiles";
import glyphsModule from "@/assets/map/glyphs.zip";
import type { MapAssetUrls } from "@/lib/geo/style/mapStyle";

/**
 * Copies the bundled map to app storage once per version of it. MapLibre Native needs plain files:
 * on Android it cannot read byte ranges from an asset inside the APK.
 */
export async function installMapAssets(): Promise<MapAssetUrls> {
  const archiveAsset = Asset.fromModule(archiveModule);
  const glyphsAsset = Asset.fromModule(glyphsModule);
  // Android purges the cache directory file by file, and one missing glyph range blanks a tile.
  const rootDirectory = new Directory(Paths.document, "map");
  const archiveFile = new File(rootDirectory, "europe.pmtiles");
  // Written last, so that an interrupted installation is repeated.
  const versionFile = new File(rootDirectory, `${archiveAsset.hash}-${glyphsAsset.hash}`);

  if (!versionFile.exists) {
    if (rootDirectory.exists) rootDirectory.delete();
    rootDirectory.create();
    const glyphArchive = await (await openAsset(glyphsAsset)).bytes();
    for (const [path, content] of Object.entries(unzipSync(glyphArchive))) {
      const glyphFile = new File(rootDirectory, path);
      glyphFile.create({ intermediates: true });
      glyphFile.write(content);
    }
    await (await openAsset(archiveAsset)).copy(archiveFile);
    versionFile.create();
  }
  // Directory URIs end with a slash. The template is not joined as a path, which would escape it.
  return { archiveUrl: archiveFile.uri, glyphsUrl: `${rootDirectory.uri}{fontstack}/{range}.pbf` };
}

async function openAsset(asset: Asset): Promise<File> {
  const { localUri } = await asset.downloadAsync();
  if (!localUri) throw new Error(`asset ${asset.name} has no localUri after downloadAsync`);
  return new File(localUri);
}
