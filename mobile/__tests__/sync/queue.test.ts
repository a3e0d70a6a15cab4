import type { ProblemStatus } from "@dev/stubServer/StubProblem";

import { INITIAL_RETRY_DELAY_MS } from "@/lib/sync/SyncScheduler";
import { SYNC_STORAGE_KEYS } from "@/lib/sync/SyncStore";

import { createStops, deliverRequest, dropRequest, FakeDevice, summarizeTrips } from "./FakeDevice";
import { createPlace, createProblemResponse, FakeSyncServer } from "./FakeSyncServer";

let server: FakeSyncServer;
let device: FakeDevice;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  server = new FakeSyncServer();
  device = new FakeDevice(server);
});

afterEach(() => jest.useRealTimers());

function respondWithProblem(status: ProblemStatus, fields = {}) {
  return async () => createProblemResponse(status, fields);
}

function getWriteRequests() {
  return device.requests.filter((request) => !request.startsWith("GET"));
}

test("an offline favourite applies at once and counts as pending", () => {
  device.sync.setFavourite(createPlace("lake"), true);

  expect(device.state.favouriteIds).toEqual(new Set(["lake"]));
  expect(device.state.pendingMutationCount).toBe(1);
});

test("two offline favourites arrive in order after a kill", async () => {
  device.sync.setFavourite(createPlace("lake"), true);
  device.sync.setFavourite(createPlace("forest"), true);
  device.restart();

  await device.synchronize();

  expect([...server.favouriteIds]).toEqual(["lake", "forest"]);
  expect(device.state.pendingMutationCount).toBe(0);
});

test("synchronised data is readable after an offline start", async () => {
  device.sync.setFavourite(createPlace("lake"), true);
  device.sync.createTrip("Alps", createStops("A", "B"));
  await device.synchronize();

  device.restart();

  expect(device.state.favouriteIds).toEqual(new Set(["lake"]));
  expect(summarizeTrips(device.state.trips)).toEqual(["Alps: A B"]);
});

test("unsent edits of one trip merge into one request", async () => {
  const tripId = device.sync.createTrip("Alps", createStops("A", "B"));
  device.sync.setStops(tripId, createStops("A", "B", "C"));
  device.sync.renameTrip(tripId, "Dolomites");

  await device.synchronize();

  expect(getWriteRequests()).toEqual([`PUT /trips/${tripId}`]);
  expect(summarizeTrips(server.trips)).toEqual(["Dolomites: A B C"]);
});

test("a trip with one stop stays on the device", async () => {
  device.sync.createTrip("Alps", createStops("A"));
  device.restart();

  await device.synchronize();

  expect(server.trips).toEqual([]);
  expect(summarizeTrips(device.state.trips)).toEqual(["Alps: A"]);
});

test("a draft is sent once it has two stops", async () => {
  const tripId = device.sync.createTrip("Alps", createStops("A"));
  device.sync.setStops(tripId, createStops("A", "B"));

  await device.synchronize();

  expect(summarizeTrips(server.trips)).toEqual(["Alps: A B"]);
  expect(summarizeTrips(device.state.trips)).toEqual(["Alps: A B"]);
});

test("a trip's last two stops cannot be removed", () => {
  const tripId = device.sync.createTrip("Alps", createStops("A", "B"));

  expect(() => device.sync.setStops(tripId, createStops("A"))).toThrow(RangeError);
});

test("a trip that is created and deleted offline causes no request", async () => {
  const tripId = device.sync.createTrip("Alps", createStops("A", "B"));
  device.sync.deleteTrip(tripId);

  await device.synchronize();

  expect(getWriteRequests()).toEqual([]);
});

test.each([
  ["a network error", dropRequest],
  ["a 401", respondWithProblem(401)],
  ["a 429", respondWithProblem(429)],
  ["a 500", respondWithProblem(500)],
  ["a captive portal's page", async () => new Response("<html></html>")],
  ["a captive portal's 403", async () => new Response("<html></html>", { status: 403 })],
])("a mutation stays queued after %s", async (_, transport) => {
  device.sync.setFavourite(createPlace("lake"), true);

  await device.synchronize(transport);
  device.restart();

  expect(device.state.pendingMutationCount).toBe(1);
  expect(device.state.notices).toEqual([]);
});

