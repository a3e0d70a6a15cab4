import { DateRangePicker } from "@/components/forms/DateRangePicker";

import { pressButton } from "../support/interactions";
import { renderAsGuest } from "./renderAsGuest";

test.each([
  ["two days", [/14 August/, /16 August/], { start: "2027-08-14", end: "2027-08-16" }],
  ["one day", [/14 August/], { start: "2027-08-14", end: "2027-08-14" }],
  [
    "an end before the start",
    [/16 August/, /14 August/],
    { start: "2027-08-14", end: "2027-08-14" },
  ],
])("gives a valid range for %s", async (_name, dayNames, expected) => {
  const onChange = jest.fn();
  await renderAsGuest(
    <DateRangePicker
      label="Dates"
      value={{ start: "2027-08-01", end: "2027-08-02" }}
      onChange={onChange}
    />,
  );
  await pressButton(/^Dates/);

  for (const dayName of dayNames) await pressButton(dayName);
  await pressButton("Done");

  expect(onChange).toHaveBeenCalledWith(expected);
});
