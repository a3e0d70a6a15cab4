import { createFormatter } from "@/lib/format/formatter";
import { createTranslator } from "@/lib/i18n/translator";

const translator = createTranslator("en");
const english = createFormatter("en-GB", translator.getFixedT(null, "common"));
const german = createFormatter("de-DE", createTranslator("de").getFixedT(null, "common"));

test.each([
  ["2027-05-01", "2027-05-01", "1 May 2027"],
  ["2027-08-14", "2027-08-16", "14–16 Aug 2027"],
  ["2027-07-28", "2027-08-06", "28 Jul – 6 Aug 2027"],
  ["2027-12-30", "2028-01-02", "30 Dec 2027 – 2 Jan 2028"],
])("the range from %s to %s is %s", (start, end, expected) => {
  expect(english.formatDateRange(start, end)).toBe(expected);
});

test("a German range has a point after both days", () => {
  expect(german.formatDateRange("2027-05-09", "2027-05-10")).toBe("9.–10. Mai 2027");
});

test("a range repeats the month in a locale that puts it first", () => {
  const american = createFormatter("en-US", translator.getFixedT(null, "common"));

  expect(american.formatDateRange("2027-08-14", "2027-08-16")).toBe("Aug 14 – Aug 16, 2027");
});

test.each([
  [-5, "just now"],
  [59, "59 min ago"],
  [60, "1 h ago"],
  [24 * 60, "1 day ago"],
  [30 * 24 * 60, "30 days ago"],
])("an age of %i minutes is %s", (minuteCount, expected) => {
  const timestamp = new Date(Date.now() - minuteCount * 60_000).toISOString();

  expect(english.formatRelativeTime(timestamp)).toBe(expected);
});

test("an old timestamp is a date", () => {
  expect(english.formatRelativeTime("2020-03-15T12:00:00")).toBe("15 Mar 2020");
});

test.each([
  [600, "10 min"],
  [3590, "1 h"],
  [95_400, "26 h 30 min"],
])("a duration of %i s is %s", (durationS, expected) => {
  expect(english.formatDuration(durationS)).toBe(expected);
});

test("a distance has one decimal with the locale's separator", () => {
  expect([english.formatDistance(3000), german.formatDistance(3000)]).toEqual(["3.0 km", "3,0 km"]);
});

test("a long route is in whole kilometres", () => {
  expect(english.formatRouteDistance(1_240_400)).toBe("1,240 km");
});

test("a country has its name in the app's language", () => {
  expect([english.formatCountry("AT"), german.formatCountry("AT")]).toEqual([
    "Austria",
    "Österreich",
  ]);
});
