import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import type { Feature, Geometry } from "geojson";

import { runOgr2ogr } from "./gdal";

export const MAX_ZOOM = 9;
/** Up to this zoom, Natural Earth's generalised shores replace OpenStreetMap's. */
export const OVERVIEW_MAX_ZOOM = 5;

/** `minzoom` and `maxzoom` select the tiles that hold the feature; the rest are its attributes. */
export type TileFeature = Feature<
  Geometry,
  { minzoom: number; maxzoom?: number; [attribute: string]: unknown }
>;

/** GDAL takes a zoom range per input layer, and merges the inputs that share a `target_name`. */
interface InputLayer {
  configuration: { target_name: string; minzoom: number; maxzoom: number };
  features: Feature[];
}

/** Returns a PMTiles archive with one source layer per entry of `layers`. */
export function buildTileArchive(
  layers: Record<string, TileFeature[]>,
  workDirectory: string,
): Buffer {
  const databasePath = join(workDirectory, "layers.gpkg");
  const archivePath = join(workDirectory, "europe.pmtiles");
  const configurations: Record<string, InputLayer["configuration"]> = {};

  for (const [name, { configuration, features }] of groupByZoomRange(layers)) {
    const inputPath = join(workDirectory, `${name}.geojson`);
    writeFileSync(inputPath, JSON.stringify({ type: "FeatureCollection", features }));
    runOgr2ogr(["-f", "GPKG", "-append", databasePath, inputPath]);
    configurations[name] = configuration;
  }

  const options = [
    "NAME=Vanfolk Europe",
    "TYPE=baselayer",
    "MINZOOM=0",
    `MAXZOOM=${MAX_ZOOM}`,
    "SIMPLIFICATION=3",
    "SIMPLIFICATION_MAX_ZOOM=2",
    `CONF=${JSON.stringify(configurations)}`,
  ];
  runOgr2ogr([
    "-f",
    "PMTiles",
    archivePath,
    databasePath,
    ...options.flatMap((option) => ["-dsco", option]),
  ]);
  return readFileSync(archivePath);
}

function groupByZoomRange(layers: Record<string, TileFeature[]>): Map<string, InputLayer> {
  const inputLayers = new Map<string, InputLayer>();
  for (const [layerName, features] of Object.entries(layers)) {
    for (const { geometry, properties } of features) {
      const { minzoom, maxzoom = MAX_ZOOM, ...attributes } = properties;
      const name = `${layerName}_${minzoom}_${maxzoom}`;
      const inputLayer = inputLayers.get(name) ?? {
        configuration: { target_name: layerName, minzoom, maxzoom },
        features: [],
      };
      inputLayer.features.push({ type: "Feature", geometry, properties: attributes });
      inputLayers.set(name, inputLayer);
    }
  }
  return inputLayers;
}
