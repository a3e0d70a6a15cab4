import { API_URL } from "../support/addresses";
import { test } from "../support/fixtures";
import { captureScreen } from "./support/captureScreen";
import { findBuildPath, findEventPath, findListingPath, findPlacePath } from "./support/demoData";

test("the server's pages", async ({ page }) => {
  const pathsByName = {
    "share-build": `/share${await findBuildPath()}`,
    "share-event": `/share${await findEventPath()}`,
    "share-place": `/share${await findPlacePath()}`,
    "share-listing": `/share${await findListingPath()}`,
    "share-removed": `/share/builds/${crypto.randomUUID()}`,
    "sign-in": "/sign-in?code=ABCDEFGHJK",
    rules: "/rules",
    privacy: "/privacy",
  };

  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(API_URL + path);
    await captureScreen(page, `web-${name}`);
  }
});
