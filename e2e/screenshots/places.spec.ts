import { DEFAULT_POSITION } from "@dev/defaultPosition";
import type { Page } from "@playwright/test";

import { captureScreen, NARROW_GERMAN } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { getNearbyRows, waitForMap } from "../support/places";

const MAP_OPTIONS = { path: "/map", position: DEFAULT_POSITION };

async function captureMap(page: Page, name: string) {
  await waitForMap(page);
  await captureScreen(page, name);
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name }).first().click();
}

test("map", async ({ openApp }) => {
  const page = await openApp("member", MAP_OPTIONS);
  await expect(getNearbyRows(page).first()).toBeVisible();
  await captureMap(page, "map");

  await pressButton(page, /^Nearby/);
  await captureMap(page, "map-nearby");

  await pressButton(page, "Filters");
  await pressButton(page, "Water");
  await captureScreen(page, "map-filters");
  await pressButton(page, "Clear");

  await pressButton(page, "Search the map");
  await page.getByRole("searchbox").fill("annecy");
  await expect(page.getByRole("button", { name: /Annecy/ }).first()).toBeVisible();
  await captureScreen(page, "map-search");

  await page
    .getByRole("button", { name: /Annecy/ })
    .last()
    .click();
  await captureMap(page, "map-selection");
});

test("place detail", async ({ openApp }) => {
  const page = await openApp("member", MAP_OPTIONS);
  await getNearbyRows(page).first().click();
  await expect(page.getByRole("heading", { name: "Reviews" })).toBeVisible();
  await captureMap(page, "place-detail");

  await page.getByRole("button", { name: /^Coordinates/ }).scrollIntoViewIfNeeded();
  await captureMap(page, "place-reviews");

  await pressButton(page, /Write a review|Edit your review/);
  await page.getByRole("radio", { name: "4 stars" }).click();
  await captureScreen(page, "review-editor");
});

test("add place", async ({ openApp }) => {
  const page = await openApp("member", MAP_OPTIONS);
  await pressButton(page, "Add place");
  await pressButton(page, /Choose the position/);
  await pressButton(page, "Use my current position");
  await expect(page.getByRole("button", { name: "Use this position" })).toBeEnabled();
  await captureMap(page, "position-picker");

  await pressButton(page, "Use this position");
  await captureMap(page, "place-editor");

  await page.getByRole("textbox", { name: /Weight limit/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, "place-editor-facts");
});

test("favourites and offline maps", async ({ openApp }) => {
  const page = await openApp("member", { path: "/profile" });
  await pressButton(page, /Favourites/);
  await expect(page.getByRole("button", { name: "Remove from favourites" }).first()).toBeVisible();
  await captureScreen(page, "favourites");

  await pressButton(page, "Back");
  await pressButton(page, /Offline maps/);
  await captureScreen(page, "offline-maps-empty");

  await pressButton(page, "Download a country");
  await pressButton(page, "France");
  await expect(page.getByRole("button", { name: "Update France" })).toBeVisible();
  await captureScreen(page, "offline-maps");

  await pressButton(page, "Back");
  await page.getByRole("tab", { name: "Map" }).click();
  await expect(getNearbyRows(page).first()).toBeVisible();
  await captureMap(page, "map-europe");

  await page.context().setOffline(true);
  await expect(page.getByText("Showing only places saved on your phone")).toBeVisible();
  await captureMap(page, "map-offline");
});

test("places on a narrow phone in German", async ({ openApp }) => {
  const page = await openApp("member", { path: "/map", ...NARROW_GERMAN });
  await expect(getNearbyRows(page).first()).toBeVisible();
  await captureMap(page, "map-narrow");

  await getNearbyRows(page).first().click();
  await page.getByText("Max. Aufenthalt").scrollIntoViewIfNeeded();
  await captureMap(page, "place-detail-narrow");
});
