import { clampNumber } from "./bounds";
import { getLongitudeScale, type Position } from "./position";

export interface SegmentProjection {
  /** The nearest point of the segment, from 0 at its start to 1 at its end. */
  fraction: number;
  /** The squared distance to that point, in degrees of latitude. */
  squaredDegrees: number;
}

/** Projects `point` onto a segment, in a plane that is accurate around `point`. */
export function projectOntoSegment(
  point: Position,
  start: Position,
  end: Position,
): SegmentProjection {
  const lonScale = getLongitudeScale(point.lat);
  const segmentX = (end.lon - start.lon) * lonScale;
  const segmentY = end.lat - start.lat;
  const pointX = (point.lon - start.lon) * lonScale;
  const pointY = point.lat - start.lat;
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  const fraction =
    squaredLength === 0
      ? 0
      : clampNumber((pointX * segmentX + pointY * segmentY) / squaredLength, 0, 1);
  return {
    fraction,
    squaredDegrees: (pointX - fraction * segmentX) ** 2 + (pointY - fraction * segmentY) ** 2,
  };
}
