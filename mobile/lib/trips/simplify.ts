import type { Position } from "@/lib/geo/position";
import { projectOntoSegment } from "@/lib/geo/segment";

/** A run of points between two kept points, with the one that deviates most from their chord. */
interface Span {
  startIndex: number;
  endIndex: number;
  splitIndex: number;
  squaredDeviation: number;
}

/**
 * Keeps both ends of a line and the points that define its shape most, `maxCount` in all. This is
 * the Douglas-Peucker algorithm with a point count in place of a tolerance.
 */
export function simplifyToCount<Point extends Position>(
  points: Point[],
  maxCount: number,
): Point[] {
  if (points.length <= maxCount) return points;
  const keptIndexes = new Set([0, points.length - 1]);
  let spans = createSpans(points, 0, points.length - 1);
  while (keptIndexes.size < maxCount) {
    const maxDeviationSpan = spans.reduce((best, span) =>
      span.squaredDeviation > best.squaredDeviation ? span : best,
    );
    keptIndexes.add(maxDeviationSpan.splitIndex);
    spans = [
      ...spans.filter((span) => span !== maxDeviationSpan),
      ...createSpans(points, maxDeviationSpan.startIndex, maxDeviationSpan.splitIndex),
      ...createSpans(points, maxDeviationSpan.splitIndex, maxDeviationSpan.endIndex),
    ];
  }
  return points.filter((_, index) => keptIndexes.has(index));
}

/** Returns the span between two indexes, or none if no point lies between them. */
function createSpans(points: Position[], startIndex: number, endIndex: number): Span[] {
  if (endIndex - startIndex < 2) return [];
  const start = points[startIndex];
  const end = points[endIndex];
  const splitIndex = Math.floor((startIndex + endIndex) / 2);
  const span = { startIndex, endIndex, splitIndex, squaredDeviation: 0 };
  points.slice(startIndex + 1, endIndex).forEach((point, offset) => {
    const squaredDeviation = projectOntoSegment(point, start, end).squaredDegrees;
    if (squaredDeviation > span.squaredDeviation) {
      span.splitIndex = startIndex + 1 + offset;
      span.squaredDeviation = squaredDeviation;
    }
  });
  return [span];
}
