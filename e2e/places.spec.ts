import { expect, test } from "./support/fixtures";
import { createMember } from "./support/members";
import { addPhotos, createPhoto } from "./support/photos";
import { createApprovedPlace, getNearbyRows, moveNorth, waitForMap } from "./support/places";

// Each test has its own part of the Icelandic highlands, far from the demo places.

test("acceptance 6: Nearby lists the 3 km place first", async ({ openApp }) => {
  const position = { lat: 64.6, lon: -19.5 };
  await createApprovedPlace({ name: "Far ford", type: "park", ...moveNorth(position, -12_000) });
  await createApprovedPlace({ name: "Near hut", type: "sleep", ...moveNorth(position, 3_000) });

  const page = await openApp("guest", { path: "/map", position });
  await waitForMap(page);

  await expect(getNearbyRows(page).nth(0)).toContainText("Near hut3.0 km");
  await expect(getNearbyRows(page).nth(1)).toContainText("Far ford12.0 km");
});

test("acceptance 7: without permission, centre on me links to settings", async ({ openApp }) => {
  const page = await openApp("guest", { path: "/map" });
  await waitForMap(page);
  await expect(page.getByRole("button", { name: "Allow location" })).toBeVisible();

  await page.getByRole("button", { name: "Centre on me" }).click();

  await expect(page.getByText("Location access is off")).toBeVisible();
  await expect(page.getByRole("button", { name: "Open settings" })).toBeVisible();
  await page.getByRole("button", { name: "Cancel" }).click();
  await expect(page.getByText("From the map centre")).toBeVisible();
  await expect(getNearbyRows(page).first()).toBeVisible();
});

test("acceptance 8: a favourite is listed offline and reaches a second device", async ({
  openApp,
}) => {
  const position = { lat: 64.9, lon: -18 };
  await createApprovedPlace({ name: "Warm spring", type: "explore", ...position });
  const member = await createMember();
  const page = await openApp(member, { path: "/map", position });
  await waitForMap(page);
  await page.getByRole("button", { name: /Warm spring/ }).click();
  await expect(page.getByRole("button", { name: "Write a review" })).toBeVisible();
  await waitForMap(page);

  await page.context().setOffline(true);
  await page.getByRole("button", { name: "Add to favourites" }).click();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByRole("button", { name: /Favourites/ }).click();

  await expect(page.getByRole("button", { name: /Warm spring/ })).toBeVisible();
  await expect(page.getByRole("status").filter({ hasText: "You're offline" })).toBeVisible();

  const sync = page.waitForResponse((response) => response.request().method() === "PUT");
  await page.context().setOffline(false);
  await sync;
  await page.close();
  const secondPage = await openApp(member, { path: "/profile" });
  await secondPage.getByRole("button", { name: /Favourites/ }).click();

  await expect(secondPage.getByRole("button", { name: /Warm spring/ })).toBeVisible();
});

test("a tapped pin leads to its place, which a member reviews", async ({ openApp }) => {
  const position = { lat: 65.1, lon: -16.8 };
  await createApprovedPlace({ name: "Crater rim", type: "explore", ...position });
  const page = await openApp(await createMember(), { path: "/map", position });
  await waitForMap(page);
  await expect(getNearbyRows(page).first()).toContainText("Crater rim");

  await (await waitForMap(page)).click();
  await page.getByRole("button", { name: "Details" }).click();
  await page.getByRole("button", { name: "Write a review" }).click();
  await page.getByRole("radio", { name: "4 stars" }).click();
  await page.getByRole("textbox", { name: "What was it like?" }).fill("Windy, and worth it.");
  await page.getByRole("button", { name: "Post review" }).click();

  await expect(page.getByText("1 review", { exact: true })).toBeVisible();
  await expect(page.getByText("Windy, and worth it.")).toBeVisible();
});

test("a place added by pasted coordinates is pending, and only its submitter sees it", async ({
  openApp,
}) => {
  const position = { lat: 64.25, lon: -18.5 };
  await createApprovedPlace({ name: "Old quarry", type: "park", ...moveNorth(position, 60) });
  const page = await openApp(await createMember(), { path: "/map", position });
  await waitForMap(page);
  await page.getByRole("button", { name: "Add place" }).click();

  await page.getByRole("button", { name: /Choose the position/ }).click();
  await page.getByRole("searchbox").fill(`64°15'00.0"N 18°30'00.0"W`);
  await page.getByRole("button", { name: /64\.25/ }).click();
  await page.getByRole("button", { name: "Use this position" }).click();
  await expect(page.getByText("“Old quarry” is 60 m from here.")).toBeVisible();
  await page.getByRole("textbox", { name: "Name" }).fill("Quarry meadow");
  await page.getByRole("button", { name: "Sleep", exact: true }).click();
  await page.getByRole("button", { name: "Send for review" }).click();
  await expect(page.getByRole("heading", { name: "Quarry meadow" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(getNearbyRows(page).first()).toContainText(/Quarry meadow.*Pending review/);
  await page.close();
  const guestPage = await openApp("guest", { path: "/map", position });
  await waitForMap(guestPage);
  await expect(getNearbyRows(guestPage).first()).toContainText("Old quarry");
});

test("a downloaded country can be searched and read offline", async ({ openApp }) => {
  const description = "Gravel behind the fish factory.";
  await createApprovedPlace({
    name: "Fjord jetty",
    type: "sleep",
    description,
    lat: 66.05,
    lon: -23.15,
  });
  const page = await openApp(await createMember(), { path: "/map" });
  await waitForMap(page);
  await page.getByRole("button", { name: "Offline maps" }).click();
  await page.getByRole("button", { name: "Download a country" }).click();
  await page.getByRole("button", { name: "Iceland" }).click();
  await expect(page.getByRole("button", { name: "Update Iceland" })).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Search the map" }).click();
  await page.getByRole("searchbox").fill("fjord jetty");
  await page.getByRole("button", { name: /Fjord jetty/ }).click();
  await page.getByRole("button", { name: "Details" }).click();

  await expect(page.getByText(description)).toBeVisible();
});

test("a moderator corrects a place's name and adds photos", async ({ openApp }) => {
  const { id } = await createApprovedPlace({ name: "Lava feild", type: "park", lat: 65, lon: -16 });
  const page = await openApp("moderator", { path: `/places/${id}` });
  await page.getByRole("button", { name: "More options" }).click();
  await page.getByRole("button", { name: "Edit", exact: true }).click();

  await page.getByRole("textbox", { name: "Name" }).fill("Lava field");
  await addPhotos(page, [await createPhoto(), await createPhoto()]);
  await page.getByRole("button", { name: "Save", exact: true }).click();

  await expect(page.getByRole("heading", { name: "Lava field" })).toBeVisible();
  await expect(page.getByText("1 / 2")).toBeVisible();
});
