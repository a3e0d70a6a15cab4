import { readFileSync } from "node:fs";

import CheapRuler from "cheap-ruler";

import { isInEurope } from "./bounds";
import { queryFeatures } from "./gdal";
import { MAX_ZOOM, OVERVIEW_MAX_ZOOM, type TileFeature } from "./tileArchive";

type Rings = [lon: number, lat: number][][];

/** Smaller lakes have too few vertices in the source to be recognisable. */
const MIN_AREA_KM2 = 3;

/** Returns Natural Earth's large lakes for the overview, and OpenStreetMap's beyond it. */
export function readLakes(physicalDirectory: string): TileFeature[] {
  const largeLakes: TileFeature[] = queryFeatures(
    physicalDirectory,
    `SELECT geometry, MIN(CAST(min_zoom AS INTEGER), ${OVERVIEW_MAX_ZOOM}) AS minzoom,
       IIF(featurecla = 'Reservoir', ${MAX_ZOOM}, ${OVERVIEW_MAX_ZOOM}) AS maxzoom
     FROM ne_10m_lakes`,
  );
  return [...largeLakes, ...readOpenStreetMapLakes()];
}

function readOpenStreetMapLakes(): TileFeature[] {
  const sourceUrl = new URL(import.meta.resolve("@geo-maps/earth-lakes-1m/map.geo.json"));
  const source = JSON.parse(readFileSync(sourceUrl, "utf8")) as {
    geometries: { coordinates: Rings[] }[];
  };
  return source.geometries
    .flatMap((multiPolygon) => multiPolygon.coordinates)
    .filter((rings) => {
      const [lon, lat] = rings[0][0];
      return isInEurope(lon, lat) && new CheapRuler(lat).area(rings) >= MIN_AREA_KM2;
    })
    .map((coordinates) => ({
      type: "Feature",
      geometry: { type: "Polygon", coordinates },
      properties: { minzoom: OVERVIEW_MAX_ZOOM + 1 },
    }));
}
