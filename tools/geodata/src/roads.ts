import { join } from "node:path";

import type { Feature, LineString } from "geojson";

import { ADDITIONAL_FERRIES } from "./additionalFerries";
import { queryFeatures } from "./gdal";

export type RoadClass = "motorway" | "primary" | "secondary" | "ferry";
export type Road = Feature<LineString, { class: RoadClass; minzoom: number }>;

/** Returns Europe's main roads and ferry routes. */
export function readRoads(naturalEarthDirectory: string): Road[] {
  const roads: Road[] = queryFeatures(
    join(naturalEarthDirectory, "cultural"),
    `SELECT geometry, class,
       CASE class WHEN 'motorway' THEN 4 WHEN 'secondary' THEN 6 ELSE 5 END AS minzoom
     FROM (
       SELECT geometry,
         CASE
           WHEN featurecla = 'Ferry' THEN 'ferry'
           WHEN expressway = 1 THEN 'motorway'
           WHEN type IN ('Major Highway', 'Secondary Highway') OR scalerank <= 5 THEN 'primary'
           ELSE 'secondary'
         END AS class
       FROM ne_10m_roads
     )`,
  );
  const ferries = Object.values(ADDITIONAL_FERRIES).map((coordinates): Road => ({
    type: "Feature",
    geometry: { type: "LineString", coordinates },
    properties: { class: "ferry", minzoom: 5 },
  }));
  return [...roads, ...ferries];
}
