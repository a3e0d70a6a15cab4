import type { Page } from "@playwright/test";

import { listBuilds } from "@/lib/api/builds";

import { captureScreen, NARROW_GERMAN } from "../support/captureScreen";
import { moderateEvent, submitEvent } from "../support/events";
import { expect, test } from "../support/fixtures";
import { createMember, signInTestLogin } from "../support/members";
import { createReportedBuild, findQueueCard, openQueue } from "../support/moderation";

async function captureAfterText(page: Page, text: string, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

test("moderation of submissions", async ({ openApp }) => {
  const page = await openApp("moderator", { path: "/profile" });
  await openQueue(page, "Events");
  await captureAfterText(page, "Joined", "moderation-events");
  await page.getByRole("tab", { name: "Places" }).click();
  await captureAfterText(page, "Place ·", "moderation-places");
  await page.getByRole("button", { name: "Reject", exact: true }).first().click();
  await page.getByRole("button", { name: "Already listed" }).click();
  await captureScreen(page, "moderation-reason");
});

test("moderation of reports", async ({ openApp }) => {
  const page = await openApp("moderator", { path: "/profile" });
  await openQueue(page, "Reports");
  await findQueueCard(page, "Duplicate photo");
  await captureScreen(page, "moderation-duplicate-photo");
  await findQueueCard(page, "Keep hidden");
  await captureScreen(page, "moderation-auto-hidden");
  await page.getByRole("button", { name: "Action log" }).click();
  await captureAfterText(page, "Reason:", "moderation-log");
});

test("moderation states", async ({ openApp }) => {
  const page = await openApp("moderator", { path: "/profile" });
  const counts = { eventCount: 3, placeCount: 3, reportedItemCount: 0 };
  const emptyQueue = { items: [], nextCursor: null, counts };
  const problem = { status: 500, code: "internal_error", detail: "" };
  await page.route("**/moderation/places", () => {});
  await page.route("**/moderation/reports", (route) => route.fulfill({ json: emptyQueue }));
  await page.route("**/moderation/actions", (route) =>
    route.fulfill({ status: 500, json: problem }),
  );

  await openQueue(page, "Places");
  await captureScreen(page, "moderation-loading");
  await page.getByRole("tab", { name: "Reports" }).click();
  await captureAfterText(page, "All done", "moderation-empty");
  await page.getByRole("button", { name: "Action log" }).click();
  await captureAfterText(page, "That didn't load", "moderation-log-error");
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("tab", { name: /^\d+ Events/ }).click();
  await expect(page.getByRole("group").first()).toBeVisible();
  await page.context().setOffline(true);
  await captureAfterText(page, "You're offline", "moderation-offline");
});

test("moderation in German", async ({ openApp }) => {
  const page = await openApp("moderator", { ...NARROW_GERMAN, path: "/profile" });
  await openQueue(page, "Meldungen");
  const card = await findQueueCard(page, "Ausgeblendet lassen");
  await card.getByRole("button", { name: "Ausgeblendet lassen" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "moderation-reports-de");
});

test("report", async ({ openApp }) => {
  const { api, user } = await signInTestLogin("second-member");
  const { items } = await listBuilds(api, { authorId: user.id });
  const page = await openApp("member", { path: `/builds/${items[0].id}` });
  await page.getByRole("button", { name: "More options" }).click();
  await page.getByRole("button", { name: "Report" }).click();
  await page.getByRole("button", { name: "Send report" }).click();
  await captureAfterText(page, "Choose one.", "report-invalid");
  await page.getByRole("radio", { name: "Fake or misleading" }).click();
  await captureScreen(page, "report");
});

test("notifications and submissions", async ({ openApp }) => {
  const page = await openApp("member", { path: "/profile" });
  await page.getByRole("button", { name: "Notifications" }).click();
  await captureAfterText(page, "answered your post", "notifications");
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("button", { name: "My submissions" }).click();
  await captureAfterText(page, "Rejected", "submissions");
});

test("notifications and submissions of a new member", async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member, { path: "/profile" });
  await page.getByRole("button", { name: "My submissions" }).click();
  await captureAfterText(page, "Nothing submitted yet", "submissions-empty");
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("button", { name: "Notifications" }).click();
  await captureAfterText(page, "No notifications yet", "notifications-empty");

  const event = await submitEvent(member, { name: "Alpine Van Days" });
  await moderateEvent(event.id, "reject", "Already listed.");
  await createReportedBuild(member, "Folding table for the sliding door", 3);
  await captureAfterText(page, "Your build was hidden", "notifications-moderated");
});
