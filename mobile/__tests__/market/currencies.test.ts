import { getDefaultCurrency } from "@/lib/market/currencies";

describe("getDefaultCurrency", () => {
  test.each([
    ["CH", "CHF"],
    ["DE", "EUR"],
    ["HU", "EUR"],
    [undefined, "EUR"],
  ])("maps %s to %s", (country, expected) => {
    expect(getDefaultCurrency(country)).toBe(expected);
  });
});
