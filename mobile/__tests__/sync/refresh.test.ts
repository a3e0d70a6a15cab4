import { createStops, deliverRequest, dropRequest, FakeDevice, summarizeTrips } from "./FakeDevice";
import { createPlace, FakeSyncServer } from "./FakeSyncServer";

let server: FakeSyncServer;
let device: FakeDevice;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  server = new FakeSyncServer();
  device = new FakeDevice(server);
});

afterEach(() => jest.useRealTimers());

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

test("a collection that was never downloaded reports a failed load", async () => {
  await device.synchronize(dropRequest);

  expect(device.state.loadStatus).toEqual({ trips: "failed", favourites: "failed" });
});
