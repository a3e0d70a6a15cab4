import type { EventQuery } from "@/lib/api/events";
import type { Schemas } from "@/lib/api/types";
import {
  getMonthRange,
  toCalendarMonth,
  type CalendarDate,
  type CalendarMonth,
} from "@/lib/format/calendarDate";

/** An inactive filter is undefined, so that equal lists share a cache entry. */
export type EventFilters = Pick<EventQuery, "country" | "kind" | "past">;

/** What the Events tab shows. It omits today's date, so its cache entry is still found offline a week later. */
export interface EventSelection {
  filters: EventFilters;
  searchText?: string;
  /** Undefined for the current month. */
  month?: CalendarMonth;
  day?: CalendarDate;
}

/** A search covers all months. Otherwise the list has the selected day, or starts in the open month. */
export function toEventQuery(
  { filters, searchText, month, day }: EventSelection,
  today: CalendarDate,
): EventQuery {
  if (searchText) return { ...filters, today, q: searchText };
  const calendarMonth = month ?? toCalendarMonth(today);
  return {
    ...filters,
    today,
    calendarMonth,
    from: day ?? getMonthRange(calendarMonth).start,
    to: day,
  };
}

/** An event that began before `firstMonth` is listed under that month. */
export function getListMonth(
  event: Schemas["EventSummary"],
  firstMonth: CalendarMonth | undefined,
): CalendarMonth {
  const startMonth = toCalendarMonth(event.startDate);
  return firstMonth && startMonth < firstMonth ? firstMonth : startMonth;
}
