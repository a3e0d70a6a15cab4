import { useState } from "react";

import { containsPosition } from "@/lib/geo/bounds";
import type { MapViewport } from "@/lib/geo/mapView";
import type { Position } from "@/lib/geo/position";

export interface NearbyOrigin {
  position: Position;
  isDevice: boolean;
  /** Switches between the device and the map centre. Undefined unless the device is out of view. */
  toggleOrigin: (() => void) | undefined;
}

/** A member who has panned away from the van is planning ahead, and may list the places there. */
export function useNearbyOrigin(
  viewport: MapViewport,
  devicePosition: Position | undefined,
): NearbyOrigin {
  const [prefersMapCenter, setPrefersMapCenter] = useState(false);
  const isDeviceOutOfView =
    devicePosition !== undefined && !containsPosition(viewport.bounds, devicePosition);
  const deviceOrigin = isDeviceOutOfView && prefersMapCenter ? undefined : devicePosition;
  return {
    position: deviceOrigin ?? viewport.center,
    isDevice: deviceOrigin !== undefined,
    toggleOrigin: isDeviceOutOfView ? () => setPrefersMapCenter(!prefersMapCenter) : undefined,
  };
}
