import { DEFAULT_POSITION } from "@dev/defaultPosition";

import { BLANK_PATH, test } from "../support/fixtures";
import { pressButton } from "../support/interactions";
import { createMember } from "../support/members";
import { disableRequestTimeout, disconnectApi, SERVER_ERROR, stubApi } from "../support/stubApi";
import { captureScreen } from "./support/captureScreen";

const MAP_OPTIONS = { path: "/map", position: DEFAULT_POSITION };

test("map", async ({ openApp }) => {
  const page = await openApp("member", MAP_OPTIONS);
  await captureScreen(page, "map", { text: /\d km/ });

  await pressButton(page, /^Nearby/);
  await captureScreen(page, "map-nearby");

  await pressButton(page, "Filters");
  await pressButton(page, "Water");
  await captureScreen(page, "map-filters");
  await pressButton(page, "Clear");

  await pressButton(page, "Search the map");
  await captureScreen(page, "map-search");

  await page.getByRole("searchbox").fill("xqzzy");
  await captureScreen(page, "map-search-no-results", { text: "Nothing found" });

  await page.getByRole("searchbox").fill("annecy");
  await captureScreen(page, "map-search-results", { text: /, France$/ });

  await page
    .getByRole("button", { name: /Annecy/ })
    .last()
    .click();
  await captureScreen(page, "map-selection", { text: "Navigate" });
});

test("map without places in view", async ({ openApp }) => {
  const page = await openApp(await createMember(), MAP_OPTIONS);
  await pressButton(page, "Favourites");
  await captureScreen(page, "map-no-results", { text: "No favourites to show" });
});

test("map without location permission", async ({ openApp }) => {
  const page = await openApp("guest", { path: "/map" });
  await captureScreen(page, "map-europe", { text: /\d km/ });

  await pressButton(page, "Centre on me");
  await captureScreen(page, "map-location-denied", { text: "Location access is off" });
});

test("map while its places are missing", async ({ openApp }) => {
  const page = await openApp("member", { ...MAP_OPTIONS, path: BLANK_PATH });
  await disableRequestTimeout(page);
  const setResponse = await stubApi(page, /^\/places/, "pending");
  await page.goto("/map");
  await captureScreen(page, "map-loading", { text: "Loading places" });

  await setResponse(SERVER_ERROR);
  await captureScreen(page, "map-error", { text: "Places didn't load. Retry" });

  await disconnectApi(page);
  await captureScreen(page, "map-offline", { text: "No matching places are saved" });
});
