export type Bounds = [minLon: number, minLat: number, maxLon: number, maxLat: number];

/** The area that the assets cover: the Azores to the Caucasus, the Canaries to the North Cape. */
export const EUROPE_BOUNDS: Bounds = [-32, 27, 45, 72];

/** Zoomed-out tiles cover a larger area, so that land does not end in a straight edge. */
export const OVERVIEW_BOUNDS: Bounds = [-75, -10, 90, 84];

export function isInEurope(lon: number, lat: number): boolean {
  const [minLon, minLat, maxLon, maxLat] = EUROPE_BOUNDS;
  return lon >= minLon && lon <= maxLon && lat >= minLat && lat <= maxLat;
}
