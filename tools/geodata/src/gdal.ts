import { execFileSync } from "node:child_process";

import type { Feature, FeatureCollection, GeoJsonProperties, Geometry } from "geojson";

import { EUROPE_BOUNDS, type Bounds } from "./bounds";

/** Runs GDAL's `ogr2ogr` from `PATH` and returns its standard output. */
export function runOgr2ogr(args: string[]): string {
  return execFileSync("ogr2ogr", args, {
    encoding: "utf8",
    maxBuffer: Infinity,
    stdio: ["ignore", "pipe", "inherit"],
  });
}

/** Returns the rows of a SpatiaLite query as single-part features clipped to `bounds`. */
export function queryFeatures<G extends Geometry, P = GeoJsonProperties>(
  sourcePath: string,
  sql: string,
  bounds: Bounds = EUROPE_BOUNDS,
): Feature<G, P>[] {
  const output = runOgr2ogr([
    ...["-f", "GeoJSON", "/vsistdout/", sourcePath],
    ...["-dialect", "sqlite", "-sql", sql],
    ...["-clipdst", ...bounds.map(String)],
    ...["-lco", "COORDINATE_PRECISION=5"],
  ]);
  const { features } = JSON.parse(output) as FeatureCollection<Geometry | null>;
  return features.flatMap((feature) =>
    splitGeometry(feature.geometry).map((geometry) => ({ ...feature, geometry }) as Feature<G, P>),
  );
}

function splitGeometry(geometry: Geometry | null): Geometry[] {
  if (geometry === null) {
    return [];
  }
  switch (geometry.type) {
    case "GeometryCollection":
      return geometry.geometries.flatMap(splitGeometry);
    case "MultiLineString":
      return geometry.coordinates.map((coordinates) => ({ type: "LineString", coordinates }));
    case "MultiPolygon":
      return geometry.coordinates.map((coordinates) => ({ type: "Polygon", coordinates }));
    default:
      return [geometry];
  }
}
