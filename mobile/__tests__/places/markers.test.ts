import { buildPlace } from "@dev/stubServer/placeRoutes";

import {
  buildOverviewMarkers,
  buildPlaceMarkers,
  UNCLUSTERED_MIN_ZOOM,
} from "@/lib/places/markers";

const clusters = [
  { lat: 46, lon: 6, park: 10, sleep: 20, explore: 0 },
  { lat: 46, lon: 7, park: 0, sleep: 9, explore: 1 },
];

test.each([3, 8, 11, 14, 17])("represents every place at zoom %d", (zoom) => {
  const places = Array.from({ length: 500 }, (_, index) =>
    buildPlace({ lat: 46 + Math.sin(index) / 5, lon: 6 + Math.cos(index * 7) / 5 }),
  );

  const markers = buildPlaceMarkers(places, zoom);

  expect(
    markers.reduce((sum, marker) => sum + (marker.kind === "cluster" ? marker.count : 1), 0),
  ).toBe(500);
});

test.each([
  [UNCLUSTERED_MIN_ZOOM - 1, [{ kind: "cluster", count: 2 }]],
  [UNCLUSTERED_MIN_ZOOM, [{ kind: "pin" }, { kind: "pin" }]],
])("at zoom %d, two places at one position are %j", (zoom, expectedMarkers) => {
  expect(buildPlaceMarkers([buildPlace(), buildPlace()], zoom)).toMatchObject(expectedMarkers);
});

test("dims the pin of a pending place", () => {
  expect(buildPlaceMarkers([buildPlace({ status: "pending" })], 12)).toMatchObject([
    { isDimmed: true },
  ]);
});

test("merges overlapping cell counts at their weighted centre", () => {
  expect(buildOverviewMarkers(clusters, [], 4)).toMatchObject([{ count: 40, lat: 46, lon: 6.25 }]);
});

test("counts only the selected types", () => {
  expect(buildOverviewMarkers(clusters, ["park", "explore"], 7)).toMatchObject([
    { count: 10 },
    { count: 1 },
  ]);
});

test("draws a cell with one matching place as a pin", () => {
  expect(buildOverviewMarkers(clusters, ["park", "explore"], 7)).toMatchObject([
    { kind: "cluster" },
    { kind: "pin", icon: "explore" },
  ]);
});
