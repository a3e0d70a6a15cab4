import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { gzipSync } from "node:zlib";

import { serializeCountries, writeCountryDatabase } from "./countries";
import { buildGlyphArchive } from "./glyphs";
import { serializeRoadNetwork } from "./roadNetwork";
import { readRoads } from "./roads";
import { buildTileArchive } from "./tileArchive";
import { readTileLayers } from "./tileLayers";
import { readTowns, serializeTowns } from "./towns";

interface Asset {
  /** Relative to the repository root. */
  outputPath: string;
  build(naturalEarthDirectory: string, workDirectory: string): Uint8Array | Promise<Uint8Array>;
}

const REPOSITORY_ROOT = join(import.meta.dirname, "../../..");

const ASSETS: Record<string, Asset> = {
  tiles: {
    outputPath: "mobile/assets/map/europe.pmtiles",
    build: (naturalEarthDirectory, workDirectory) =>
      buildTileArchive(
        readTileLayers(writeCountryDatabase(workDirectory), naturalEarthDirectory),
        workDirectory,
      ),
  },
  glyphs: {
    outputPath: "mobile/assets/map/glyphs.zip",
    build: buildGlyphArchive,
  },
  towns: {
    outputPath: "server/internal/geodata/assets/towns.tsv.gz",
    build: () => gzipSync(serializeTowns(readTowns())),
  },
  countries: {
    outputPath: "server/internal/geodata/assets/countries.json.gz",
    build: (naturalEarthDirectory, workDirectory) =>
      gzipSync(serializeCountries(writeCountryDatabase(workDirectory), naturalEarthDirectory)),
  },
  roads: {
    outputPath: "server/internal/geodata/assets/roads.json.gz",
    build: (naturalEarthDirectory) =>
      gzipSync(serializeRoadNetwork(readRoads(naturalEarthDirectory))),
  },
};

async function generateAsset(asset: Asset, naturalEarthDirectory: string): Promise<void> {
  const workDirectory = mkdtempSync(join(tmpdir(), "vanfolk-geodata-"));
  try {
    const content = await asset.build(naturalEarthDirectory, workDirectory);
    const outputPath = join(REPOSITORY_ROOT, asset.outputPath);
    mkdirSync(dirname(outputPath), { recursive: true });
    writeFileSync(outputPath, content);
    console.log(`${asset.outputPath}: ${(content.length / 1e6).toFixed(1)} MB`);
  } finally {
    rmSync(workDirectory, { recursive: true });
  }
}

const [directoryArgument, ...requestedNames] = process.argv.slice(2);
const assetNames = Object.keys(ASSETS);
if (!directoryArgument || requestedNames.some((name) => !assetNames.includes(name))) {
  console.error(`usage: npm run generate -- NATURAL_EARTH_DIRECTORY [${assetNames.join("|")}]...`);
  process.exit(2);
}
for (const name of requestedNames.length > 0 ? requestedNames : assetNames) {
  await generateAsset(ASSETS[name], directoryArgument);
}
