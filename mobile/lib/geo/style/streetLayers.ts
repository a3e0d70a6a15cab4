import type {
  FillLayerSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from "@maplibre/maplibre-gl-style-spec";

import {
  fonts,
  interpolateByZoom,
  matchClass,
  movableLabelLayout,
  STREET_MIN_ZOOM,
} from "./expressions";
import { createLayerSelector } from "./layerSelector";
import type { MapPalette } from "./palette";
import { buildRoadLayers } from "./roadLayers";

/** The id of the server's tiles, which follow the OpenMapTiles schema. */
export const STREET_SOURCE = "street";

const selectLayer = createLayerSelector(STREET_SOURCE);

function buildAreaLayer(name: string, color: string, classes: string[]): FillLayerSpecification {
  return {
    ...selectLayer(name, classes[0]),
    type: "fill",
    filter: matchClass(...classes),
    paint: { "fill-color": color },
  };
}

export function buildStreetTerrainLayers(palette: MapPalette): LayerSpecification[] {
  return [
    buildAreaLayer("landcover", palette.grass, ["grass", "wetland"]),
    buildAreaLayer("landcover", palette.wood, ["wood"]),
    buildAreaLayer("landcover", palette.rock, ["rock", "sand", "ice"]),
    buildAreaLayer("landuse", palette.urban, ["residential", "commercial", "industrial", "retail"]),
    {
      ...selectLayer("waterway"),
      type: "line",
      paint: {
        "line-color": palette.waterway,
        "line-width": interpolateByZoom({ 10: 0.6, 18: 4 }),
      },
    },
    {
      ...selectLayer("water"),
      type: "fill",
      paint: { "fill-color": palette.water },
    },
    { ...selectLayer("building"), type: "fill", paint: { "fill-color": palette.building } },
    {
      ...selectLayer("transportation", "track"),
      type: "line",
      minzoom: 13,
      filter: matchClass("track", "path"),
      paint: {
        "line-color": palette.track,
        "line-width": interpolateByZoom({ 13: 0.6, 18: 2 }),
        "line-dasharray": [3, 2],
      },
    },
    {
      ...selectLayer("transportation", "rail"),
      type: "line",
      filter: matchClass("rail", "ferry"),
      paint: {
        "line-color": ["match", ["get", "class"], "ferry", palette.ferry, palette.rail],
        "line-dasharray": [4, 3],
      },
    },
    ...buildRoadLayers(palette, selectLayer("transportation"), [
      ["minor", matchClass("minor", "service")],
      ["secondary", matchClass("secondary", "tertiary")],
      ["primary", matchClass("primary", "trunk")],
      ["motorway", matchClass("motorway")],
    ]),
  ];
}

export function buildStreetLabelLayers(palette: MapPalette): LayerSpecification[] {
  const layout: SymbolLayerSpecification["layout"] = {
    // tilemaker writes only `name:latin`; other OpenMapTiles generators also write `name`.
    "text-field": ["coalesce", ["get", "name:latin"], ["get", "name"]],
    "text-font": fonts.regular,
    "text-max-width": 8,
  };
  const paint = {
    "text-color": palette.townLabel,
    "text-halo-color": palette.halo,
    "text-halo-width": 1.3,
  };
  return [
    {
      ...selectLayer("transportation_name"),
      type: "symbol",
      minzoom: 13,
      layout: {
        ...layout,
        "symbol-placement": "line",
        "text-size": interpolateByZoom({ 13: 10, 18: 13 }),
      },
      paint,
    },
    {
      ...selectLayer("place", "villages"),
      type: "symbol",
      filter: matchClass("village", "suburb", "hamlet"),
      layout: {
        ...layout,
        "text-padding": 8,
        "text-size": interpolateByZoom({ [STREET_MIN_ZOOM]: 11, 16: 15 }),
      },
      paint,
    },
    {
      ...selectLayer("place", "towns"),
      type: "symbol",
      filter: matchClass("city", "town"),
      layout: {
        ...layout,
        ...movableLabelLayout,
        "text-font": fonts.bold,
        "text-size": interpolateByZoom({ [STREET_MIN_ZOOM]: 13, 16: 19 }),
      },
      paint: { ...paint, "text-color": palette.cityLabel },
    },
  ];
}
