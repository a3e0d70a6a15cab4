import { fitCamera, type MapSize, resolveCamera } from "@/lib/geo/camera";
import { projectPosition, type WorldPoint } from "@/lib/geo/mercator";
import { type Position, toPositions } from "@/lib/geo/position";

import { getTripPath } from "./mapFeatures";
import type { Route, Stop } from "./trip";

const PADDING = { top: 24, right: 48, bottom: 12, left: 48 };

interface TripShape {
  /** SVG path data. */
  linePath: string;
  stopPoints: WorldPoint[];
}

/** Fits a trip into a drawing of `size`, in the map's projection. */
export function projectTripShape(
  stops: Stop[],
  route: Route | undefined,
  size: MapSize,
): TripShape {
  const positions = toPositions(getTripPath(stops, route).geometry);
  const { center, zoom } = resolveCamera(fitCamera(positions, PADDING), size);
  const origin = projectPosition(center, zoom);

  function projectToDrawing(position: Position): WorldPoint {
    const { x, y } = projectPosition(position, zoom);
    return { x: x - origin.x + size.width / 2, y: y - origin.y + size.height / 2 };
  }

  const pairs = positions
    .map(projectToDrawing)
    .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return { linePath: `M${pairs.join("L")}`, stopPoints: stops.map(projectToDrawing) };
}
