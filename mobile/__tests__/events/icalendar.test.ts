import { createStubEvent } from "@dev/stubServer/eventRoutes";
import fc from "fast-check";
import ICAL from "ical.js";

import type { Schemas } from "@/lib/api/types";
import { createICalendar } from "@/lib/events/icalendar";

function exportEvent(fields: Partial<Schemas["Event"]>) {
  return createICalendar(createStubEvent(fields), "France", new Date("2027-01-09T10:00:00Z"));
}

function parseEvent(text: string) {
  return new ICAL.Event(ICAL.Component.fromString(text).getFirstSubcomponent("vevent")!);
}

test("14 to 16 August ends on the 17th, because DTEND is exclusive", () => {
  expect(exportEvent({ startDate: "2027-08-14", endDate: "2027-08-16" })).toContain(
    "\r\nDTEND;VALUE=DATE:20270817\r\n",
  );
});

test.each([
  ["2027-08-14", "2027-08-16", "2027-08-17"],
  ["2027-12-31", "2027-12-31", "2028-01-01"],
  ["2028-02-28", "2028-02-28", "2028-02-29"],
])("ical.js reads %s to %s as whole days until %s", (startDate, endDate, expectedEnd) => {
  const event = parseEvent(exportEvent({ startDate, endDate }));

  expect([event.startDate.toString(), event.endDate.toString()]).toEqual([startDate, expectedEnd]);
});

test("ical.js reads the venue with its country", () => {
  expect(parseEvent(exportEvent({ venue: "Hall 3; Lyon" })).location).toBe("Hall 3; Lyon, France");
});

test("a line break in the text cannot add a property", () => {
  const event = parseEvent(
    exportEvent({ name: "Show\r\nDESCRIPTION:other\u000b", description: "" }),
  );

  expect([event.summary, event.description]).toEqual(["Show\nDESCRIPTION:other", null]);
});

test("any description survives in lines of at most 75 octets", () => {
  const unit = fc.constantFrom("a", "n", " ", ",", ";", ":", "\\", "\n", "ü", "€", "🚐");

  fc.assert(
    fc.property(fc.string({ unit, minLength: 40, maxLength: 200 }), (characters) => {
      const description = `<${characters}>`;
      const text = Buffer.from(exportEvent({ description })).toString();

      expect(parseEvent(text).description).toBe(description);
      expect(text.split("\r\n").filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
    }),
    { seed: 5545, numRuns: 50 },
  );
});
