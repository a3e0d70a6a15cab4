import { profileSchema, profileSetupSchema, signInCodeSchema } from "@/lib/account/schemas";

const { email, code } = signInCodeSchema.shape;
const { displayName } = profileSetupSchema.shape;
const { heightM, weightT } = profileSchema.shape.vehicleDimensions.shape;

test("an address is trimmed and lower-cased", () => {
  expect(email.parse(" Mara@Example.ORG ")).toBe("mara@example.org");
});

test.each(["", "mara", "mara@example", "mara @example.org"])(
  "the address %j is refused",
  (text) => {
    expect(email.safeParse(text).success).toBe(false);
  },
);

test.each([
  "ABCDEFGH23",
  "abcde-fgh23",
  " ABCDE FGH23\n",
  "ABCDE–FGH23",
  "https://vanfolk.example/sign-in?code=ABCDEFGH23&lang=de",
])("the code input %j is ABCDEFGH23", (text) => {
  expect(code.parse(text)).toBe("ABCDEFGH23");
});

test("40 emoji are a valid display name", () => {
  expect(displayName.safeParse("🚐".repeat(40)).success).toBe(true);
});

test.each(["   ", "M", "Ma\0ra", "a".repeat(41)])("the display name %j is refused", (text) => {
  expect(displayName.safeParse(text).success).toBe(false);
});

test.each([
  ["2,85", 2.85],
  ["2.85", 2.85],
  ["", null],
])("the height %j is %p m", (text, expected) => {
  expect(heightM.parse(text)).toBe(expected);
});

test("a height in centimetres gets the message that asks for metres", () => {
  expect(heightM.safeParse("285").error?.issues[0].message).toBe("profile:errors.heightM");
});

test("a weight in kilograms gets the message that asks for tonnes", () => {
  expect(weightT.safeParse("3500").error?.issues[0].message).toBe("profile:errors.weightT");
});
