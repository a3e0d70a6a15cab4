import { buildPlace } from "@dev/stubServer/placeRoutes";

import { getCellKey, getCellRange } from "@/lib/geo/grid";
import { splitIntoCells } from "@/lib/places/cells";
import { buildRouteCorridor, searchRouteCorridor } from "@/lib/places/routeCorridor";
import type { Place } from "@/lib/places/types";

const northboundLine = [
  [5.99, 45],
  [5.99, 47],
];

function searchSleepPlaces(places: Place[], geometry = northboundLine) {
  const cells = splitIntoCells(places, getCellRange([5, 44, 7, 48]), 0);
  const loadedCells = new Map(cells.map((cell) => [getCellKey(cell), cell]));
  return searchRouteCorridor(
    loadedCells,
    buildRouteCorridor(geometry, 5_000),
    ({ type }) => type === "sleep",
  );
}

test("measures a place in a neighbouring cell from and along the route", () => {
  const [item] = searchSleepPlaces([buildPlace({ lat: 46, lon: 6.04 })]);

  expect(item.distanceFromRouteM).toBeCloseTo(3_862, -1);
  expect(item.distanceAlongRouteM).toBeCloseTo(111_195, -1);
});

test("lists places in driving order", () => {
  const places = [
    buildPlace({ name: "South", lat: 45.2, lon: 6 }),
    buildPlace({ name: "North", lat: 46.8, lon: 6 }),
  ];

  const items = searchSleepPlaces(places, [...northboundLine].reverse());

  expect(items.map(({ place }) => place.name)).toEqual(["North", "South"]);
});

test.each<[string, Partial<Place>]>([
  ["beside the corridor", { lat: 46, lon: 6.06 }],
  ["beyond its end", { lat: 47.05, lon: 5.99 }],
  ["of another type", { lat: 46, lon: 5.99, type: "park" }],
])("leaves out a place %s", (_, fields) => {
  expect(searchSleepPlaces([buildPlace(fields)])).toEqual([]);
});

test("gives the same distance for a line with a point every 20 m", () => {
  const denseLine = Array.from({ length: 11_001 }, (_, index) => [5.99, 45 + index / 5_500]);

  const [item] = searchSleepPlaces([buildPlace({ lat: 46, lon: 6.04 })], denseLine);

  expect(item.distanceAlongRouteM).toBeCloseTo(111_195, -1);
});

test("searches around a route whose stops coincide", () => {
  expect(
    searchSleepPlaces(
      [buildPlace({ lat: 46.01, lon: 6 })],
      [
        [6, 46],
        [6, 46],
      ],
    ),
  ).toHaveLength(1);
});
