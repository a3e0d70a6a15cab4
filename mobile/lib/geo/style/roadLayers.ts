import type {
  ExpressionSpecification,
  LineLayerSpecification,
} from "@maplibre/maplibre-gl-style-spec";

import { interpolateByZoom, type ZoomStops } from "./expressions";
import type { MapPalette } from "./palette";

type RoadClass = "minor" | "secondary" | "primary" | "motorway";

interface RoadStyle {
  minZoom: number;
  /** From this zoom the road has its full colour and an outline. */
  casingZoom: number;
  widths: ZoomStops<number>;
  color: "secondary" | "primary" | "motorway";
}

const roadStyles: Record<RoadClass, RoadStyle> = {
  minor: { minZoom: 11, casingZoom: 13, widths: { 11: 0.5, 14: 2.2, 18: 13 }, color: "secondary" },
  secondary: {
    minZoom: 6,
    casingZoom: 9,
    widths: { 6: 0.4, 9: 1.3, 14: 4, 18: 18 },
    color: "secondary",
  },
  primary: {
    minZoom: 5,
    casingZoom: 8,
    widths: { 5: 0.4, 8: 1.4, 14: 5, 18: 20 },
    color: "primary",
  },
  motorway: {
    minZoom: 3,
    casingZoom: 7,
    widths: { 3: 0.3, 7: 1.3, 9: 2.4, 14: 6, 18: 24 },
    color: "motorway",
  },
};

/**
 * Returns the outlines and then the fills of the road classes in `filters`, in that order, so that
 * junctions merge. Bundled and street tiles share it and therefore look alike.
 */
export function buildRoadLayers(
  palette: MapPalette,
  source: { source: string; "source-layer": string },
  filters: [RoadClass, ExpressionSpecification][],
): LineLayerSpecification[] {
  const casings: LineLayerSpecification[] = [];
  const fills: LineLayerSpecification[] = [];
  for (const [roadClass, filter] of filters) {
    const { minZoom, casingZoom, widths, color } = roadStyles[roadClass];
    const id = `${source.source}-${roadClass}`;
    const overviewColor = color === "motorway" ? palette.motorwayOverview : palette.roadOverview;
    casings.push({
      ...source,
      id: `${id}-casing`,
      type: "line",
      filter,
      minzoom: casingZoom,
      layout: { "line-join": "round" },
      paint: {
        "line-color": palette[`${color}Casing`],
        "line-gap-width": interpolateByZoom(widths),
        "line-width": interpolateByZoom({ [casingZoom]: 0.4, 16: 1 }),
      },
    });
    fills.push({
      ...source,
      id,
      type: "line",
      filter,
      minzoom: minZoom,
      layout: { "line-cap": "round", "line-join": "round" },
      paint: {
        "line-color": interpolateByZoom({
          [casingZoom - 2]: overviewColor,
          [casingZoom]: palette[color],
        }),
        "line-width": interpolateByZoom(widths),
      },
    });
  }
  return [...casings, ...fills];
}
