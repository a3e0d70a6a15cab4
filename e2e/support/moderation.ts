import { expect, type Locator, type Page } from "@playwright/test";

import { createBuild } from "@/lib/api/builds";
import { createReport } from "@/lib/api/moderation";
import type { Schemas } from "@/lib/api/types";

import { createMember, uploadPhoto, type Member } from "./members";

/** Posts a build and has `reporterCount` new members report it. */
export async function createReportedBuild(
  author: Member,
  title: string,
  reporterCount: number,
): Promise<Schemas["Build"]> {
  const photoKeys = [await uploadPhoto(author)];
  const build = await createBuild(author.api, { title, category: "other", photoKeys });
  for (let index = 0; index < reporterCount; index++) {
    const reporter = await createMember();
    await createReport(reporter.api, { targetType: "post", targetId: build.id, reason: "spam" });
  }
  return build;
}

/** Scrolls the open queue, which mounts only the cards near the viewport, to the card with `text`. */
export async function findQueueCard(page: Page, text: string): Promise<Locator> {
  const card = page.getByRole("group").filter({ hasText: text }).first();
  await page.mouse.move(10, 400);
  await expect(async () => {
    if (!(await card.isVisible())) await page.mouse.wheel(0, 400);
    await expect(card).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await card.evaluate((element) => element.scrollIntoView());
  return card;
}
