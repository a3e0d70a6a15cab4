import {
  createEmptyValues,
  createListingSchema,
  type ListingFormValues,
} from "@/lib/market/listingForm";

function parseValues(overrides: Partial<ListingFormValues>, priceCap?: number) {
  const values = {
    ...createEmptyValues("van", "DE"),
    photos: [{ id: "photo", key: "photo" }],
    title: "Ducato",
    price: "€ 18.500,-",
    city: "Köln",
    ...overrides,
  };
  const { data, error } = createListingSchema(values, priceCap).safeParse(values);
  return { data, invalidFields: [...new Set(error?.issues.map(({ path }) => path[0]))] };
}

describe("createListingSchema", () => {
  test("converts typed numbers to the API's units", () => {
    const { data } = parseValues({ mileageKm: "185.000" });

    expect(data).toMatchObject({ price: 1850000, mileageKm: 185000, year: null });
  });

  test("reports every missing field at once", () => {
    const { invalidFields } = parseValues(createEmptyValues("rental", undefined));

    expect(invalidFields).toEqual(["photos", "title", "price", "availability", "country", "city"]);
  });

  test("clears the fields that the kind hides, even invalid ones", () => {
    const availability = { start: "2027-05-01", end: "2027-05-09" };

    const { data } = parseValues({ kind: "part", year: "old", seatCount: "3", availability });

    expect(data).toMatchObject({
      year: null,
      seatCount: null,
      availableFrom: null,
      availableTo: null,
    });
  });

  test.each([
    ["20.000", 2_000_000, []],
    ["20.000,01", 2_000_000, ["price"]],
    ["10.000.000", undefined, []],
    ["10.000.000,01", undefined, ["price"]],
  ])("checks the price %s against the cap %s", (price, priceCap, expected) => {
    expect(parseValues({ price }, priceCap).invalidFields).toEqual(expected);
  });
});
