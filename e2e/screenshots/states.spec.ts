import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { listBuilds } from "@/lib/api/builds";

import { API_URL } from "../support/addresses";
import { BLANK_PATH, expect, test } from "../support/fixtures";
import { pressButton, pressTab } from "../support/interactions";
import { signInTestLogin } from "../support/members";
import { waitForNetworkIdle } from "../support/requests";
import { disableRequestTimeout, disconnectApi, SERVER_ERROR, stubApi } from "../support/stubApi";
import { captureScreen } from "./support/captureScreen";
import { DATA_SCREENS, type DataScreen } from "./support/dataScreens";

const EMPTY_PAGE = {
  items: [],
  nextCursor: null,
  counts: { eventCount: 0, placeCount: 0, reportedItemCount: 0 },
};

async function openScreen(page: Page, { path, buttonNames = [] }: DataScreen) {
  await page.goto(typeof path === "string" ? path : await path());
  for (const buttonName of buttonNames) await pressButton(page, buttonName);
}

function captureState(page: Page, { name, scrollText }: DataScreen, state: string, text?: string) {
  const scrollTarget = scrollText ? page.getByText(scrollText) : undefined;
  return captureScreen(page, `${name}-${state}`, { text, scrollTarget });
}

for (const screen of DATA_SCREENS) {
  const { name, requestPattern, emptyTitle, login = "member" } = screen;

  test(`${name} while its data is missing`, async ({ openApp }) => {
    const page = await openApp(login, { path: BLANK_PATH });
    await disableRequestTimeout(page);
    const setResponse = await stubApi(page, requestPattern, "pending");
    await openScreen(page, screen);
    await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
    await captureState(page, screen, "loading");

    await setResponse(SERVER_ERROR);
    await captureState(page, screen, "error", "That didn't load");

    await disconnectApi(page);
    await captureState(page, screen, "offline", "Not on your phone yet");
  });

  test(`${name} offline with a cache`, async ({ openApp }) => {
    const page = await openApp(login, { path: BLANK_PATH });
    await openScreen(page, screen);
    await page.getByRole("heading").first().waitFor();
    await waitForNetworkIdle(page, API_URL, 1000);
    await disconnectApi(page);
    await captureState(page, screen, "offline-cached", "You're offline");
  });

  test(`${name} without content`, async ({ openApp }) => {
    const page = await openApp(login, { path: BLANK_PATH });
    if (emptyTitle) {
      await stubApi(page, requestPattern, { json: EMPTY_PAGE });
      await openScreen(page, screen);
      await captureState(page, screen, "empty", emptyTitle);
    } else {
      await page.goto(`/${name}s/${randomUUID()}`);
      await captureState(page, screen, "removed", "No longer available");
    }
  });
}

test("the next page of a list", async ({ openApp }) => {
  const member = await signInTestLogin("member");
  const page = await openApp(member, { path: BLANK_PATH });
  await disableRequestTimeout(page);
  await stubApi(page, /^\/builds$/, {
    json: await listBuilds(member.api, { sort: "most_answered", limit: 1 }),
  });
  const setResponse = await stubApi(page, /^\/builds\?cursor/, "pending");
  await page.goto("/builds");
  await captureScreen(page, "builds-next-page-loading", { text: / · / });

  await setResponse(SERVER_ERROR);
  await captureScreen(page, "builds-next-page-error", { scrollTarget: page.getByText("Retry") });
});

test("a render error", async ({ page }) => {
  await page.goto("/settings");
  await pressTab(page, "System");
  await stubApi(page, /^\/builds/, { json: { ...EMPTY_PAGE, items: [{}] } });
  await page.goto("/builds");
  await captureScreen(page, "crash", { text: "Something broke" });
});
