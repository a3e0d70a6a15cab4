import { type Bounds, clampNumber, getBounds } from "@/lib/geo/bounds";
import { resolveCamera, zoomLevels } from "@/lib/geo/camera";
import { groupNearbyPoints } from "@/lib/geo/clustering";
import type { CameraPosition, MapMarker } from "@/lib/geo/mapView";
import type { Position } from "@/lib/geo/position";

import { PLACE_TYPES, type PlaceCluster, type PlaceSummary, type PlaceType } from "./types";

/** Below this zoom the map shows counts per cell instead of loading the places. */
export const PLACE_MIN_ZOOM = 8;
/** From this zoom every place has its own pin, even if pins overlap. */
export const UNCLUSTERED_MIN_ZOOM = 15;
const PIN_GROUP_RADIUS = 40;
const CLUSTER_GROUP_RADIUS = 52;
const EXPANSION_SIZE = { width: 220, height: 260 };
const MAX_EXPANSION_STEP = 3;

/** A tap selects `place` if the marker has one, and otherwise zooms in on `bounds`. */
export type PlaceMarker = MapMarker & { place?: PlaceSummary; bounds: Bounds };

type CountedPosition = Position & { count: number };

export function buildPlacePin(place: PlaceSummary): PlaceMarker & { kind: "pin" } {
  const { id, lat, lon, type, status } = place;
  return {
    kind: "pin",
    id,
    lat,
    lon,
    icon: type,
    isDimmed: status !== "approved",
    place,
    bounds: getBounds([place]),
  };
}

/** Represents each of `places` by its pin or in the count of a cluster. */
export function buildPlaceMarkers(places: readonly PlaceSummary[], zoom: number): PlaceMarker[] {
  if (zoom >= UNCLUSTERED_MIN_ZOOM) return places.map(buildPlacePin);
  return groupNearbyPoints(places, zoom, PIN_GROUP_RADIUS).map((group) =>
    group.length === 1
      ? buildPlacePin(group[0])
      : buildClusterMarker(group.map(({ lat, lon }) => ({ lat, lon, count: 1 }))),
  );
}

/** Merges the counts of grid cells into markers that do not overlap. Empty `types` counts all. */
export function buildOverviewMarkers(
  clusters: readonly PlaceCluster[],
  types: readonly PlaceType[],
  zoom: number,
): PlaceMarker[] {
  const countedTypes = types.length > 0 ? types : PLACE_TYPES;
  const points = clusters
    .map((cluster) => ({
      ...cluster,
      count: countedTypes.reduce((sum, type) => sum + cluster[type], 0),
    }))
    .filter((point) => point.count > 0)
    .sort((a, b) => b.count - a.count || a.lat - b.lat);
  return groupNearbyPoints(points, zoom, CLUSTER_GROUP_RADIUS).map((group) => {
    const marker = buildClusterMarker(group);
    const icon = countedTypes.find((type) => group[0][type] > 0);
    return marker.count === 1 && icon ? { ...marker, kind: "pin", icon } : marker;
  });
}

/** Returns the camera that a tap on a cluster moves to. It zooms in by a limited step. */
export function getExpansionCamera(marker: PlaceMarker, zoom: number): CameraPosition {
  const fitted = resolveCamera({ bounds: marker.bounds }, EXPANSION_SIZE);
  const maxZoom = marker.kind === "pin" ? zoomLevels.area : zoom + MAX_EXPANSION_STEP;
  return { center: fitted.center, zoom: clampNumber(fitted.zoom, zoom + 1, maxZoom) };
}

function buildClusterMarker(points: readonly CountedPosition[]): PlaceMarker & { kind: "cluster" } {
  const count = points.reduce((sum, point) => sum + point.count, 0);
  const lat = points.reduce((sum, point) => sum + point.lat * point.count, 0) / count;
  const lon = points.reduce((sum, point) => sum + point.lon * point.count, 0) / count;
  return {
    kind: "cluster",
    id: `cluster:${lat},${lon}`,
    lat,
    lon,
    count,
    bounds: getBounds(points),
  };
}
