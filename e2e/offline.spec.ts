import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { pressTab } from "./support/interactions";
import { disconnectApi } from "./support/stubApi";

const FIFTEEN_DAYS_MS = 15 * 24 * 60 * 60 * 1000;

function getFirstCard(page: Page) {
  return page.getByRole("button", { name: /\d+ answers?$/ }).first();
}

function getCoverWidth(page: Page) {
  return getFirstCard(page)
    .locator("img")
    .evaluateAll((images: HTMLImageElement[]) =>
      Math.max(...images.map((image) => image.naturalWidth)),
    );
}

async function restartOfflineAfterTwoWeeks(page: Page) {
  await disconnectApi(page);
  await page.clock.setSystemTime(Date.now() + FIFTEEN_DAYS_MS);
  await page.goto("/");
}

test("after two weeks offline, the feed still has its photos", async ({ openApp }) => {
  const page = await openApp("member");
  await expect.poll(() => getCoverWidth(page)).toBeGreaterThanOrEqual(800);

  await restartOfflineAfterTwoWeeks(page);

  await expect(page.getByText("You're offline")).toBeVisible();
  await expect.poll(() => getCoverWidth(page)).toBeGreaterThanOrEqual(800);
});

test("after two weeks offline, an opened post can still be read", async ({ openApp }) => {
  const page = await openApp("member");
  const answerField = page.getByRole("textbox", { name: "Your answer" });
  await getFirstCard(page).click();
  await answerField.waitFor();

  await restartOfflineAfterTwoWeeks(page);
  await getFirstCard(page).click();

  await expect(answerField).toBeVisible();
  await expect(page.getByText("Not on your phone yet")).toBeHidden();
});

test("after two weeks offline, the member is still signed in", async ({ openApp }) => {
  const page = await openApp("member");
  await getFirstCard(page).waitFor();

  await restartOfflineAfterTwoWeeks(page);
  await pressTab(page, "Profile");

  await expect(page.getByRole("button", { name: "Edit profile" })).toBeVisible();
});
