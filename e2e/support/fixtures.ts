import { getItemName, TOKEN_ITEM_NAME } from "@dev/browser/storageKeys";
import type { TestLoginName } from "@dev/devServerClient";
import { test as base, expect, type BrowserContextOptions, type Page } from "@playwright/test";

import type { Schemas } from "@/lib/api/types";

import { PREVIEW_URL } from "./addresses";
import { collectConsoleMessages } from "./consoleMessages";
import { signInTestLogin } from "./members";
import { trackRequests } from "./requests";
import { DEFAULT_INSETS, setSafeAreaInsets } from "./safeArea";

/** Metro's status page has the app's origin, so a test can add stubs there and then start the app. */
export const BLANK_PATH = "/status";

type AppUser = Schemas["Session"] | TestLoginName | "guest" | "fresh-install";

interface AppOptions extends BrowserContextOptions {
  /** A deep-link path, such as `/map` or `/builds/{id}`. */
  path?: string;
  /** Grants the location permission and fixes the device here. Without it, a request is denied. */
  position?: { lat: number; lon: number };
}

interface Fixtures {
  /** Starts the app on a new device. A second call is a second device. */
  openApp: (user: AppUser, options?: AppOptions) => Promise<Page>;
}

/** A test fails if one of its devices logs a console error or warning. */
export const test = base.extend<Fixtures>({
  openApp: async ({ browser }, runTest) => {
    const pages: Page[] = [];
    const consoleMessages: string[] = [];

    await runTest(async (user, { path = "/", position, ...contextOptions } = {}) => {
      const localStorage = await createStorageItems(user);
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
        permissions: position ? ["geolocation"] : [],
        geolocation: position && { latitude: position.lat, longitude: position.lon },
        ...contextOptions,
      });
      const page = await context.newPage();
      pages.push(page);
      collectConsoleMessages(page, consoleMessages);
      trackRequests(page);
      await setSafeAreaInsets(page, DEFAULT_INSETS);
      await page.goto(path);
      return page;
    });

    for (const page of pages) await page.context().close();
    expect(consoleMessages, "console errors and warnings").toEqual([]);
  },
});

async function createStorageItems(user: AppUser): Promise<{ name: string; value: string }[]> {
  // The app follows the emulated colour scheme, so one state can be captured in both themes.
  const settings = { name: getItemName("settings", "settings"), value: '{"appearance":"system"}' };
  if (user === "fresh-install") return [settings];
  if (user === "guest")
    return [settings, { name: getItemName("session", "isGuest"), value: "true" }];

  const session = typeof user === "string" ? await signInTestLogin(user) : user;
  return [
    settings,
    { name: TOKEN_ITEM_NAME, value: session.token },
    { name: getItemName("session", "account"), value: JSON.stringify(session.user) },
  ];
}

export { expect };
