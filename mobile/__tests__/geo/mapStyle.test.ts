import { readFileSync } from "node:fs";

import {
  featureFilter,
  type LineLayerSpecification,
  validateStyleMin,
} from "@maplibre/maplibre-gl-style-spec";
import { unzipSync } from "fflate";

import type { MapAppearance, StreetTileSource } from "@/lib/geo/mapView";
import { fonts } from "@/lib/geo/style/expressions";
import { buildMapStyle } from "@/lib/geo/style/mapStyle";
import { buildLineFeatures, buildMarkerFeatures } from "@/lib/geo/style/overlayFeatures";
import {
  buildLineLayers,
  buildMarkerLayers,
  LINE_SOURCE,
  MARKER_SOURCE,
} from "@/lib/geo/style/overlayLayers";

const assetUrls = {
  archiveUrl: "file:///map/europe.pmtiles",
  glyphsUrl: "file:///map/{fontstack}/{range}.pbf",
};
const andorraTiles: StreetTileSource = {
  url: "https://api.example/tiles/{z}/{x}/{y}",
  bounds: [1.4, 42.4, 1.8, 42.7],
  maxZoom: 14,
};

test.each<MapAppearance>([
  { colorScheme: "dark", language: "en" },
  { colorScheme: "light", language: "de", streetTiles: andorraTiles },
])("builds a valid $colorScheme style", (appearance) => {
  const style = buildMapStyle(appearance, assetUrls);
  style.sources[LINE_SOURCE] = { type: "geojson", data: buildLineFeatures([]) };
  style.sources[MARKER_SOURCE] = { type: "geojson", data: buildMarkerFeatures([], "en") };
  style.layers.push(...buildLineLayers(appearance), ...buildMarkerLayers(appearance));

  expect(validateStyleMin(style)).toEqual([]);
});

test.each([
  ["inside the coverage below zoom 10", { z: 9, x: 258, y: 189 }, true],
  ["inside the coverage from zoom 10", { z: 10, x: 516, y: 378 }, false],
  ["outside the coverage", { z: 10, x: 529, y: 364 }, true],
])("draws a bundled road %s: %j %s", (_, tile, expected) => {
  const { layers } = buildMapStyle(
    { colorScheme: "dark", language: "en", streetTiles: andorraTiles },
    assetUrls,
  );
  const layer = layers.find(({ id }) => id === "atlas-primary") as LineLayerSpecification;
  const road = {
    type: 2,
    properties: { class: "primary" },
    geometry: [
      [
        { x: 500, y: 500 },
        { x: 900, y: 900 },
      ],
    ],
  };

  expect(
    featureFilter(layer.filter, "filter").filter({ zoom: tile.z }, road as never, tile as never),
  ).toBe(expected);
});

test.each(Object.values(fonts).flat())("bundles all 256 glyph ranges of %s", (font) => {
  const paths = Object.keys(unzipSync(readFileSync(require.resolve("@/assets/map/glyphs.zip"))));

  expect(paths.filter((path) => path.startsWith(`${font}/`))).toHaveLength(256);
});
