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

test("an offline favourite applies at once", () => {
  device.sync.setFavourite(createPlace("lake"), true);

  expect(device.state.favouriteIds).toEqual(new Set(["lake"]));
});

test("an offline favourite counts as pending", () => {
  device.sync.setFavourite(createPlace("lake"), true);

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

test.each([
  ["is not sent again before", 89_999, []],
  ["is sent again after", 90_000, ["lake"]],
])("a rate-limited mutation %s retryAfterS", async (_, elapsedMs, expectedIds) => {
  device.transport = respondWithProblem(429, { retryAfterS: 90 });
  device.sync.setFavourite(createPlace("lake"), true);
  await device.sync.setOnline(true);
  device.transport = deliverRequest;

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect([...server.favouriteIds]).toEqual(expectedIds);
});

test("a refused favourite is undone", async () => {
  device.sync.setFavourite(createPlace("lake"), true);

  await device.synchronize(respondWithProblem(404));

  expect(device.state.favourites).toEqual([]);
});

test("the notice of a refused favourite survives a restart", async () => {
  device.sync.setFavourite(createPlace("lake"), true);
  await device.synchronize(respondWithProblem(404));

  device.restart();

  expect(device.state.notices).toMatchObject([{ type: "addFavouriteRefused", name: "lake" }]);
});

test("a refused trip moves from the queue to the drafts", async () => {
  device.sync.createTrip("Alps", createStops("A", "B"));

  await device.synchronize(respondWithProblem(400));

  expect(summarizeTrips(device.state.trips)).toEqual(["Alps (copy): A B"]);
  expect(device.state.pendingMutationCount).toBe(0);
});

test("a refused trip is reported", async () => {
  device.sync.createTrip("Alps", createStops("A", "B"));

  await device.synchronize(respondWithProblem(400));

  expect(device.state.notices).toMatchObject([{ type: "saveTripRefused", name: "Alps" }]);
});

describe.each(["{not json", "42", "{}", "[null]", "[{}]"])(
  "the corrupt value %s",
  (storedValue) => {
    test.each(["trips", "favourites"] as const)(
      "in the %s replica keeps the queue",
      (collection) => {
        device.sync.createTrip("Alps", createStops("A", "B"));
        device.storedValues.set(SYNC_STORAGE_KEYS[collection], storedValue);

        device.restart();

        expect(summarizeTrips(device.state.trips)).toEqual(["Alps: A B"]);
      },
    );

    test("in the queue keeps the replica", async () => {
      device.sync.createTrip("Alps", createStops("A", "B"));
      await device.synchronize();
      device.storedValues.set(SYNC_STORAGE_KEYS.queue, storedValue);

      device.restart();

      expect(summarizeTrips(device.state.trips)).toEqual(["Alps: A B"]);
    });
  },
);

describe("after a sign-out during a request", () => {
  beforeEach(async () => {
    device.sync.setFavourite(createPlace("lake"), true);
    device.sync.setFavourite(createPlace("forest"), true);
    device.transport = (forward) => {
      device.sync.stop();
      device.storedValues.clear();
      return forward();
    };
    await device.sync.setOnline(true);
  });

  test("the late response writes nothing", () => {
    expect(device.storedValues.size).toBe(0);
  });

  test("no request follows", () => {
    expect(device.requests).toEqual(["PUT /favourites/lake"]);
  });
});
