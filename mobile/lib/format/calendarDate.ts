import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { lastDayOfMonth } from "date-fns/lastDayOfMonth";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

/**
 * `YYYY-MM-DD`, with no time zone; two values compare as strings. Never pass one to `new Date`,
 * which reads it as UTC: these functions parse and format in local time, so the day cannot shift.
 */
export type CalendarDate = string;

/** `YYYY-MM`. */
export type CalendarMonth = string;

/** Both dates are inclusive. */
export interface DateRange {
  start: CalendarDate;
  end: CalendarDate;
}

export function toCalendarDate(date: Date): CalendarDate {
  return lightFormat(date, "yyyy-MM-dd");
}

export function toCalendarMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, "YYYY-MM".length);
}

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

export function addCalendarMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  return toCalendarMonth(toCalendarDate(addMonths(parseISO(month), monthCount)));
}

export function getMonthRange(month: CalendarMonth): DateRange {
  return { start: `${month}-01`, end: toCalendarDate(lastDayOfMonth(parseISO(month))) };
}

export function countDays({ start, end }: DateRange): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start)) + 1;
}

export function listDates(range: DateRange): CalendarDate[] {
  return Array.from({ length: countDays(range) }, (_, index) =>
    addCalendarDays(range.start, index),
  );
}
