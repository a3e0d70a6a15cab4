import { projectPosition, type WorldPoint } from "./mercator";
import type { Position } from "./position";

/** Exceeds the number of buckets across the world at any zoom that is clustered. */
const BUCKET_ROW_LENGTH = 2 ** 19;
const NEIGHBOUR_KEY_OFFSETS = [-1, 0, 1].flatMap((row) =>
  [-1, 0, 1].map((column) => row * BUCKET_ROW_LENGTH + column),
);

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
    for (const group of buckets.get(bucketKey) ?? []) {
      const distance = Math.hypot(group.x - x, group.y - y);
      if (distance >= minDistance) continue;
      minDistance = distance;
      members = group.members;
    }
    if (!members) {
      members = [];
      groups.push(members);
      // A group is listed in every bucket that it can reach, so a point reads only its own.
      for (const offset of NEIGHBOUR_KEY_OFFSETS) {
        const key = bucketKey + offset;
        buckets.set(key, [...(buckets.get(key) ?? []), { x, y, members }]);
      }
    }
    members.push(point);
  }
  return groups;
}
