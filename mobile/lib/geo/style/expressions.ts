import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from "@maplibre/maplibre-gl-style-spec";

/** The directory names in the bundled glyph archive. */
export const fonts = { regular: ["NotoSans-Regular"], bold: ["NotoSans-Bold"] };

/** The zoom from which the server's street tiles replace the bundled roads and labels. */
export const STREET_MIN_ZOOM = 10;

/** Values keyed by integer zoom. */
export type ZoomStops<Value> = Record<number, Value>;

export function interpolateByZoom(stops: ZoomStops<number | string>): ExpressionSpecification {
  const pairs = Object.entries(stops).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ["interpolate", ["exponential", 1.3], ["zoom"], ...pairs] as ExpressionSpecification;
}

export function matchClass(...classes: string[]): ExpressionSpecification {
  return ["match", ["get", "class"], classes, true, false];
}

/** Moves a town's name aside instead of hiding it under a pin. */
export const movableLabelLayout: SymbolLayerSpecification["layout"] = {
  "text-variable-anchor": ["center", "top", "bottom", "left", "right"],
  "text-radial-offset": 1.2,
};
