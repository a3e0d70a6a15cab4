import type {
  CircleLayerSpecification,
  ExpressionSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from "@maplibre/maplibre-gl-style-spec";

import { darkTheme, lightTheme, placeTypeFills } from "@/constants/theme";

import type { MapAppearance } from "../mapView";
import { fonts } from "./expressions";

export const LINE_SOURCE = "lines";
export const MARKER_SOURCE = "markers";

/** The pin images have three pixels a point at the selected size. */
const SELECTED_PIN_SCALE = 1 / 3;
const PIN_SCALE = 0.7 * SELECTED_PIN_SCALE;

const themes = { dark: darkTheme, light: lightTheme };

const circle = { type: "circle", source: MARKER_SOURCE } as const;
const symbol = { type: "symbol", source: MARKER_SOURCE } as const;

function matchKind(...kinds: string[]): ExpressionSpecification {
  return ["match", ["get", "kind"], kinds, true, false];
}

function matchFlag(name: string): ExpressionSpecification {
  return ["==", ["get", name], true];
}

export function buildLineLayers({ colorScheme }: MapAppearance): LineLayerSpecification[] {
  const { colors } = themes[colorScheme];
  const line = {
    type: "line",
    source: LINE_SOURCE,
    layout: { "line-cap": "round", "line-join": "round" },
  } as const;
  const isSolid: ExpressionSpecification = ["!", matchFlag("isDashed")];
  return [
    {
      ...line,
      id: "line-casing",
      filter: isSolid,
      paint: { "line-color": colors.surface, "line-width": 8 },
    },
    {
      ...line,
      id: "line-solid",
      filter: isSolid,
      paint: { "line-color": colors.accent, "line-width": 4.5 },
    },
    {
      ...line,
      id: "line-dashed",
      filter: matchFlag("isDashed"),
      paint: { "line-color": colors.accent, "line-width": 3, "line-dasharray": [1.5, 2.2] },
    },
  ];
}

export function buildMarkerLayers({
  colorScheme,
}: MapAppearance): (CircleLayerSpecification | SymbolLayerSpecification)[] {
  const { colors } = themes[colorScheme];
  return [
    {
      ...circle,
      id: "device-halo",
      filter: matchKind("device"),
      paint: { "circle-color": colors.park, "circle-opacity": 0.25, "circle-radius": 22 },
    },
    {
      ...circle,
      id: "device",
      filter: matchKind("device"),
      paint: {
        "circle-color": placeTypeFills.park,
        "circle-radius": 6.5,
        "circle-stroke-color": colors.onFill,
        "circle-stroke-width": 2.5,
      },
    },
    ...buildPinLayers(false),
    {
      ...circle,
      id: "cluster",
      filter: matchKind("cluster"),
      paint: {
        "circle-color": colors.accentTint,
        "circle-radius": ["step", ["get", "count"], 12, 10, 14, 100, 16, 1000, 19],
        "circle-stroke-color": colors.accent,
        "circle-stroke-width": 2,
      },
    },
    {
      ...circle,
      id: "stop",
      filter: matchKind("stop"),
      paint: {
        "circle-color": colors.accentFill,
        "circle-radius": 12,
        "circle-stroke-color": colors.onFill,
        "circle-stroke-width": 2,
      },
    },
    {
      ...symbol,
      id: "marker-label",
      filter: matchKind("cluster", "stop"),
      layout: {
        "text-field": ["get", "label"],
        "text-font": fonts.bold,
        "text-size": 12,
        "text-allow-overlap": true,
        // The padding keeps town names from under the circle.
        "text-padding": 4,
      },
      paint: { "text-color": ["case", matchKind("stop"), colors.onFill, colors.text] },
    },
    ...buildPinLayers(true),
  ];
}

function buildPinLayers(isSelected: boolean): SymbolLayerSpecification[] {
  const id = isSelected ? "selected-pin" : "pin";
  const filter: ExpressionSpecification = ["==", ["get", "isSelected"], isSelected];
  const layout: SymbolLayerSpecification["layout"] = {
    "icon-anchor": "bottom",
    "icon-allow-overlap": true,
    "icon-size": isSelected ? SELECTED_PIN_SCALE : PIN_SCALE,
  };
  return [
    {
      ...symbol,
      id,
      filter,
      layout: { ...layout, "icon-image": ["get", "icon"] },
      paint: { "icon-opacity": ["case", matchFlag("isDimmed"), 0.55, 1] },
    },
    {
      ...symbol,
      id: `${id}-favourite`,
      filter: ["all", filter, matchFlag("isFavourite")],
      layout: { ...layout, "icon-image": "favourite" },
    },
  ];
}