test("retries double their delay", async () => {
  device.transport = respondWithProblem(500);
  device.sync.setFavourite(createPlace("lake"), true);
  await device.sync.setOnline(true);

  await jest.advanceTimersByTimeAsync(INITIAL_RETRY_DELAY_MS * (1 + 2 + 4) - 1);

  expect(getWriteRequests()).toHaveLength(3);
});

test("a rate-limited mutation is sent again after retryAfterS", async () => {
  device.transport = respondWithProblem(429, { retryAfterS: 90 });
  device.sync.setFavourite(createPlace("lake"), true);
  await device.sync.setOnline(true);
  device.transport = deliverRequest;

  await jest.advanceTimersByTimeAsync(89_999);
  expect(server.favouriteIds.size).toBe(0);
  await jest.advanceTimersByTimeAsync(1);
  expect(server.favouriteIds.size).toBe(1);
});

test("a refused favourite is undone and reported, also after a restart", async () => {
  device.sync.setFavourite(createPlace("lake"), true);

  await device.synchronize(respondWithProblem(404));
  device.restart();

  expect(device.state.favourites).toEqual([]);
  expect(device.state.notices).toMatchObject([{ type: "addFavouriteRefused", name: "lake" }]);
});

test("a refused trip is reported and kept as a draft", async () => {
  device.sync.createTrip("Alps", createStops("A", "B"));

  await device.synchronize(respondWithProblem(400));

  expect(summarizeTrips(device.state.trips)).toEqual(["Alps (copy): A B"]);
  expect(device.state.notices).toMatchObject([{ type: "saveTripRefused", name: "Alps" }]);
  expect(device.state.pendingMutationCount).toBe(0);
});

test("a refresh does not undo a queued edit", async () => {
  server.favouriteIds.add("lake");
  await device.synchronize();
  device.sync.setFavourite(createPlace("lake"), false);

  await device.synchronize((forward) =>
    device.requests.at(-1)?.startsWith("GET") ? forward() : dropRequest(forward),
  );

  expect(device.state.favourites).toEqual([]);
});

test("a slow refresh does not undo an edit made while it ran", async () => {
  await device.sync.setOnline(true);
  device.transport = async (forward) => {
    const staleResponse = await forward();
    device.transport = deliverRequest;
    device.sync.setFavourite(createPlace("lake"), true);
    await device.waitUntilIdle();
    return staleResponse;
  };

  await device.sync.refresh("favourites");
  await device.waitUntilIdle();

  expect(device.state.pendingMutationCount).toBe(0);
  expect(device.state.favouriteIds).toEqual(new Set(["lake"]));
});

test("a refresh downloads no unchanged trip", async () => {
  const tripId = device.sync.createTrip("Alps", createStops("A", "B"));

  await device.synchronize();

  expect(device.requests).toContain("GET /trips");
  expect(device.requests).not.toContain(`GET /trips/${tripId}`);
});

test("an interrupted download keeps the trips that have arrived", async () => {
  const otherDevice = new FakeDevice(server);
  otherDevice.sync.createTrip("Alps", createStops("A", "B"));
  const lastTripId = otherDevice.sync.createTrip("Coast", createStops("C", "D"));
  await otherDevice.synchronize();

  await device.synchronize((forward) =>
    device.requests.at(-1) === `GET /trips/${lastTripId}` ? dropRequest(forward) : forward(),
  );

  expect(summarizeTrips(device.state.trips)).toEqual(["Alps: A B"]);
});

test.each(["{not json", "42"])(
  "the corrupt replica %s does not invalidate the queue",
  (storedValue) => {
    device.sync.createTrip("Alps", createStops("A", "B"));
    device.storedValues.set(SYNC_STORAGE_KEYS.trips, storedValue);

    device.restart();

    expect(summarizeTrips(device.state.trips)).toEqual(["Alps: A B"]);
  },
);

test("after a sign-out, a late response writes nothing and no request follows", async () => {
  device.sync.setFavourite(createPlace("lake"), true);
  device.sync.setFavourite(createPlace("forest"), true);
  device.transport = (forward) => {
    device.sync.stop();
    device.storedValues.clear();
    return forward();
  };

  await device.sync.setOnline(true);

  expect(device.storedValues.size).toBe(0);
  expect(device.requests).toEqual(["PUT /favourites/lake"]);
});

test("a collection that was never downloaded reports a failed load", async () => {
  await device.synchronize(dropRequest);

  expect(device.state.loadStatus).toEqual({ trips: "failed", favourites: "failed" });
});
