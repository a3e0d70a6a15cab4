import { expect, type Locator, type Page } from "@playwright/test";

import { createModerationAction, createReport } from "@/lib/api/moderation";
import type { Schemas } from "@/lib/api/types";

import { postQuestion } from "./builds";
import { createMember, signInTestLogin, type Member } from "./members";

export async function moderateItem(input: Schemas["ModerationActionInput"]): Promise<void> {
  await createModerationAction((await signInTestLogin("moderator")).api, input);
}

/** Posts a build and has `reporterCount` new members report it. */
export async function createReportedBuild(
  author: Member,
  title: string,
  reporterCount: number,
): Promise<Schemas["Build"]> {
  const build = await postQuestion(author, title);
  for (let index = 0; index < reporterCount; index++) {
    const reporter = await createMember();
    await createReport(reporter.api, { targetType: "post", targetId: build.id, reason: "spam" });
  }
  return build;
}

/** Opens a moderation queue from the Profile tab. */
export async function openQueue(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name: "Moderation" }).click();
  await page.getByRole("tab", { name: new RegExp(`^\\d+ ${name}`) }).click();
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
