import { buildPlace } from "@dev/stubServer/placeRoutes";

import {
  placeFormSchema,
  type PlaceFormValues,
  toPlaceFormValues,
  toPlaceInput,
} from "@/lib/places/placeForm";

function parseValues(values: Partial<PlaceFormValues>) {
  return placeFormSchema.safeParse({ ...toPlaceFormValues(buildPlace()), ...values });
}

function buildInput(values: Partial<PlaceFormValues>) {
  return toPlaceInput(parseValues(values).data!, []);
}

test("requires a position, a name and a type", () => {
  const { error } = placeFormSchema.safeParse(toPlaceFormValues(undefined));

  expect(new Set(error?.issues.map(({ path }) => path[0]))).toEqual(
    new Set(["position", "name", "type"]),
  );
});

test("sends empty facts as null, which clears them in an edit", () => {
  expect(buildInput({})).toMatchObject({
    isFree: null,
    priceText: null,
    maxHeightM: null,
    maxStayHours: null,
    url: null,
  });
});

test("reads a decimal comma", () => {
  expect(buildInput({ maxHeightM: "2,85" }).maxHeightM).toBe(2.85);
});

test("asks for metres when given centimetres", () => {
  expect(parseValues({ maxHeightM: "285" }).error?.issues[0].message).toBe("places:editor.metres");
});

test("drops the price of a place that has become free", () => {
  expect(buildInput({ isFree: true, priceText: "€12" }).priceText).toBeNull();
});
