import { createStubEvent } from "@dev/stubServer/eventRoutes";

import { getBarSegments } from "@/lib/events/calendarBars";
import { getListMonth, toEventQuery } from "@/lib/events/selection";

const TODAY = "2027-07-20";
const show = createStubEvent({ kind: "show", startDate: "2027-08-28", endDate: "2027-09-06" });

describe("an event from 28 August to 6 September, with September open", () => {
  test("is within the requested dates", () => {
    expect(toEventQuery({ filters: {}, month: "2027-09" }, TODAY)).toEqual({
      today: TODAY,
      calendarMonth: "2027-09",
      from: "2027-09-01",
    });
  });

  test("is listed under September", () => {
    expect(getListMonth(show, "2027-09")).toBe("2027-09");
  });

  test.each([
    ["2027-09-01", { kind: "show", isStart: false, isEnd: false }],
    ["2027-09-06", { kind: "show", isStart: false, isEnd: true }],
    ["2027-09-07", null],
  ])("marks %s with %j", (date, expected) => {
    expect(getBarSegments([show], date)).toEqual([expected, null]);
  });
});

test("a short event does not interrupt the bar of a longer one", () => {
  const shortShow = { ...show, startDate: "2027-09-02", endDate: "2027-09-02" };

  expect(getBarSegments([shortShow, show], "2027-09-02")[0]).toMatchObject({
    isStart: false,
    isEnd: false,
  });
});

test("a selected day narrows the list to that day", () => {
  expect(toEventQuery({ filters: {}, day: "2027-07-24" }, TODAY)).toMatchObject({
    from: "2027-07-24",
    to: "2027-07-24",
  });
});

test("a selected day keeps the marks of the whole month", () => {
  expect(toEventQuery({ filters: {}, day: "2027-07-24" }, TODAY).calendarMonth).toBe("2027-07");
});

test("a search keeps the filters", () => {
  const selection = { filters: { country: "PL" }, searchText: "lodz" };

  expect(toEventQuery(selection, TODAY).country).toBe("PL");
});

test("a search covers all months", () => {
  const selection = { filters: {}, searchText: "lodz", month: "2027-09", day: "2027-09-02" };

  expect(toEventQuery(selection, TODAY)).toEqual({ q: "lodz", today: TODAY });
});
