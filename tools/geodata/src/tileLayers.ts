import { join } from "node:path";

import { EUROPE_BOUNDS, OVERVIEW_BOUNDS } from "./bounds";
import { queryFeatures } from "./gdal";
import { readLakes } from "./lakes";
import { readRoads } from "./roads";
import { OVERVIEW_MAX_ZOOM, type TileFeature } from "./tileArchive";
import { buildTownLabels } from "./townLabels";
import { readTowns } from "./towns";

/**
 * GDAL clips a whole feature for each tile, so continents are cut into pieces first.
 * A style can therefore fill `land` but not outline it.
 */
const MAX_VERTEX_COUNT = 1000;

/** Returns the features of each source layer that the app's map style draws. */
export function readTileLayers(
  countryDatabasePath: string,
  naturalEarthDirectory: string,
): Record<string, TileFeature[]> {
  const physicalDirectory = join(naturalEarthDirectory, "physical");
  const culturalDirectory = join(naturalEarthDirectory, "cultural");
  const roads = readRoads(naturalEarthDirectory);
  return {
    land: readLand(countryDatabasePath, physicalDirectory),
    lakes: readLakes(physicalDirectory),
    rivers: queryFeatures(
      physicalDirectory,
      `SELECT geometry, MAX(3, MIN(CAST(min_zoom AS INTEGER), 6)) AS minzoom
       FROM ne_10m_rivers_lake_centerlines WHERE featurecla = 'River'`,
    ),
    urban: queryFeatures(
      culturalDirectory,
      `SELECT geometry, MAX(4, MIN(CAST(min_zoom AS INTEGER), 7)) AS minzoom
       FROM ne_10m_urban_areas`,
    ),
    borders: readBorders(countryDatabasePath),
    roads: roads.filter((road) => road.properties.class !== "ferry"),
    ferries: roads.filter((road) => road.properties.class === "ferry"),
    towns: buildTownLabels(readTowns()),
    countries: queryFeatures(
      culturalDirectory,
      `SELECT MakePoint(LABEL_X, LABEL_Y, 4326), MAX(0, CAST(MIN_LABEL AS INTEGER) - 1) AS minzoom,
         NAME_EN AS name_en, NAME_DE AS name_de, NAME_FR AS name_fr, NAME_NL AS name_nl
       FROM ne_10m_admin_0_countries WHERE ISO_A2_EH <> '-99'`,
    ),
  };
}

function readLand(countryDatabasePath: string, physicalDirectory: string): TileFeature[] {
  const overview: TileFeature[] = queryFeatures(
    physicalDirectory,
    `SELECT ST_Subdivide(geometry, ${MAX_VERTEX_COUNT}), 0 AS minzoom, ${OVERVIEW_MAX_ZOOM} AS maxzoom
     FROM ne_10m_land WHERE featurecla IS NOT 'Null island'`,
    OVERVIEW_BOUNDS,
  );
  const detail: TileFeature[] = queryFeatures(
    countryDatabasePath,
    `SELECT ST_Subdivide(ST_Union(geom), ${MAX_VERTEX_COUNT}), ${OVERVIEW_MAX_ZOOM + 1} AS minzoom
     FROM countries WHERE MbrIntersects(geom, BuildMbr(${EUROPE_BOUNDS.join()}))`,
  );
  return [...overview, ...detail];
}

/** Neighbours' outlines can differ by a few metres, so one of each pair is widened. */
function readBorders(countryDatabasePath: string): TileFeature[] {
  return queryFeatures(
    countryDatabasePath,
    `WITH outlines AS MATERIALIZED (
       SELECT alpha3, ST_Boundary(polygon) AS line, ST_Buffer(polygon, 0.002, 1) AS area
       FROM (SELECT alpha3, ST_Simplify(geom, 0.0005) AS polygon FROM countries)
     )
     SELECT 0 AS minzoom, ST_LineMerge(CollectionExtract(ST_Intersection(a.line, b.area), 2))
     FROM outlines a JOIN outlines b ON a.alpha3 < b.alpha3 AND MbrIntersects(a.line, b.area)`,
  );
}
