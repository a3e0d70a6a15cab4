import { toCalendarMonth, type CalendarDate, type DateRange } from "./calendarDate";
import { getDateFormatter } from "./intl";

const dateFormats = {
  dayMonth: { day: "numeric", month: "short" },
  date: { day: "numeric", month: "short", year: "numeric" },
  longDate: { weekday: "long", day: "numeric", month: "long", year: "numeric" },
  month: { month: "long", year: "numeric" },
  shortMonth: { month: "short" },
  weekday: { weekday: "short" },
  time: { hour: "2-digit", minute: "2-digit" },
  dateTime: { day: "numeric", month: "short", year: "numeric", hour: "2-digit", minute: "2-digit" },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateFormatName = keyof typeof dateFormats;

/** Formats in UTC on both sides, so the result is the same in every time zone. */
export function formatCalendarDate(
  date: CalendarDate,
  locale: string,
  formatName: DateFormatName,
): string {
  const formatter = getDateFormatter(locale, { ...dateFormats[formatName], timeZone: "UTC" });
  return formatter.format(new Date(`${date}T00:00:00Z`));
}

/** Formats an RFC 3339 timestamp in the device's time zone. */
export function formatTimestamp(
  timestamp: string,
  locale: string,
  formatName: DateFormatName,
): string {
  return getDateFormatter(locale, dateFormats[formatName]).format(new Date(timestamp));
}

/** Writes a shared month or year once. Hermes lacks `Intl.DateTimeFormat.formatRange`. */
export function formatDateRange({ start, end }: DateRange, locale: string): string {
  const endText = formatCalendarDate(end, locale, "date");
  if (start === end) return endText;
  const leadingDay = /^\d{1,2}\.?(?=\s)/.exec(formatCalendarDate(start, locale, "date"));
  if (leadingDay && toCalendarMonth(start) === toCalendarMonth(end))
    return `${leadingDay[0]}–${endText}`;
  const isSameYear = start.slice(0, 4) === end.slice(0, 4);
  return `${formatCalendarDate(start, locale, isSameYear ? "dayMonth" : "date")} – ${endText}`;
}
