import { buildPlace } from "@dev/stubServer/placeRoutes";

import { type CellRange, getCell } from "@/lib/geo/grid";
import { coversRegion, defineTripRegion } from "@/lib/places/regions";
import { listStoredClusters, readDownloadedPlace } from "@/lib/places/storedCells";

import { createPlacesDevice, interruptWrites, loadNamesAt } from "./createPlacesDevice";
import { annecy, brest, downloadFrance, france, porto } from "./downloadFrance";

test("serves a downloaded country offline after a restart", async () => {
  const { server, startApp } = await downloadFrance();
  server.mode = "unreachable";

  expect(await loadNamesAt(startApp().cellCache, brest)).toEqual(["Brest"]);
});

test("has no cell outside the downloaded country offline", async () => {
  const { server, startApp } = await downloadFrance();
  server.mode = "unreachable";

  expect(await loadNamesAt(startApp().cellCache, porto)).toBeUndefined();
});

test("stores each place in full", async () => {
  const { startApp } = await downloadFrance();

  const download = await readDownloadedPlace(
    startApp().offlineRegions.listStores(),
    annecy.id,
    annecy,
  );

  expect(download?.place).toEqual(annecy);
});

test("counts downloaded places for a zoomed-out map without reading files", async () => {
  const { files, startApp } = await downloadFrance();
  files.textByPath.clear();

  expect(listStoredClusters(startApp().cellCache.listStores())).toEqual([
    { lat: 45.9, lon: 6.1, park: 0, sleep: 1, explore: 0 },
    { lat: 48.4, lon: -4.5, park: 1, sleep: 0, explore: 0 },
  ]);
});

test("counts a place once when two regions cover it", async () => {
  const { offlineRegions, startApp } = await downloadFrance();

  await offlineRegions.downloadRegion(
    defineTripRegion("1", "Alps", [
      [6, 45.8],
      [6.2, 46],
    ]),
  );

  expect(listStoredClusters(startApp().cellCache.listStores())).toHaveLength(2);
});

test("records the size, the place count and the date", async () => {
  const { files, startApp } = await downloadFrance();

  expect(startApp().offlineRegions.regions$.peek()[france.id]).toEqual({
    definition: france,
    placeCount: 2,
    byteCount: [...files.textByPath.values()].join("").length,
    downloadedAt: expect.any(String),
  });
});

test("an update transfers only the changed files", async () => {
  const { places, statuses, files, offlineRegions, startApp } = await downloadFrance();
  places[1] = { ...brest, name: "Brest harbour" };

  await offlineRegions.downloadRegion(france);

  expect(statuses.slice(-2)).toEqual([304, 200]);
  expect(files.textByPath.size).toBe(2);
  expect(await loadNamesAt(startApp().cellCache, brest)).toEqual(["Brest harbour"]);
});

test("an update removes the cells that have become empty", async () => {
  const { places, offlineRegions } = await downloadFrance();
  places.shift();

  await offlineRegions.downloadRegion(france);

  expect(offlineRegions.regions$.peek()[france.id].placeCount).toBe(1);
});

test("an update that loses the connection keeps the previous download", async () => {
  const { server, offlineRegions, startApp } = await downloadFrance();
  const previous = { ...offlineRegions.regions$.peek()[france.id] };
  offlineRegions.regions$[france.id].progress.onChange(({ value }) => {
    if (value === 0.5) server.mode = "unreachable";
  });

  await expect(offlineRegions.downloadRegion(france)).rejects.toMatchObject({
    code: "network_error",
  });

  const restarted = startApp();
  expect(restarted.offlineRegions.regions$.peek()[france.id]).toEqual(previous);
  expect(await loadNamesAt(restarted.cellCache, brest)).toEqual(["Brest"]);
});

test("an update that fails while writing a file keeps the previous file", async () => {
  const { server, places, files, offlineRegions, startApp } = await downloadFrance();
  places[0] = { ...annecy, name: "Renamed" };
  interruptWrites(files);

  await expect(offlineRegions.downloadRegion(france)).rejects.toThrow("ENOSPC");

  server.mode = "unreachable";
  expect(await loadNamesAt(startApp().cellCache, annecy)).toEqual(["Annecy"]);
});

test("an interrupted update counts a place in an old and a new file once", async () => {
  const { server, startApp } = await createPlacesDevice([annecy]);
  const { offlineRegions } = startApp();
  const { column, row } = getCell(annecy);
  const trip = { id: "trip-1", kind: "trip", name: "Alps" } as const;
  await offlineRegions.downloadRegion({ ...trip, ranges: [[column - 1, row, column, row]] });
  offlineRegions.regions$[trip.id].progress.onChange(({ value }) => {
    if (value === 0.5) server.mode = "unreachable";
  });
  const ranges: CellRange[] = [
    [column, row, column + 1, row],
    [column + 2, row, column + 3, row],
  ];

  await expect(offlineRegions.downloadRegion({ ...trip, ranges })).rejects.toThrow();

  expect(offlineRegions.regions$.peek()[trip.id].placeCount).toBe(1);
});

test("a download that a full storage refused can be repeated", async () => {
  const { storage, startApp } = await createPlacesDevice([annecy]);
  const { offlineRegions } = startApp();
  jest.spyOn(storage, "set").mockImplementationOnce(() => {
    throw new Error("Failed to set value");
  });
  await offlineRegions.downloadRegion(france).catch(() => {});

  await offlineRegions.downloadRegion(france);

  expect(offlineRegions.regions$.peek()[france.id].placeCount).toBe(1);
});

test.each(["42", '{"country-FR":null}'])(
  "the corrupt region list %s is empty",
  async (storedValue) => {
    const { storage, startApp } = await downloadFrance();
    for (const key of storage.getAllKeys()) storage.set(key, storedValue);

    expect(startApp().offlineRegions.regions$.peek()).toEqual({});
  },
);

test("removing a region during its update leaves no files", async () => {
  const { files, offlineRegions, startApp } = await downloadFrance();
  const update = offlineRegions.downloadRegion(france);

  await offlineRegions.removeRegion(france.id);
  await update;

  expect(files.textByPath.size).toBe(0);
  expect(startApp().offlineRegions.regions$.peek()).toEqual({});
});

test("a trip region covers the places between distant stops", async () => {
  const halfway = buildPlace({ name: "Halfway", lat: 47.2, lon: 0.8 });
  const { server, startApp } = await createPlacesDevice([halfway, porto]);

  await startApp().offlineRegions.downloadRegion(
    defineTripRegion("1", "West", [
      [6.1, 45.9],
      [-4.5, 48.4],
    ]),
  );

  server.mode = "unreachable";
  expect(await loadNamesAt(startApp().cellCache, halfway)).toEqual(["Halfway"]);
});

test.each([
  ["covers a shorter", 8, true],
  ["does not cover a longer", 10, false],
])("a trip region %s route", (_, editedEndLon, expected) => {
  const defineRegion = (endLon: number) =>
    defineTripRegion("1", "East", [
      [6, 46],
      [endLon, 46],
    ]);

  expect(coversRegion(defineRegion(9), defineRegion(editedEndLon))).toBe(expected);
});
