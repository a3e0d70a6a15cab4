import { fitCamera } from "@/lib/geo/camera";
import type { MapCamera, MapLine, MapMarker } from "@/lib/geo/mapView";
import { toPositions } from "@/lib/geo/position";

import type { TripPath } from "./stops";
import type { Route, Stop } from "./trip";

const CAMERA_PADDING = { top: 36, right: 64, bottom: 36, left: 40 };

/** Returns the route, or without one the straight segments between the stops. */
export function getTripPath(stops: Stop[], route: Route | undefined): TripPath {
  return (
    route ?? {
      geometry: stops.map(({ lat, lon }) => [lon, lat]),
      legs: stops.slice(1).map((_, index) => ({ endIndex: index + 1 })),
    }
  );
}

export function buildTripLines(stops: Stop[], route: Route | undefined): MapLine[] {
  const { geometry } = getTripPath(stops, route);
  return geometry.length > 1 ? [{ coordinates: geometry, isDashed: !route }] : [];
}

export function fitTripCamera(stops: Stop[], route: Route | undefined): MapCamera {
  return fitCamera(toPositions(getTripPath(stops, route).geometry), CAMERA_PADDING);
}

export function buildStopMarkers(stops: Stop[]): MapMarker[] {
  return stops.map(({ lat, lon }, index) => ({
    kind: "stop",
    id: `stop:${index}`,
    number: index + 1,
    lat,
    lon,
  }));
}
