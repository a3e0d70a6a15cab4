import { buildListingQuery, DEFAULT_FILTERS, validatePriceRange } from "@/lib/market/filters";

describe("buildListingQuery", () => {
  test("sends no currency unless prices are compared", () => {
    expect(buildListingQuery("van", "", DEFAULT_FILTERS, "GB")).toEqual({
      kind: "van",
      sort: "newest",
    });
  });

  test("sends a price range in minor units of the member's currency", () => {
    const filters = { ...DEFAULT_FILTERS, minPriceText: "0", maxPriceText: "18.500" };

    expect(buildListingQuery("van", "", filters, "GB")).toMatchObject({
      min: 0,
      max: 1850000,
      currency: "GBP",
    });
  });

  test("prefers the currency of the chosen country", () => {
    const filters = { ...DEFAULT_FILTERS, sort: "price_asc", country: "SE" } as const;

    expect(buildListingQuery("van", "", filters, "GB").currency).toBe("SEK");
  });

  test.each([
    ["rental", { from: "2027-05-01", to: "2027-05-09" }],
    ["van", { from: undefined, to: undefined }],
  ] as const)("sends the dates of a %s search as %j", (kind, expected) => {
    const filters = { ...DEFAULT_FILTERS, dates: { start: "2027-05-01", end: "2027-05-09" } };

    expect(buildListingQuery(kind, "", filters, "DE")).toMatchObject(expected);
  });
});

describe("validatePriceRange", () => {
  test.each([
    ["", " ", {}],
    ["500", "500", {}],
    ["500", "499,99", { maxError: "market:errors.priceRange" }],
    ["cheap", "", { minError: "market:errors.priceFormat" }],
    ["", "10.000.001", { maxError: "market:errors.priceTooHigh" }],
  ])("checks %j to %j", (minPriceText, maxPriceText, expected) => {
    expect(validatePriceRange({ ...DEFAULT_FILTERS, minPriceText, maxPriceText }, "EUR")).toEqual(
      expected,
    );
  });
});
