import { getInsertionIndex, moveStop } from "@/lib/trips/stops";
import { toStop } from "@/lib/trips/trip";

import { createStops } from "../sync/FakeDevice";

// Three stops on a meridian, at 0, 222 and 334 km.
const ROUTE = {
  geometry: [40, 41, 42, 43].map((lat) => [9, lat]),
  legs: [{ endIndex: 2 }, { endIndex: 3 }],
};

test.each([
  [0, 1],
  [220_000, 1],
  [225_000, 2],
  [400_000, 2],
])("a place %i m along the route is inserted at index %i", (distanceAlongRouteM, expectedIndex) => {
  expect(getInsertionIndex(ROUTE, distanceAlongRouteM)).toBe(expectedIndex);
});

test.each([
  [0, 2, ["B", "C", "A"]],
  [2, 1, ["A", "C", "B"]],
])("moving the stop at index %i to %i gives %j", (fromIndex, toIndex, expectedLabels) => {
  const stops = moveStop(createStops("A", "B", "C"), fromIndex, toIndex);

  expect(stops).toEqual(createStops(...expectedLabels));
});

test.each([
  [" Lake\n\u0000Side ", "Lake Side"],
  ["\u200bLake\u200b", "Lake"],
  ["Su\u0308d", "Süd"],
  ["🚐".repeat(101), "🚐".repeat(100)],
])("a label is stored in the form that the server accepts (%#)", (label, expected) => {
  expect(toStop({ label, lat: 47, lon: 11, refType: "pin" }).label).toBe(expected);
});
