import { buildPlace } from "@dev/stubServer/placeRoutes";

import {
  countSheetFilters,
  createPlacePredicate,
  EMPTY_PLACE_FILTERS,
  type PlaceFilters,
} from "@/lib/places/filters";
import type { Place } from "@/lib/places/types";

const vehicleDimensions = { heightM: 2.85, widthM: 2.05, lengthM: 6, weightT: 3.5 };

test.each<[Partial<PlaceFilters>, Partial<Place>, boolean]>([
  [{}, {}, true],
  [{ types: ["park", "sleep"] }, { type: "sleep" }, true],
  [{ types: ["park", "sleep"] }, { type: "explore" }, false],
  [{ amenities: ["water", "wifi"] }, { amenities: ["wifi", "dogs", "water"] }, true],
  [{ amenities: ["water", "wifi"] }, { amenities: ["water", "dogs"] }, false],
  [{ isFreeOnly: true }, { isFree: true }, true],
  [{ isFreeOnly: true }, { isFree: false }, false],
  [{ isFreeOnly: true }, {}, false],
  [{ minRating: 4 }, { rating: 4 }, true],
  [{ minRating: 4 }, { rating: 3.9 }, false],
  [{ minRating: 4 }, {}, false],
  [{ hasVehicleSizeFilter: true }, {}, true],
  [{ hasVehicleSizeFilter: true }, { maxHeightM: 2.85 }, true],
  [{ hasVehicleSizeFilter: true }, { maxHeightM: 2.8 }, false],
  [{ hasVehicleSizeFilter: true }, { maxWidthM: 2 }, false],
  [{ hasVehicleSizeFilter: true }, { maxLengthM: 5.5 }, false],
  [{ hasVehicleSizeFilter: true }, { maxWeightT: 2.8 }, false],
  [{}, { maxHeightM: 2 }, true],
])("filters %j on place %j match: %s", (filters, fields, expected) => {
  const predicate = createPlacePredicate({ ...EMPTY_PLACE_FILTERS, ...filters }, vehicleDimensions);

  expect(predicate(buildPlace(fields))).toBe(expected);
});

test("ignores a limit whose vehicle dimension is unknown", () => {
  const predicate = createPlacePredicate(
    { ...EMPTY_PLACE_FILTERS, hasVehicleSizeFilter: true },
    { heightM: null },
  );

  expect(predicate(buildPlace({ maxHeightM: 2 }))).toBe(true);
});

test("counts the sheet's filters without the type chips", () => {
  expect(
    countSheetFilters({
      ...EMPTY_PLACE_FILTERS,
      types: ["park"],
      amenities: ["water", "dogs"],
      minRating: 4,
    }),
  ).toBe(3);
});
