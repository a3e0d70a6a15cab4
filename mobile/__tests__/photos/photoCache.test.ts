import { addMediaRoutes } from "@dev/stubServer/mediaRoutes";

import { createApiClient } from "@/lib/api/client";
import { MAX_CONCURRENT_DOWNLOADS, PhotoCache } from "@/lib/photos/photoCache";
import { createAppStores } from "@/state/appStores";

import { createDevice } from "../support/createDevice";
import { startStubServer } from "../support/stubServer";

const PHOTO = { key: "kitchen", size: "card" } as const;
const JPEG_HEADERS = { "Content-Type": "image/jpeg" };
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

async function setUpCache(maxByteCount?: number) {
  const server = await startStubServer();
  addMediaRoutes(server);
  const device = createDevice(server, server.accounts.addAccount());
  const api = createApiClient({ apiUrl: server.url, fetch: (...args) => device.fetch(...args) });
  return { server, device, api, cache: new PhotoCache(device, maxByteCount) };
}

afterEach(() => jest.restoreAllMocks());

test("a download is written to the document directory", async () => {
  const { device, api, cache } = await setUpCache();

  const uri = await cache.loadPhoto(api, PHOTO);

  expect(await device.files.readText(uri.replace("file:///documents/", ""))).toBe("kitchen");
});

test("a photo is still cached after a restart a year later", async () => {
  const { device, api, cache } = await setUpCache();
  const uri = await cache.loadPhoto(api, PHOTO);
  jest.spyOn(Date, "now").mockReturnValue(Date.now() + YEAR_MS);

  const restartedCache = new PhotoCache(device);
  await restartedCache.loadPhoto(api, { key: "solar" });

  expect(restartedCache.findPhotoUri(PHOTO)).toBe(uri);
});

test("a cached photo is not requested again", async () => {
  const { server, api, cache } = await setUpCache();
  await cache.loadPhoto(api, PHOTO);

  await cache.loadPhoto(api, PHOTO);

  expect(server.listRequests("GET /media/:key")).toHaveLength(1);
});

test("a cached thumbnail substitutes for a size that is not cached", async () => {
  const { api, cache } = await setUpCache();

  const thumbnailUri = await cache.loadPhoto(api, { ...PHOTO, size: "thumbnail" });

  expect(cache.findPhotoUri(PHOTO)).toBe(thumbnailUri);
});

test("each size of a photo has its own download", async () => {
  const { server, api, cache } = await setUpCache();
  await cache.loadPhoto(api, { ...PHOTO, size: "thumbnail" });

  await cache.loadPhoto(api, PHOTO);

  expect(server.listRequests("GET /media/:key").map(({ query }) => query.size)).toEqual([
    "thumbnail",
    "card",
  ]);
});

test("a full cache evicts the least recently used photo", async () => {
  const { device, api, cache } = await setUpCache(10);
  let time = 0;
  jest.spyOn(Date, "now").mockImplementation(() => ++time);

  for (const key of ["aaaa", "bbbb", "aaaa", "cccc"]) await cache.loadPhoto(api, { key });

  expect([...device.files.textByPath.values()]).toEqual(["aaaa", "cccc"]);
});

test("the size limit counts the photos from before a restart", async () => {
  const { device, api, cache } = await setUpCache(10);
  await cache.loadPhoto(api, { key: "aaaaaa" });

  await new PhotoCache(device, 10).loadPhoto(api, { key: "bbbbbb" });

  expect([...device.files.textByPath.values()]).toEqual(["bbbbbb"]);
});

test("a captive portal's page is not cached", async () => {
  const { server, device, api, cache } = await setUpCache();
  server.mode = "captive_portal";

  await expect(cache.loadPhoto(api, PHOTO)).rejects.toMatchObject({ code: "network_error" });

  expect(device.files.textByPath.size).toBe(0);
});

test("a truncated download is not cached", async () => {
  const { device, api, cache } = await setUpCache();
  device.fetch = async () =>
    new Response("kit", { headers: { ...JPEG_HEADERS, "Content-Length": "7" } });

  await expect(cache.loadPhoto(api, PHOTO)).rejects.toMatchObject({ code: "network_error" });

  expect(device.files.textByPath.size).toBe(0);
});

test("with a full disk, a photo resolves to its address on the server", async () => {
  const { server, device, api, cache } = await setUpCache();
  device.photos.writePhoto = () => Promise.reject(new Error("No space left on device"));

  const uri = await cache.loadPhoto(api, PHOTO);

  expect(uri).toBe(`${server.url}/media/kitchen?size=card`);
});

test("concurrent downloads are limited", async () => {
  const { device, api, cache } = await setUpCache();
  const activeCounts: number[] = [];
  let activeCount = 0;
  device.fetch = async () => {
    activeCounts.push(++activeCount);
    await new Promise(setImmediate);
    activeCount -= 1;
    return new Response("photo", { headers: JPEG_HEADERS });
  };

  await Promise.all([..."abcdefgh"].map((key) => cache.loadPhoto(api, { key })));

  expect(Math.max(...activeCounts)).toBe(MAX_CONCURRENT_DOWNLOADS);
});

test("a sign-out removes the cached photos", async () => {
  const { device, api } = await setUpCache();
  const { photoCache, eraseAccountData, getAccountScope } = createAppStores(device);
  await photoCache.loadPhoto(api, PHOTO);

  await eraseAccountData(getAccountScope());

  expect(photoCache.findPhotoUri(PHOTO)).toBeUndefined();
  expect(device.files.textByPath.size).toBe(0);
});
