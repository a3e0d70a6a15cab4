import type { Schemas } from "@/lib/api/types";
import { addCalendarDays } from "@/lib/format/calendarDate";

/** RFC 5545, section 3.1. */
const MAX_LINE_OCTETS = 75;
const CRLF = "\r\n";

function escapeText(text: string): string {
  return text
    .replace(/[\\;,]/g, "\\$&")
    .replace(/\r\n?|\n/g, "\\n")
    .replace(/[^\t -~\u0080-\uffff]/g, "");
}

/** Folds between code points, so that no UTF-8 sequence is split. */
function foldLine(line: string): string {
  const encoder = new TextEncoder();
  let foldedLine = "";
  let octetCount = 0;
  for (const character of line) {
    const characterOctets = encoder.encode(character).length;
    if (octetCount + characterOctets > MAX_LINE_OCTETS) {
      foldedLine += `${CRLF} `;
      octetCount = 1;
    }
    foldedLine += character;
    octetCount += characterOctets;
  }
  return foldedLine;
}

/** Converts an ISO 8601 date or time to its basic format, without fractional seconds. */
function toBasicFormat(isoText: string): string {
  return isoText.replace(/[-:]|\.\d+/g, "");
}

/** Returns an iCalendar file with `event` as an all-day entry, which has no time zone. */
export function createICalendar(
  event: Schemas["EventSummary"] & Partial<Schemas["Event"]>,
  countryName: string,
  now: Date,
): string {
  const lines = [
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    "PRODID:-//Vanfolk//Events//EN",
    "BEGIN:VEVENT",
    `UID:${event.id}`,
    `DTSTAMP:${toBasicFormat(now.toISOString())}`,
    `DTSTART;VALUE=DATE:${toBasicFormat(event.startDate)}`,
    // DTEND is exclusive.
    `DTEND;VALUE=DATE:${toBasicFormat(addCalendarDays(event.endDate, 1))}`,
    `SUMMARY:${escapeText(event.name)}`,
    `LOCATION:${escapeText(`${event.venue}, ${countryName}`)}`,
    `GEO:${event.lat.toFixed(6)};${event.lon.toFixed(6)}`,
    ...(event.description ? [`DESCRIPTION:${escapeText(event.description)}`] : []),
    ...(event.url ? [`URL:${event.url}`] : []),
    "END:VEVENT",
    "END:VCALENDAR",
  ];
  return lines.map(foldLine).join(CRLF) + CRLF;
}
