import { randomUUID } from "node:crypto";

import { getTrip, saveTrip } from "@/lib/api/trips";

import { BLANK_PATH, test } from "../support/fixtures";
import { pressButton } from "../support/interactions";
import { createMember } from "../support/members";
import { waitForMap } from "../support/places";
import { disableRequestTimeout, disconnectApi, SERVER_ERROR, stubApi } from "../support/stubApi";
import { addStopBySearch, ALPINE_TOWNS, createTrip, type Town } from "../support/trips";
import { captureScreen } from "./support/captureScreen";

const ATLANTIC_TOWNS: Town[] = [
  ["Bordeaux", 44.838, -0.579],
  ["Donostia", 43.318, -1.981],
  ["Gijón", 43.532, -5.661],
  ["A Coruña", 43.362, -8.411],
  ["Porto", 41.15, -8.61],
];

test("a first trip", async ({ openApp }) => {
  const page = await openApp(await createMember(), { path: BLANK_PATH });
  await disableRequestTimeout(page);
  await page.goto("/trips");
  await pressButton(page, "Plan a trip");
  await captureScreen(page, "trip-new", { text: "Where do you start?" });

  await addStopBySearch(page, "Annecy");
  await captureScreen(page, "trip-draft", { text: "Add a second stop" });

  await pressButton(page, "Add stop");
  await captureScreen(page, "trip-add-stop", { text: "Upcoming events" });
  await pressButton(page, "Close");

  await page.getByTestId("map").click({ position: { x: 110, y: 90 } });
  await captureScreen(page, "trip-map-tap", { text: /^Add$/ });

  const setResponse = await stubApi(page, /^\/route/, "pending");
  await pressButton(page, /^Add$/);
  await captureScreen(page, "trip-routing", { text: "Finding your route" });

  await setResponse({ problem: { status: 422, code: "no_route_for_vehicle" } });
  await captureScreen(page, "trip-no-route-for-vehicle", { text: "No route for your van's size" });
});

test("a planned trip", async ({ openApp }) => {
  const member = await createMember();
  await createTrip(member, "Atlantic surf coast", ATLANTIC_TOWNS);
  await createTrip(member, "Alps to the Adriatic", ALPINE_TOWNS);
  const page = await openApp(member, { path: "/trips" });
  await captureScreen(page, "trips", { text: "7 stops" });

  await pressButton(page, "Alps to the Adriatic");
  await captureScreen(page, "trip", { text: "Sleep along the route" });
  await captureScreen(page, "trip-download", {
    scrollTarget: page.getByText("Download for offline"),
  });

  await pressButton(page, "Stop 6");
  await captureScreen(page, "trip-stop-menu");
  await pressButton(page, "Close");

  await pressButton(page, "Options for");
  await pressButton(page, "Rename");
  await captureScreen(page, "trip-rename");
  await pressButton(page, "Close");

  await pressButton(page, "Open in…");
  await captureScreen(page, "trip-open-in", { text: "GPX file" });

  await pressButton(page, "Google Maps");
  await captureScreen(page, "trip-open-in-parts", { text: "Part 2" });
});

test("sleep along the route", async ({ openApp }) => {
  const member = await createMember();
  const tripId = await createTrip(member, "Alps to the Adriatic", ALPINE_TOWNS);
  const page = await openApp(member, { path: BLANK_PATH });
  await disableRequestTimeout(page);
  const setResponse = await stubApi(page, /^\/places/, "pending");
  await page.goto(`/trips/${tripId}`);
  await pressButton(page, "Sleep along the route");
  await captureScreen(page, "corridor-loading");

  await setResponse(SERVER_ERROR);
  await captureScreen(page, "corridor-error", { text: "Retry" });

  await page.unrouteAll();
  await pressButton(page, "Retry");
  await captureScreen(page, "corridor", { text: "places, in driving order" });
});

test("a route without places", async ({ openApp }) => {
  const member = await createMember();
  const tripId = await createTrip(member, "Lapland", [
    ["Kiruna", 67.856, 20.225],
    ["Gällivare", 67.134, 20.653],
  ]);
  const page = await openApp(member, { path: `/trips/${tripId}` });
  await pressButton(page, "Sleep along the route");
  await captureScreen(page, "corridor-empty", { text: "Nothing this close to the route" });
});

test("an offline edit and its conflict", async ({ openApp }) => {
  const member = await createMember();
  const tripId = await createTrip(member, "Atlantic surf coast", ATLANTIC_TOWNS);
  const page = await openApp(member, { path: "/trips" });
  await pressButton(page, "Atlantic surf coast");
  await waitForMap(page);
  await disconnectApi(page);
  await pressButton(page, "Stop 4");
  await pressButton(page, "Move down");
  await captureScreen(page, "trip-route-unavailable", {
    scrollTarget: page.getByText("Route unavailable"),
  });

  await pressButton(page, "Back");
  await captureScreen(page, "trips-pending-change", { text: "1 change waiting to sync" });

  const trip = await getTrip(member.api, tripId);
  await saveTrip(member.api, tripId, { ...trip, name: "Surf coast", mutationId: randomUUID() });
  await page.unrouteAll();
  await captureScreen(page, "trips-conflict", { text: "Both versions kept" });
});
