import { clampNumber } from "./bounds";
import { type Position, RADIANS_PER_DEGREE } from "./position";

/** Screen points from the north-west corner of the world map. */
export interface WorldPoint {
  x: number;
  y: number;
}

const TILE_SIZE = 512;
const MAX_LATITUDE = 85.051129;

export function projectPosition({ lat, lon }: Position, zoom: number): WorldPoint {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const latRadians = clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return {
    x: (lon / 360 + 0.5) * worldSize,
    y: (0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI)) * worldSize,
  };
}

export function unprojectPoint({ x, y }: WorldPoint, zoom: number): Position {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    lat: Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x / worldSize - 0.5) * 360,
  };
}
