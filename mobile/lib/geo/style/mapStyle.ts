import type { ExpressionSpecification, StyleSpecification } from "@maplibre/maplibre-gl-style-spec";

import type { Bounds } from "../bounds";
import type { MapAppearance } from "../mapView";
import {
  ATLAS_SOURCE,
  buildAtlasLabelLayers,
  buildAtlasTerrainLayers,
  buildBorderLayers,
} from "./atlasLayers";
import { STREET_MIN_ZOOM } from "./expressions";
import { mapPalettes } from "./palette";
import { buildStreetLabelLayers, buildStreetTerrainLayers, STREET_SOURCE } from "./streetLayers";

/** Where an adapter keeps the bundled map. */
export interface MapAssetUrls {
  /** The PMTiles archive, without the `pmtiles://` prefix. */
  archiveUrl: string;
  /** A template with `{fontstack}` and `{range}`. */
  glyphsUrl: string;
}

/** Builds the base map for every adapter. Markers and lines are in `overlayLayers`. */
export function buildMapStyle(
  appearance: MapAppearance,
  assetUrls: MapAssetUrls,
): StyleSpecification {
  const { colorScheme, language, streetTiles } = appearance;
  const palette = mapPalettes[colorScheme];
  const atlasFilter: ExpressionSpecification = streetTiles
    ? excludeStreetCoverage(streetTiles.bounds)
    : ["boolean", true];
  return {
    version: 8,
    glyphs: assetUrls.glyphsUrl,
    sources: {
      [ATLAS_SOURCE]: { type: "vector", url: `pmtiles://${assetUrls.archiveUrl}` },
      ...(streetTiles && {
        [STREET_SOURCE]: {
          type: "vector",
          tiles: [streetTiles.url],
          bounds: streetTiles.bounds,
          minzoom: STREET_MIN_ZOOM,
          maxzoom: streetTiles.maxZoom,
        },
      }),
    },
    layers: [
      ...buildAtlasTerrainLayers(palette, atlasFilter),
      ...(streetTiles ? buildStreetTerrainLayers(palette) : []),
      ...buildBorderLayers(palette),
      ...(streetTiles ? buildStreetLabelLayers(palette) : []),
      ...buildAtlasLabelLayers(palette, atlasFilter, language),
    ],
  };
}

/** The bundled roads are up to a kilometre off, so they would double the street tiles' roads. */
function excludeStreetCoverage([minLon, minLat, maxLon, maxLat]: Bounds): ExpressionSpecification {
  const ring = [
    [minLon, minLat],
    [maxLon, minLat],
    [maxLon, maxLat],
    [minLon, maxLat],
    [minLon, minLat],
  ];
  return [
    "any",
    ["<", ["zoom"], STREET_MIN_ZOOM],
    [">", ["distance", { type: "Polygon", coordinates: [ring] }], 0],
  ];
}
