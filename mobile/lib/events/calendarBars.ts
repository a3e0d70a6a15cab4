import type { Schemas } from "@/lib/api/types";
import type { CalendarDate } from "@/lib/format/calendarDate";

import { EVENT_KINDS } from "./kinds";

export interface BarSegment {
  kind: Schemas["EventKind"];
  isStart: boolean;
  isEnd: boolean;
}

/**
 * Returns a day's bar segment for each of `EVENT_KINDS`, or null where it has no such event.
 * Overlapping events of one kind merge into one bar, so any number of events fits a day.
 */
export function getBarSegments(
  spans: Schemas["EventSpan"][],
  date: CalendarDate,
): (BarSegment | null)[] {
  return EVENT_KINDS.map((kind) => {
    const daySpans = spans.filter(
      (span) => span.kind === kind && span.startDate <= date && date <= span.endDate,
    );
    if (daySpans.length === 0) return null;
    return {
      kind,
      isStart: daySpans.every((span) => span.startDate === date),
      isEnd: daySpans.every((span) => span.endDate === date),
    };
  });
}
