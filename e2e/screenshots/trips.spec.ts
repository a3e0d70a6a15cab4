import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { getTrip, saveTrip } from "@/lib/api/trips";

import { API_URL } from "../support/addresses";
import { captureScreen, NARROW_GERMAN } from "../support/captureScreen";
import { test } from "../support/fixtures";
import { createMember } from "../support/members";
import { addStopBySearch, ALPINE_TOWNS, createTrip, type Town } from "../support/trips";

const ATLANTIC_TOWNS: Town[] = [
  ["Bordeaux", 44.838, -0.579],
  ["Donostia", 43.318, -1.981],
  ["Gijón", 43.532, -5.661],
  ["A Coruña", 43.362, -8.411],
  ["Porto", 41.15, -8.61],
];

async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await page
    .locator("[data-testid=map]:not([data-idle=true]):visible")
    .waitFor({ state: "detached" });
  await captureScreen(page, name);
}

function pressButton(page: Page, name: string) {
  return page.getByRole("button", { name }).first().click();
}

test("a first trip", async ({ openApp }) => {
  const page = await openApp(await createMember(), { path: "/trips" });
  await captureWithText(page, "No trips yet", "trips-empty");
  await pressButton(page, "Plan a trip");
  await captureWithText(page, "Where do you start?", "trip-new");
  await addStopBySearch(page, "Annecy");
  await captureWithText(page, /Add a second stop/, "trip-draft");
  await page.getByTestId("map").click({ position: { x: 110, y: 90 } });
  await captureWithText(page, /^Add$/, "trip-map-tap");
  await pressButton(page, "Add stop");
  await captureWithText(page, "Upcoming events", "trip-add-stop");
});

test("a planned trip", async ({ openApp }) => {
  const member = await createMember();
  await createTrip(member, "Atlantic surf coast", ATLANTIC_TOWNS);
  await createTrip(member, "Alps to the Adriatic", ALPINE_TOWNS);
  const page = await openApp(member, { path: "/trips" });
  await captureWithText(page, "7 stops", "trips");
  await pressButton(page, "Alps to the Adriatic");
  await captureWithText(page, "Sleep along the route", "trip-editor");
  await pressButton(page, "Open in…");
  await captureWithText(page, "GPX file", "trip-open-in");
  await pressButton(page, "Google Maps");
  await captureWithText(page, /Part 2/, "trip-open-in-parts");
  await pressButton(page, "Close");
  await pressButton(page, "Sleep along the route");
  await captureWithText(page, /places, in driving order/, "trip-sleep-along-route");
});

test("an offline edit and its conflict", async ({ openApp }) => {
  const member = await createMember();
  const tripId = await createTrip(member, "Atlantic surf coast", ATLANTIC_TOWNS);
  const page = await openApp(member, { path: "/trips" });
  await pressButton(page, "Atlantic surf coast");
  await page.locator("[data-testid=map][data-idle=true]").waitFor();
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await pressButton(page, "Stop 4");
  await pressButton(page, "Move down");
  await captureWithText(page, "Route unavailable", "trip-route-unavailable");
  await pressButton(page, "Back");
  await captureWithText(page, "1 change waiting to sync", "trips-offline");

  const trip = await getTrip(member.api, tripId);
  await saveTrip(member.api, tripId, { ...trip, name: "Surf coast", mutationId: randomUUID() });
  await page.unrouteAll();
  await captureWithText(page, "Both versions kept", "trips-conflict");
});

test("the editor on a narrow phone in German", async ({ openApp }) => {
  const member = await createMember();
  const tripId = await createTrip(member, "Von den Alpen an die Adria", ALPINE_TOWNS);
  const page = await openApp(member, { path: `/trips/${tripId}`, ...NARROW_GERMAN });
  await captureWithText(page, "Schlafen an der Route", "trip-editor-narrow");
  await pressButton(page, "Schlafen an der Route");
  await captureWithText(page, /Orte, in Fahrtrichtung/, "trip-sleep-along-route-narrow");
});
