import { buildPlace } from "@dev/stubServer/placeRoutes";
import fc from "fast-check";

import { listPlaceClusters } from "@/lib/api/places";
import { getCellRange } from "@/lib/geo/grid";
import type { Position } from "@/lib/geo/position";
import { splitIntoCells } from "@/lib/places/cells";
import {
  findNearestPlaces,
  loadNearbyCells,
  type NearbySource,
  sortByDistance,
} from "@/lib/places/nearby";
import type { Place } from "@/lib/places/types";

import { createPlacesDevice } from "./createPlacesDevice";

async function createSource(places: Place[]) {
  const device = await createPlacesDevice(places);
  const { cellCache } = device.startApp();
  const source: NearbySource = {
    isOnline: true,
    getCells: cellCache.getCells,
    loadCells: (cells) => cellCache.loadCells(cells),
    listClusters: (bounds) => listPlaceClusters(device.api, bounds),
  };
  return { ...device, source };
}

async function findNearestNames(source: NearbySource, origin: Position, limit: number) {
  const { radiusM } = await loadNearbyCells(source, { origin, placeCount: limit });
  return findNearestPlaces(source.getCells(), { origin, radiusM, limit }).map(
    ({ place }) => place.name,
  );
}

test("matches a sort of all places by distance", () => {
  const position = fc.record({
    lat: fc.integer({ min: 68_000, max: 70_999 }).map((value) => value / 1000),
    lon: fc.integer({ min: -2_000, max: 1_999 }).map((value) => value / 1000),
  });
  const property = fc.property(
    fc.array(position, { maxLength: 60, size: "max" }),
    position,
    (positions, origin) => {
      const places = positions.map((fields) => buildPlace(fields));
      const cells = new Map(splitIntoCells(places, getCellRange([-2, 68, 2, 71]), 0).entries());

      const nearest = findNearestPlaces(cells, { origin, radiusM: Infinity, limit: 5 });

      const expected = sortByDistance(places, origin).slice(0, 5);
      expect(nearest.map((item) => item.distanceM)).toEqual(expected.map((item) => item.distanceM));
    },
  );
  fc.assert(property, { seed: 4 });
});

test("needs one request where places are dense", async () => {
  const { source, statuses } = await createSource([
    buildPlace({ name: "Near", lat: 45.91, lon: 6.1 }),
  ]);

  expect(await findNearestNames(source, { lat: 45.9, lon: 6.1 }, 1)).toEqual(["Near"]);
  expect(statuses).toHaveLength(1);
});

test("prefers a nearer place in an unloaded cell to a farther loaded one", async () => {
  const { source } = await createSource([
    buildPlace({ name: "Loaded corner", lat: 46.24, lon: 6.49 }),
    buildPlace({ name: "Just outside", lat: 45.74, lon: 6.1 }),
  ]);

  expect(await findNearestNames(source, { lat: 45.9, lon: 6.1 }, 1)).toEqual(["Just outside"]);
});

test("finds the nearest places from the open sea", async () => {
  const { source } = await createSource([
    buildPlace({ name: "Annecy", lat: 45.9, lon: 6.1 }),
    buildPlace({ name: "Brest", lat: 48.4, lon: -4.5 }),
    buildPlace({ name: "Dingle", lat: 52.1, lon: -10.3 }),
  ]);

  expect(await findNearestNames(source, { lat: 49, lon: -20 }, 2)).toEqual(["Dingle", "Brest"]);
});

test("sends only grid coordinates, never the origin", async () => {
  const { source, server } = await createSource([]);

  await loadNearbyCells(source, { origin: { lat: 45.9123, lon: 6.1234 }, placeCount: 1 });

  const requests = [
    ...server.listRequests("GET /places"),
    ...server.listRequests("GET /places/clusters"),
  ];
  const coordinates = requests.flatMap(({ query }) => query.bbox.split(",").map(Number));
  expect(coordinates).toHaveLength(16);
  expect(coordinates.filter((value) => !Number.isInteger(value * 4))).toEqual([]);
});

test("reports incomplete coverage when cells cannot be loaded", async () => {
  const { source, server } = await createSource([]);
  server.failNextRequest("GET /places", 500);

  expect(
    await loadNearbyCells(source, { origin: { lat: 45.9, lon: 6.1 }, placeCount: 1 }),
  ).toMatchObject({
    isComplete: false,
  });
});
