import { type Bounds, clampBounds, clampNumber, containsPosition, getBounds } from "./bounds";
import type {
  CameraPosition,
  MapCamera,
  MapPadding,
  MapViewport,
  StreetTileSource,
} from "./mapView";
import { projectPosition, unprojectPoint } from "./mercator";
import type { Position } from "./position";

export interface MapSize {
  width: number;
  height: number;
}

export const zoomLevels = {
  minimum: 1,
  region: 8,
  area: 9.5,
  town: 11,
  street: 14,
  maximum: 18,
} as const;

export const EUROPE_CAMERA: CameraPosition = { center: { lat: 48.5, lon: 8 }, zoom: 3.2 };

const DEFAULT_FIT_PADDING: MapPadding = { top: 48, right: 48, bottom: 48, left: 48 };
const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };
const MAX_FIT_ZOOM = 16;

/** Returns a camera that shows all `positions`, or Europe if there are none. */
export function fitCamera(
  positions: readonly Position[],
  padding = DEFAULT_FIT_PADDING,
): MapCamera {
  const [first] = positions;
  if (!first) return EUROPE_CAMERA;
  if (positions.length === 1) return { center: first, zoom: zoomLevels.area, padding };
  return { bounds: getBounds(positions), padding };
}

/** Returns the closest zoom at which the map around `position` still has detail. */
export function getDetailZoom(
  position: Position,
  streetTiles: StreetTileSource | undefined,
): number {
  return streetTiles && containsPosition(streetTiles.bounds, position)
    ? zoomLevels.street
    : zoomLevels.town;
}

/**
 * Converts bounds and padding to a plain centre and zoom. The map libraries can do this too, but
 * each platform keeps the padding for later moves in a different way.
 */
export function resolveCamera(camera: MapCamera, size: MapSize): CameraPosition {
  const { top, right, bottom, left } = camera.padding ?? NO_PADDING;
  const innerSize = {
    width: Math.max(1, size.width - left - right),
    height: Math.max(1, size.height - top - bottom),
  };
  const { center, zoom } = "bounds" in camera ? fitBounds(camera.bounds, innerSize) : camera;
  const { x, y } = projectPosition(center, zoom);
  const mapCenter = { x: x + (right - left) / 2, y: y + (bottom - top) / 2 };
  return { center: unprojectPoint(mapCenter, zoom), zoom };
}

export function getViewport({ center, zoom }: CameraPosition, size: MapSize): MapViewport {
  const { x, y } = projectPosition(center, zoom);
  const southWest = unprojectPoint({ x: x - size.width / 2, y: y + size.height / 2 }, zoom);
  const northEast = unprojectPoint({ x: x + size.width / 2, y: y - size.height / 2 }, zoom);
  const bounds = clampBounds([southWest.lon, southWest.lat, northEast.lon, northEast.lat]);
  return { center, zoom, bounds };
}

function fitBounds([minLon, minLat, maxLon, maxLat]: Bounds, size: MapSize): CameraPosition {
  const start = projectPosition({ lat: maxLat, lon: minLon }, 0);
  const end = projectPosition({ lat: minLat, lon: maxLon }, 0);
  const scale = Math.min(size.width / (end.x - start.x), size.height / (end.y - start.y));
  return {
    center: unprojectPoint({ x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 }, 0),
    zoom: clampNumber(Math.log2(scale), zoomLevels.minimum, MAX_FIT_ZOOM),
  };
}
