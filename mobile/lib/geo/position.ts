/** WGS 84 coordinates in degrees. */
export interface Position {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
/** The length of one degree of latitude, and of one degree of longitude on the equator. */
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the great-circle distance in metres, by the haversine formula. */
export function getDistanceM(from: Position, to: Position): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = getLongitudeScale(from.lat) * getLongitudeScale(to.lat);
  const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Converts `[lon, lat]` pairs, as in a route's `geometry`. */
export function toPositions(coordinates: readonly number[][]): Position[] {
  return coordinates.map(([lon, lat]) => ({ lat, lon }));
}

/** Formats to about one metre, with decimal points in every locale, as map apps expect. */
export function formatPosition({ lat, lon }: Position): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** Reads the form that `formatPosition` writes. The server's search reads the other notations. */
export function parsePosition(text: string): Position | undefined {
  const match = /^(-?\d+\.\d+)[,;\s]+(-?\d+\.\d+)$/.exec(text);
  if (!match) return undefined;
  const [lat, lon] = [Number(match[1]), Number(match[2])];
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : undefined;
}
