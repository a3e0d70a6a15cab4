import {
  getDistanceM,
  getLongitudeScale,
  METRES_PER_DEGREE,
  type Position,
  RADIANS_PER_DEGREE,
} from "./position";

/** A box in the order of the API's `bbox` parameter. It never crosses the antimeridian. */
export type Bounds = [minLon: number, minLat: number, maxLon: number, maxLat: number];

/** Returns the smallest box around `positions`, which must not be empty. */
export function getBounds(positions: readonly Position[]): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of positions) {
    bounds[0] = Math.min(bounds[0], lon);
    bounds[1] = Math.min(bounds[1], lat);
    bounds[2] = Math.max(bounds[2], lon);
    bounds[3] = Math.max(bounds[3], lat);
  }
  return bounds;
}

/** Returns a box that contains every position within `radiusM` of `center`. */
export function getBoundsAround(center: Position, radiusM: number): Bounds {
  const latRadius = radiusM / METRES_PER_DEGREE;
  const polewardLat = Math.min(89, Math.abs(center.lat) + latRadius);
  const lonRadius = latRadius / getLongitudeScale(polewardLat);
  return clampBounds([
    center.lon - lonRadius,
    center.lat - latRadius,
    center.lon + lonRadius,
    center.lat + latRadius,
  ]);
}

/** Limits a box to valid coordinates. A zoomed-out map reports longitudes beyond ±180°. */
export function clampBounds([minLon, minLat, maxLon, maxLat]: Bounds): Bounds {
  return [
    clampNumber(minLon, -180, 180),
    clampNumber(minLat, -90, 90),
    clampNumber(maxLon, -180, 180),
    clampNumber(maxLat, -90, 90),
  ];
}

export function mergeBounds(a: Bounds, b: Bounds): Bounds {
  return [Math.min(a[0], b[0]), Math.min(a[1], b[1]), Math.max(a[2], b[2]), Math.max(a[3], b[3])];
}

export function containsPosition(bounds: Bounds, { lat, lon }: Position): boolean {
  return lon >= bounds[0] && lat >= bounds[1] && lon <= bounds[2] && lat <= bounds[3];
}

/** Returns the distance in metres to the nearest point of `bounds`; 0 inside it. */
export function getDistanceToBoundsM(position: Position, bounds: Bounds): number {
  const lon = clampNumber(position.lon, bounds[0], bounds[2]);
  // The nearest point of a meridian lies towards the pole, not on the same parallel.
  const nearestLatRadians = Math.atan2(
    Math.tan(position.lat * RADIANS_PER_DEGREE),
    Math.cos((lon - position.lon) * RADIANS_PER_DEGREE),
  );
  const lat = clampNumber(nearestLatRadians / RADIANS_PER_DEGREE, bounds[1], bounds[3]);
  return getDistanceM(position, { lat, lon });
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}
