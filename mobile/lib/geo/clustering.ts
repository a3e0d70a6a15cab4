import { projectPosition, type WorldPoint } from "./mercator";
import type { Position } from "./position";

const NEIGHBOUR_OFFSETS = [-1, 0, 1];
/** Exceeds the number of buckets across the world at any zoom that is clustered. */
const BUCKET_ROW_LENGTH = 2 ** 24;

/**
 * Groups `points` that would overlap on screen. A point joins the nearest group whose first point
 * is within `radius` screen points, so the order of `points` is their priority.
 */
export function groupNearbyPoints<Point extends Position>(
  points: readonly Point[],
  zoom: number,
  radius: number,
): Point[][] {
  const groups: Point[][] = [];
  const buckets = new Map<number, (WorldPoint & { members: Point[] })[]>();
  for (const point of points) {
    const { x, y } = projectPosition(point, zoom);
    const bucketKey = Math.floor(y / radius) * BUCKET_ROW_LENGTH + Math.floor(x / radius);
    let members: Point[] | undefined;
    let minDistance = radius;
    for (const rowOffset of NEIGHBOUR_OFFSETS) {
      for (const columnOffset of NEIGHBOUR_OFFSETS) {
        for (const group of buckets.get(bucketKey + rowOffset * BUCKET_ROW_LENGTH + columnOffset) ??
          []) {
          const distance = Math.hypot(group.x - x, group.y - y);
          if (distance >= minDistance) continue;
          minDistance = distance;
          members = group.members;
        }
      }
    }
    if (!members) {
      members = [];
      groups.push(members);
      buckets.set(bucketKey, [...(buckets.get(bucketKey) ?? []), { x, y, members }]);
    }
    members.push(point);
  }
  return groups;
}
