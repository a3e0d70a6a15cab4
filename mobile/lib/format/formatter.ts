import type { TFunction } from "i18next";

import type { CalendarDate, CalendarMonth } from "./calendarDate";
import { formatCalendarDate, formatDateRange, formatTimestamp, type DateFormatName } from "./dates";
import { getNumberFormatter } from "./intl";

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MAX_RELATIVE_DAYS = 30;
const ONE_DECIMAL = { minimumFractionDigits: 1, maximumFractionDigits: 1 };

export interface Formatter {
  locale: string;
  formatDate: (date: CalendarDate, formatName?: DateFormatName) => string;
  formatDateRange: (start: CalendarDate, end: CalendarDate) => string;
  formatMonth: (month: CalendarMonth) => string;
  formatTimestampDate: (timestamp: string) => string;
  formatTimestampMonth: (timestamp: string) => string;
  formatTime: (timestamp: string) => string;
  formatDateTime: (timestamp: string) => string;
  /** "5 min ago", or the date after 30 days. */
  formatRelativeTime: (timestamp: string) => string;
  formatNumber: (value: number, options?: Intl.NumberFormatOptions) => string;
  /** Kilometres to one decimal. */
  formatDistance: (distanceM: number) => string;
  /** Whole kilometres, or one decimal below 10 km. */
  formatRouteDistance: (distanceM: number) => string;
  formatDuration: (durationS: number) => string;
  formatCountry: (countryCode: string) => string;
}

export function createFormatter(locale: string, t: TFunction<"common">): Formatter {
  function formatNumber(value: number, options: Intl.NumberFormatOptions = {}): string {
    return getNumberFormatter(locale, options).format(value);
  }

  function formatKilometres(distanceM: number, options: Intl.NumberFormatOptions): string {
    return `${formatNumber(distanceM / 1000, options)} km`;
  }

  function formatRelativeTime(timestamp: string): string {
    const minuteCount = Math.floor((Date.now() - Date.parse(timestamp)) / 60_000);
    const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
    const dayCount = Math.floor(minuteCount / MINUTES_PER_DAY);
    if (dayCount > MAX_RELATIVE_DAYS) return formatTimestamp(timestamp, locale, "date");
    if (dayCount > 0) return t("time.daysAgo", { count: dayCount });
    if (hourCount > 0) return t("time.hoursAgo", { hours: hourCount });
    return minuteCount > 0 ? t("time.minutesAgo", { minutes: minuteCount }) : t("time.now");
  }

  function formatDuration(durationS: number): string {
    const minuteCount = Math.round(durationS / 60);
    const hours = Math.floor(minuteCount / MINUTES_PER_HOUR);
    const minutes = minuteCount % MINUTES_PER_HOUR;
    if (hours === 0) return t("time.minutes", { minutes });
    if (minutes === 0) return t("time.hours", { hours });
    return `${t("time.hours", { hours })} ${t("time.minutes", { minutes })}`;
  }

  return {
    locale,
    formatDate: (date, formatName = "date") => formatCalendarDate(date, locale, formatName),
    formatDateRange: (start, end) => formatDateRange({ start, end }, locale),
    formatMonth: (month) => formatCalendarDate(`${month}-01`, locale, "month"),
    formatTimestampDate: (timestamp) => formatTimestamp(timestamp, locale, "date"),
    formatTimestampMonth: (timestamp) => formatTimestamp(timestamp, locale, "month"),
    formatTime: (timestamp) => formatTimestamp(timestamp, locale, "time"),
    formatDateTime: (timestamp) => formatTimestamp(timestamp, locale, "dateTime"),
    formatRelativeTime,
    formatNumber,
    formatDistance: (distanceM) => formatKilometres(distanceM, ONE_DECIMAL),
    formatRouteDistance: (distanceM) =>
      formatKilometres(distanceM, distanceM < 10_000 ? ONE_DECIMAL : { maximumFractionDigits: 0 }),
    formatDuration,
    formatCountry: (countryCode) => t(`countries:${countryCode}`, { defaultValue: countryCode }),
  };
}
