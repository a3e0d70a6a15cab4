import type { ZodMiniType } from "zod/mini";

import { limits } from "@/lib/validation/limits.gen";
import {
  createChoiceSchema,
  dateRangeSchema,
  createOptionalNumberSchema,
  createTextSchema,
  websiteSchema,
} from "@/lib/validation/schemas";

function getFirstMessage(schema: ZodMiniType, input: unknown) {
  return schema.safeParse(input).error?.issues[0].message;
}

describe("createTextSchema", () => {
  const schema = createTextSchema(limits.AccountPatch.displayName);

  test("counts an emoji as one character", () => {
    expect(schema.safeParse("🚐".repeat(40)).success).toBe(true);
  });

  test("trims and composes accents as the server does", () => {
    expect(schema.parse("  Zoe\u0308 ")).toBe("Zo\u00eb");
  });

  test.each([
    ["only spaces", "   ", "errors:fields.required"],
    ["only zero-width spaces", "\u200b\u200b", "errors:fields.required"],
    ["one character", "A", "errors:rules.minLength|2"],
    ["41 characters", "a".repeat(41), "errors:rules.maxLength|40"],
    ["U+0000", "Ma\0ra", "errors:fields.invalid"],
  ])("refuses %s", (_name, input, expected) => {
    expect(getFirstMessage(schema, input)).toBe(expected);
  });
});

describe("createOptionalNumberSchema", () => {
  const heightSchema = createOptionalNumberSchema(limits.VehicleDimensions.heightM);
  const mileageSchema = createOptionalNumberSchema(limits.ListingInput.mileageKm);

  test.each([
    ["2,85", 2.85],
    [" 2.85 ", 2.85],
    ["", null],
  ])("parses the decimal %j", (input, expected) => {
    expect(heightSchema.parse(input)).toBe(expected);
  });

  test.each(["185000", "185.000", "185,000", "185 000", "185'000"])(
    "parses the integer %s",
    (input) => {
      expect(mileageSchema.parse(input)).toBe(185_000);
    },
  );

  test("names the limit that a value exceeds", () => {
    expect(getFirstMessage(heightSchema, "285")).toBe("errors:rules.maximum|5");
  });

  test("refuses a fraction as an integer", () => {
    expect(getFirstMessage(mileageSchema, "185.5")).toBe("errors:rules.integer");
  });
});

describe("websiteSchema", () => {
  test.each([
    ["www.example.org", "https://www.example.org"],
    ["example.org:8080/show", "https://example.org:8080/show"],
    [" Http://müller.de/?a=1 ", "http://müller.de/?a=1"],
    ["", null],
  ])("reads %j as %j", (input, expected) => {
    expect(websiteSchema.parse(input)).toBe(expected);
  });

  test.each(["javascript:alert(1)", "ftp://example.org", "mara@example.org", "see the poster"])(
    "refuses %s",
    (input) => {
      expect(getFirstMessage(websiteSchema, input)).toBe("errors:rules.website");
    },
  );
});

test("a choice is required", () => {
  expect(getFirstMessage(createChoiceSchema(["show"]), null)).toBe("errors:rules.choice");
});

test.each([
  [null, "errors:rules.dates"],
  [{ start: "2027-05-02", end: "2027-05-01" }, "errors:fields.before_start"],
])("the date range %j is refused", (input, expected) => {
  expect(getFirstMessage(dateRangeSchema, input)).toBe(expected);
});
