import type { Page } from "@playwright/test";

import { createEvent } from "@/lib/api/events";
import { createModerationAction } from "@/lib/api/moderation";

import { captureScreen, NARROW_GERMAN } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { createMember, signInTestLogin, type Member } from "../support/members";
import { createReportedBuild, findQueueCard } from "../support/moderation";

async function captureAfterText(page: Page, text: string, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

async function submitEvent({ api }: Member, name: string) {
  const dates = { startDate: "2040-05-01", endDate: "2040-05-03" };
  const location = { venue: "Lakeside field", lat: 45.9, lon: 6.13, country: "FR" };
  const { id } = await createEvent(api, { name, kind: "meetup", ...dates, ...location });
  return { targetType: "event", targetId: id } as const;
}

test("moderation queues", async ({ openApp }) => {
  const page = await openApp("moderator", { path: "/moderation" });
  await captureAfterText(page, "Joined", "moderation-events");
  await page.getByRole("tab", { name: "Places" }).click();
  await captureAfterText(page, "Place ·", "moderation-places");
  await page.getByRole("button", { name: "Reject", exact: true }).first().click();
  await page.getByRole("button", { name: "Already listed" }).click();
  await captureScreen(page, "moderation-reason");
});

test("moderation reports and log", async ({ openApp }) => {
  const page = await openApp("moderator", { path: "/moderation" });
  await page.getByRole("tab", { name: "Reports" }).click();
  await captureAfterText(page, "Joined", "moderation-reports");
  await findQueueCard(page, "Duplicate photo");
  await captureScreen(page, "moderation-duplicate-photo");
  await page.mouse.wheel(0, -10_000);
  await findQueueCard(page, "Reporter");
  await captureScreen(page, "moderation-conversation");
  await page.getByRole("button", { name: "Action log" }).click();
  await captureAfterText(page, "Unsuspend", "moderation-log");
});

test("moderation states", async ({ openApp }) => {
  const page = await openApp("moderator", { path: "/moderation" });
  await expect(page.getByRole("group").first()).toBeVisible();
  await page.route("**/moderation/places", () => {});
  await page.getByRole("tab", { name: "Places" }).click();
  await captureScreen(page, "moderation-loading");

  const counts = { eventCount: 3, placeCount: 3, reportedItemCount: 0 };
  await page.route("**/moderation/reports", (route) =>
    route.fulfill({ json: { items: [], nextCursor: null, counts } }),
  );
  await page.getByRole("tab", { name: "Reports" }).click();
  await captureAfterText(page, "All done", "moderation-empty");

  await page.context().setOffline(true);
  await page.getByRole("tab", { name: "Events" }).click();
  await captureAfterText(page, "You're offline", "moderation-offline");
});

test("moderation without the role", async ({ openApp }) => {
  const page = await openApp("member", { path: "/moderation" });
  await captureAfterText(page, "That didn't load", "moderation-error");
});

test("moderation in German", async ({ openApp }) => {
  const page = await openApp("moderator", { ...NARROW_GERMAN, path: "/moderation" });
  await captureAfterText(page, "Dabei seit", "moderation-events-de");
  await page.getByRole("tab", { name: "Meldungen" }).click();
  await captureAfterText(page, "Verwerfen", "moderation-reports-de");
});

test("report", async ({ openApp }) => {
  const { user } = await signInTestLogin("second-member");
  const { api } = await createMember();
  const { data } = await api.GET("/builds", { params: { query: { authorId: user.id } } });
  const page = await openApp("member", { path: `/builds/${data?.items[0].id}` });
  await page.getByRole("button", { name: "More options" }).click();
  await page.getByRole("button", { name: "Report" }).click();
  await page.getByRole("button", { name: "Send report" }).click();
  await captureAfterText(page, "Choose one.", "report-invalid");
  await page.getByRole("radio", { name: "Fake or misleading" }).click();
  await captureScreen(page, "report");
});

test("notifications", async ({ openApp }) => {
  const page = await openApp("member", { path: "/notifications" });
  await captureAfterText(page, "answered your post", "notifications");
});

test("notifications and submissions from empty to moderated", async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member, { path: "/submissions" });
  await captureAfterText(page, "Nothing submitted yet", "submissions-empty");
  await page.goto("/notifications");
  await captureAfterText(page, "No notifications yet", "notifications-empty");

  const { api } = await signInTestLogin("moderator");
  await createModerationAction(api, {
    action: "approve",
    ...(await submitEvent(member, "Annecy Lake Weekend")),
  });
  await createModerationAction(api, {
    action: "reject",
    reason: "Already listed.",
    ...(await submitEvent(member, "Alpine Van Days")),
  });
  await submitEvent(member, "Winter Campfire Night");
  await createReportedBuild(member, "Folding table for the sliding door", 3);
  await captureAfterText(page, "Your build was hidden", "notifications-moderated");
  await page.goto("/submissions");
  await captureAfterText(page, "Winter Campfire Night", "submissions");
});
