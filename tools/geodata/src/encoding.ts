import type { Position } from "geojson";

const UNITS_PER_DEGREE = 100_000;

/**
 * Flattens a line to `[lon, lat, Δlon, Δlat, …]` in units of 0.00001°.
 * `decodeLine` in `server/internal/geodata` is the inverse.
 */
export function encodeLine(line: Position[]): number[] {
  const values = line.flat().map((degrees) => Math.round(degrees * UNITS_PER_DEGREE));
  return values.map((value, index) => (index < 2 ? value : value - values[index - 2]));
}
