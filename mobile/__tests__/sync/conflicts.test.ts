import type { Route } from "@/lib/trips/trip";

import { createStops, dropResponse, FakeDevice, summarizeTrips } from "./FakeDevice";
import { FakeSyncServer } from "./FakeSyncServer";

const ROUTE: Route = {
  distanceM: 900,
  durationS: 60,
  isEstimate: false,
  geometry: [
    [9, 32.5],
    [9, 33],
  ],
  legs: [{ distanceM: 900, durationS: 60, isEstimate: false, endIndex: 1 }],
};

let server: FakeSyncServer;
let phone: FakeDevice;
let tablet: FakeDevice;
let tripId: string;

beforeEach(async () => {
  server = new FakeSyncServer();
  phone = new FakeDevice(server);
  tablet = new FakeDevice(server);
  tripId = phone.sync.createTrip("Alps", createStops("A", "B"));
  await phone.synchronize();
  await tablet.synchronize();
});

async function saveStopsOnTablet(...labels: string[]) {
  await tablet.synchronize();
  tablet.sync.setStops(tripId, createStops(...labels));
  await tablet.synchronize();
}

test("edits on two devices are both kept, one as a named copy", async () => {
  await saveStopsOnTablet("A", "B", "T");
  phone.sync.setStops(tripId, createStops("A", "B", "P"));

  await phone.synchronize();

  expect(summarizeTrips(server.trips)).toEqual(["Alps (copy): A B P", "Alps: A B T"]);
});

test("the device whose edit became a copy gets a notice", async () => {
  await saveStopsOnTablet("A", "B", "T");
  phone.sync.setStops(tripId, createStops("A", "B", "P"));

  await phone.synchronize();

  expect(phone.state.notices).toMatchObject([
    { type: "editConflict", name: "Alps", copy: { name: "Alps (copy)" } },
  ]);
});

test("the copy of a trip with the longest name keeps within the limit", async () => {
  await saveStopsOnTablet("A", "B", "T");
  phone.sync.renameTrip(tripId, "🚐".repeat(60));

  await phone.synchronize();

  expect(server.trips.map(({ name }) => name)).toContain(`${"🚐".repeat(53)} (copy)`);
});

test("the same edit on two devices makes no copy", async () => {
  await saveStopsOnTablet("A", "B", "C");
  phone.sync.setStops(tripId, createStops("A", "B", "C"));

  await phone.synchronize();

  expect(summarizeTrips(server.trips)).toEqual(["Alps: A B C"]);
});

test("a route stored by another device does not conflict with an edit", async () => {
  tablet.sync.setRoute(tripId, createStops("A", "B"), ROUTE);
  await tablet.synchronize();
  phone.sync.setStops(tripId, createStops("A", "B", "P"));

  await phone.synchronize();

  expect(summarizeTrips(server.trips)).toEqual(["Alps: A B P"]);
});

test("a route computed for an outdated trip does not overwrite the other device's edit", async () => {
  await saveStopsOnTablet("A", "B", "T");
  phone.sync.setRoute(tripId, createStops("A", "B"), ROUTE);

  await phone.synchronize();

  expect(summarizeTrips(phone.state.trips)).toEqual(["Alps: A B T"]);
  expect(phone.state.notices).toEqual([]);
});

test("a late route for older stops is not saved", () => {
  phone.sync.setStops(tripId, createStops("A", "C"));

  phone.sync.setRoute(tripId, createStops("A", "B"), ROUTE);

  expect(phone.sync.findTrip(tripId)?.route).toBeUndefined();
});

test("a saved route reaches the other device", async () => {
  phone.sync.setRoute(tripId, createStops("A", "B"), ROUTE);
  await phone.synchronize();

  await tablet.synchronize();

  expect(tablet.sync.findTrip(tripId)?.route).toEqual(ROUTE);
});

test("an edit overrides an earlier deletion on another device", async () => {
  tablet.sync.deleteTrip(tripId);
  await tablet.synchronize();
  phone.sync.setStops(tripId, createStops("A", "B", "P"));

  await phone.synchronize();

  expect(summarizeTrips(server.trips)).toEqual(["Alps: A B P"]);
});

test("an edit overrides a later deletion on another device", async () => {
  await saveStopsOnTablet("A", "B", "T");
  phone.sync.deleteTrip(tripId);

  await phone.synchronize();

  expect(summarizeTrips(phone.state.trips)).toEqual(["Alps: A B T"]);
});

test("the device whose deletion was overridden gets a notice", async () => {
  await saveStopsOnTablet("A", "B", "T");
  phone.sync.deleteTrip(tripId);

  await phone.synchronize();

  expect(phone.state.notices).toMatchObject([{ type: "deleteConflict", name: "Alps" }]);
});

test("a deletion reaches the other device", async () => {
  phone.sync.deleteTrip(tripId);
  await phone.synchronize();

  await tablet.synchronize();

  expect(tablet.state.trips).toEqual([]);
});

test("an edit that follows a lost response does not conflict with its predecessor", async () => {
  phone.sync.setStops(tripId, createStops("A", "B", "P"));
  await phone.synchronize(dropResponse);
  phone.sync.setStops(tripId, createStops("A", "B", "P", "Q"));

  await phone.synchronize();

  expect(summarizeTrips(server.trips)).toEqual(["Alps: A B P Q"]);
});

test("an edit that follows a lost response does not overwrite another device's edit", async () => {
  phone.sync.setStops(tripId, createStops("A", "B", "P"));
  await phone.synchronize(dropResponse);
  phone.sync.setStops(tripId, createStops("A", "B", "P", "Q"));
  await saveStopsOnTablet("A", "B", "P", "T");

  await phone.synchronize();

  expect(summarizeTrips(server.trips)).toEqual(["Alps (copy): A B P Q", "Alps: A B P T"]);
});
