import fc from "fast-check";

import { CURRENCIES } from "@/lib/market/currencies";
import { formatPrice, parsePrice } from "@/lib/market/price";

describe("parsePrice", () => {
  test.each([
    ["14,99", 1499],
    ["19.99", 1999],
    ["14,5", 1450],
    ["0", 0],
    ["18.", 1800],
    ["18500", 1850000],
    ["18.500", 1850000],
    ["18,500", 1850000],
    ["18 500", 1850000],
    ["18\u202f500", 1850000],
    ["18'500", 1850000],
    ["18’500", 1850000],
    ["18.500,00", 1850000],
    ["18,500.00", 1850000],
    ["€ 18.500,-", 1850000],
    [" 18.500,-- Euro ", 1850000],
    ["1.234.567,89", 123456789],
  ])("reads %j in EUR as %i", (text, expected) => {
    expect(parsePrice(text, "EUR")).toBe(expected);
  });

  test.each([
    ["£18,500", "GBP"],
    ["Fr. 18'500.–", "CHF"],
    ["18 500:-", "SEK"],
    ["18.500 kr.", "DKK"],
    ["18 500 zł", "PLN"],
    ["18 500,- Kč", "CZK"],
  ] as const)("accepts %j as a price in %s", (text, currency) => {
    expect(parsePrice(text, currency)).toBe(1850000);
  });

  test.each(["", "free", "-5", "0,500", "18.500.00", "1.8500", "18 50", "1e5", "18€50", "£18,500"])(
    "refuses %j in EUR",
    (text) => {
      expect(parsePrice(text, "EUR")).toBeNull();
    },
  );

  test("reads back every formatted price", () => {
    const locales = fc.constantFrom("en-GB", "de-DE", "de-CH", "de-AT", "fr-FR", "nl-NL", "sv-SE");
    const prices = fc.integer({ min: 0, max: 1_000_000_000 });

    fc.assert(
      fc.property(prices, locales, fc.constantFrom(...CURRENCIES), (price, locale, currency) => {
        expect(parsePrice(formatPrice(price, locale), currency)).toBe(price);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe("formatPrice", () => {
  test("omits zero cents", () => {
    expect(formatPrice(1850000, "de-DE", "EUR")).toBe("18.500\u00a0€");
  });

  test("shows cents with two digits", () => {
    expect(formatPrice(1450, "en-GB", "GBP")).toBe("£14.50");
  });
});
