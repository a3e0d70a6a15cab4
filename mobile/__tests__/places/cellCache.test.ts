import { buildPlace } from "@dev/stubServer/placeRoutes";

import { getCell, getCellRange, listCells } from "@/lib/geo/grid";
import { MAX_CACHE_FILE_COUNT, type PlaceCellCache } from "@/lib/places/cellCache";

import { createPlacesDevice, interruptWrites, loadNamesAt } from "./createPlacesDevice";

const aire = buildPlace({ name: "Aire", lat: 45.9, lon: 6.1 });
const viewCells = listCells(getCellRange([5.8, 45.6, 6.4, 46.2]));

async function revalidateView(cellCache: PlaceCellCache) {
  await cellCache.loadCells(viewCells);
  const change = new Promise<void>((resolve) => cellCache.subscribe(resolve));
  await cellCache.loadCells([getCell(aire)], 0);
  await change;
}

afterEach(() => jest.restoreAllMocks());

test("loads the cells of a view in one request", async () => {
  const { server, startApp } = await createPlacesDevice([aire]);

  await startApp().cellCache.loadCells(viewCells);

  expect(server.listRequests("GET /places").map(({ query }) => query.bbox)).toEqual([
    "5.75,45.5,6.5,46.25",
  ]);
});

test("makes no request for cached cells", async () => {
  const { statuses, startApp } = await createPlacesDevice([aire]);
  const { cellCache } = startApp();
  await cellCache.loadCells(viewCells);

  expect(await loadNamesAt(cellCache, aire)).toEqual(["Aire"]);
  expect(statuses).toEqual([200]);
});

test("requests only the cells that a pan uncovers", async () => {
  const { server, startApp } = await createPlacesDevice([aire]);
  const { cellCache } = startApp();
  await cellCache.loadCells(viewCells);

  await cellCache.loadCells(listCells(getCellRange([6, 45.6, 6.6, 46.2])));

  expect(server.listRequests("GET /places")[1].query.bbox).toBe("6.5,45.5,6.75,46.25");
});

test("shares one request between concurrent loads", async () => {
  const { statuses, startApp } = await createPlacesDevice([aire]);
  const { cellCache } = startApp();

  const [, names] = await Promise.all([
    cellCache.loadCells(viewCells),
    loadNamesAt(cellCache, aire),
  ]);

  expect(names).toEqual(["Aire"]);
  expect(statuses).toEqual([200]);
});

test("serves cached cells offline after a restart a year later", async () => {
  const { server, startApp } = await createPlacesDevice([aire]);
  await startApp().cellCache.loadCells(viewCells);
  server.mode = "unreachable";
  jest.spyOn(Date, "now").mockReturnValue(Date.now() + 365 * 24 * 3600 * 1000);

  expect(await loadNamesAt(startApp().cellCache, aire)).toEqual(["Aire"]);
});

test("revalidates unchanged cells with their ETag", async () => {
  const { statuses, startApp } = await createPlacesDevice([aire]);
  await startApp().cellCache.loadCells(viewCells);
  const { cellCache } = startApp();

  await revalidateView(cellCache);

  expect(statuses).toEqual([200, 304]);
  expect(await loadNamesAt(cellCache, aire)).toEqual(["Aire"]);
});

test("revalidates a file once when it spans two request blocks", async () => {
  const { api, startApp } = await createPlacesDevice([]);
  const { cellCache } = startApp();
  const storedCells = listCells([6, 0, 9, 0]);
  await cellCache.loadCells(storedCells);
  const sendRequest = jest.spyOn(api, "GET");

  await cellCache.loadCells([...storedCells, { column: 30, row: 0 }], 0);

  // One request for the stored file and one for the new cell.
  expect(sendRequest).toHaveBeenCalledTimes(2);
});

test("drops a deleted place on revalidation", async () => {
  const places = [aire];
  const { cellCache } = (await createPlacesDevice(places)).startApp();
  await cellCache.loadCells(viewCells);
  places.pop();

  await revalidateView(cellCache);

  expect(await loadNamesAt(cellCache, aire)).toEqual([]);
});

test("reports cells as not loaded after a failed request", async () => {
  const { server, startApp } = await createPlacesDevice([aire]);
  server.failNextRequest("GET /places", 500);

  expect(await startApp().cellCache.loadCells(viewCells)).toBe(false);
});

test("repeats a failed request on the next load", async () => {
  const { server, startApp } = await createPlacesDevice([aire]);
  const { cellCache } = startApp();
  server.failNextRequest("GET /places", 500);
  await cellCache.loadCells(viewCells);

  expect(await cellCache.loadCells(viewCells)).toBe(true);
});

test("replaces a corrupt file", async () => {
  const { files, statuses, startApp } = await createPlacesDevice([aire]);
  await startApp().cellCache.loadCells(viewCells);
  for (const path of files.textByPath.keys()) files.textByPath.set(path, '[{"id":');

  expect(await loadNamesAt(startApp().cellCache, aire)).toEqual(["Aire"]);
  expect(statuses).toEqual([200, 200]);
});

test.each(["42", "[null]"])("replaces the corrupt index %s", async (storedValue) => {
  const { storage, startApp } = await createPlacesDevice([aire]);
  await startApp().cellCache.loadCells(viewCells);
  for (const key of storage.getAllKeys()) storage.set(key, storedValue);

  expect(await loadNamesAt(startApp().cellCache, aire)).toEqual(["Aire"]);
});

test("removes a partly written file", async () => {
  const { files, startApp } = await createPlacesDevice([aire]);
  interruptWrites(files);

  await startApp().cellCache.loadCells(viewCells);

  expect(files.textByPath.size).toBe(0);
});

test("shows places when the storage is full", async () => {
  const { files, startApp } = await createPlacesDevice([aire]);
  interruptWrites(files);

  expect(await loadNamesAt(startApp().cellCache, aire)).toEqual(["Aire"]);
});

test("evicts the oldest file beyond the limit", async () => {
  const { server, files, startApp } = await createPlacesDevice([aire]);
  const { cellCache } = startApp();
  await cellCache.loadCells([getCell(aire)]);

  for (let column = 0; column < MAX_CACHE_FILE_COUNT; column++)
    await cellCache.loadCells([{ column, row: 0 }]);

  server.mode = "unreachable";
  expect(files.textByPath.size).toBe(MAX_CACHE_FILE_COUNT);
  expect(await loadNamesAt(startApp().cellCache, aire)).toBeUndefined();
});
