import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from "@maplibre/maplibre-gl-style-spec";

import {
  fonts,
  interpolateByZoom,
  matchClass,
  movableLabelLayout,
  type ZoomStops,
} from "./expressions";
import { createLayerSelector } from "./layerSelector";
import type { MapPalette } from "./palette";
import { buildRoadLayers } from "./roadLayers";

/** The id of the bundled tile archive in the style. */
export const ATLAS_SOURCE = "atlas";

const COUNTRY_LABEL_MAX_ZOOM = 6;

/** From the smallest towns to the largest, because a later layer wins a label collision. */
const townTiers: { ranks: number[]; sizes: ZoomStops<number>; isCity: boolean }[] = [
  { ranks: [5, 6], sizes: { 6: 10, 12: 13 }, isCity: false },
  { ranks: [3, 4], sizes: { 5: 10, 12: 15 }, isCity: false },
  { ranks: [1, 2], sizes: { 4: 10, 8: 14, 12: 17 }, isCity: false },
  { ranks: [0], sizes: { 3: 10.5, 8: 16, 12: 20 }, isCity: true },
];

const selectLayer = createLayerSelector(ATLAS_SOURCE);

/** `filter` excludes the features that street tiles draw more accurately. */
export function buildAtlasTerrainLayers(
  palette: MapPalette,
  filter: ExpressionSpecification,
): LayerSpecification[] {
  return [
    { id: "sea", type: "background", paint: { "background-color": palette.water } },
    { ...selectLayer("land"), type: "fill", paint: { "fill-color": palette.land } },
    {
      ...selectLayer("urban"),
      type: "fill",
      filter,
      paint: { "fill-color": palette.urban, "fill-opacity": interpolateByZoom({ 8: 1, 11: 0.35 }) },
    },
    {
      ...selectLayer("rivers"),
      type: "line",
      filter,
      layout: { "line-cap": "round", "line-join": "round" },
      paint: {
        "line-color": palette.waterway,
        "line-width": interpolateByZoom({ 3: 0.5, 10: 2.2 }),
      },
    },
    {
      ...selectLayer("lakes"),
      type: "fill",
      filter,
      paint: { "fill-color": palette.water, "fill-outline-color": palette.waterway },
    },
    {
      ...selectLayer("ferries"),
      type: "line",
      filter,
      minzoom: 5,
      paint: { "line-color": palette.ferry, "line-width": 0.9, "line-dasharray": [4, 3] },
    },
    ...buildRoadLayers(palette, selectLayer("roads"), [
      ["secondary", ["all", matchClass("secondary"), filter]],
      ["primary", ["all", matchClass("primary"), filter]],
      ["motorway", ["all", matchClass("motorway"), filter]],
    ]),
  ];
}

export function buildBorderLayers(palette: MapPalette): LayerSpecification[] {
  return [
    {
      ...selectLayer("borders"),
      id: "atlas-border-bands",
      type: "line",
      layout: { "line-join": "round" },
      paint: {
        "line-color": palette.borderBand,
        "line-opacity": 0.5,
        "line-width": interpolateByZoom({ 3: 1.5, 10: 7 }),
      },
    },
    {
      ...selectLayer("borders"),
      type: "line",
      layout: { "line-join": "round" },
      paint: {
        "line-color": palette.border,
        "line-opacity": 0.75,
        "line-width": interpolateByZoom({ 2: 0.5, 10: 1.2 }),
      },
    },
  ];
}

export function buildAtlasLabelLayers(
  palette: MapPalette,
  filter: ExpressionSpecification,
  language: string,
): LayerSpecification[] {
  const halo = { "text-halo-color": palette.halo, "text-halo-width": 1.3 };
  const townLayers = townTiers.map(({ ranks, sizes, isCity }): SymbolLayerSpecification => ({
    ...selectLayer("towns"),
    id: `atlas-towns-${ranks.join("-")}`,
    type: "symbol",
    minzoom: isCity ? 3 : 4,
    filter: ["all", ["match", ["get", "rank"], ranks, true, false], filter],
    layout: {
      "text-field": ["get", "name"],
      "text-font": isCity ? fonts.bold : fonts.regular,
      "text-size": interpolateByZoom(sizes),
      "text-max-width": 8,
      "text-padding": 8,
      ...movableLabelLayout,
      "symbol-sort-key": ["-", 0, ["get", "population"]],
    },
    paint: { ...halo, "text-color": isCity ? palette.cityLabel : palette.townLabel },
  }));
  return [
    ...townLayers,
    {
      ...selectLayer("countries"),
      type: "symbol",
      maxzoom: COUNTRY_LABEL_MAX_ZOOM,
      layout: {
        "text-field": ["coalesce", ["get", `name_${language}`], ["get", "name_en"]],
        "text-font": fonts.bold,
        "text-size": interpolateByZoom({ 2: 9, 6: 14 }),
        "text-transform": "uppercase",
        "text-letter-spacing": 0.14,
        "text-max-width": 7,
      },
      paint: { ...halo, "text-color": palette.countryLabel },
    },
  ];
}
