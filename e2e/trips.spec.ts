import { readFile } from "node:fs/promises";

import { getTrip } from "@/lib/api/trips";

import { expect, test } from "./support/fixtures";
import { createMember } from "./support/members";
import { createApprovedPlace, waitForMap } from "./support/places";
import { addStopBySearch, ALPINE_TOWNS, createTrip } from "./support/trips";

test("acceptance 9: a trip with 3 stops exports 3 rtept elements in stop order", async ({
  openApp,
}) => {
  const page = await openApp(await createMember(), { path: "/trips" });
  await page.getByRole("button", { name: "Plan a trip" }).click();
  for (const town of ["Innsbruck", "Salzburg", "Graz"]) await addStopBySearch(page, town);
  await expect(page.getByTestId("route-total")).toHaveText(/^about \d+\skm/);

  await page.getByRole("button", { name: "Open in…" }).click();
  const downloadEvent = page.waitForEvent("download");
  await page.getByRole("button", { name: "GPX file" }).click();

  const download = await downloadEvent;
  const gpx = await readFile(await download.path(), "utf8");
  const names = [...gpx.matchAll(/<rtept lat=".+" lon=".+">\s*<name>(.*)<\/name>/g)].map(
    ([, name]) => name,
  );
  expect(names).toEqual(["Innsbruck", "Salzburg", "Graz"]);
  expect(download.suggestedFilename()).toBe("Innsbruck trip.gpx");
});

test("acceptance 10: with routing unreachable, a new stop gives straight lines and a message", async ({
  openApp,
}) => {
  const member = await createMember();
  const tripId = await createTrip(member, "Alps", ALPINE_TOWNS.slice(0, 2));
  const page = await openApp(member, { path: `/trips/${tripId}` });
  await expect(page.getByTestId("route-total")).toBeVisible();
  await page.route("**/route", (route) => route.abort());

  await addStopBySearch(page, "Salzburg");

  await expect(page.getByText("Route unavailable")).toBeVisible();
  await expect(
    page.getByLabel("Map of the trip, with straight lines between the stops"),
  ).toBeVisible();
  await expect(page.getByTestId("route-total")).toBeHidden();
  await expect(page.getByRole("button", { name: "Open in…" })).toBeEnabled();
});

test("dragging a stop's handle reorders the saved trip", async ({ openApp }) => {
  const member = await createMember();
  const tripId = await createTrip(member, "Alps", ALPINE_TOWNS.slice(0, 3));
  const page = await openApp(member, { path: `/trips/${tripId}` });
  const handles = page.getByTestId("drag-handle");
  await waitForMap(page);
  await handles.first().hover();
  const target = (await handles.nth(1).boundingBox())!;

  await page.mouse.down();
  // During a drag the legs are hidden, which leaves the total.
  await expect(page.getByText(/km · /)).toHaveCount(1);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 10 });
  // The second stop moves up once the list has processed the drag.
  await expect
    .poll(async () => (await handles.nth(1).boundingBox())?.y)
    .toBeLessThan(target.y - target.height);
  await page.mouse.up();

  await expect
    .poll(async () => (await getTrip(member.api, tripId)).stops.map(({ label }) => label))
    .toEqual(["Innsbruck", "München", "Bolzano"]);
});

test("Add to trip appends a place to the chosen trip", async ({ openApp }) => {
  const member = await createMember();
  const tripId = await createTrip(member, "Alps", ALPINE_TOWNS.slice(0, 2));
  const place = await createApprovedPlace({ name: "Top hut", type: "park", lat: 47, lon: 11.5 });
  const page = await openApp(member, { path: `/places/${place.id}` });

  await page.getByRole("button", { name: "Add to trip" }).click();
  await page.getByRole("button", { name: /^Alps/ }).click();

  await expect
    .poll(async () => (await getTrip(member.api, tripId)).stops.at(-1)?.refId)
    .toBe(place.id);
});

test("a place of a downloaded trip corridor becomes a stop offline", async ({ openApp }) => {
  await createApprovedPlace({ name: "Pass meadow", type: "sleep", lat: 65.27, lon: -14.2 });
  const member = await createMember();
  const tripId = await createTrip(member, "East fjords", [
    ["Egilsstaðir", 65.265, -14.395],
    ["Seyðisfjörður", 65.26, -14.01],
  ]);
  const page = await openApp(member, { path: `/trips/${tripId}` });
  await page.getByRole("button", { name: /Download for offline/ }).click();
  await expect(page.getByText(/1 place ·/)).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole("button", { name: "Sleep along the route" }).click();
  await page.getByRole("button", { name: "Add Pass meadow to the trip" }).click();

  await expect(page.getByLabel("Stop 2: Pass meadow")).toBeVisible();
});
