import { deleteBuild } from "@/lib/api/builds";
import { listModerationQueue } from "@/lib/api/moderation";

import { submitEvent } from "../support/events";
import { test } from "../support/fixtures";
import { pressButton, pressTab } from "../support/interactions";
import { createMember, signInTestLogin } from "../support/members";
import { createReportedBuild, moderateItem, openQueue } from "../support/moderation";
import { stubApi } from "../support/stubApi";
import { captureScreen } from "./support/captureScreen";
import { findListingPath } from "./support/demoData";

test("moderation of submissions", async ({ openApp }) => {
  const page = await openApp("moderator", { path: "/profile" });
  await openQueue(page, "Events");
  await captureScreen(page, "moderation-events", { text: "Joined" });

  await pressTab(page, "Places");
  await captureScreen(page, "moderation-places", { text: "Place ·" });

  await pressButton(page, /^Reject$/);
  await pressButton(page, "Already listed");
  await captureScreen(page, "moderation-reason");
});

test("moderation of reports", async ({ openApp }) => {
  const author = await createMember({ displayName: "Victor" });
  await deleteBuild(
    author.api,
    (await createReportedBuild(author, "Cheap lithium, deposit first", 1)).id,
  );
  const moderator = await signInTestLogin("moderator");
  const queue = await listModerationQueue(moderator.api, "reports", undefined);
  const itemsByName = {
    "duplicate-photo": queue.items.find(({ reports }) => reports[0].photoMatch),
    "auto-hidden": queue.items.find(({ isHidden }) => isHidden),
    dealer: queue.items.find(({ reports }) => reports[0].reason === "possible_dealer"),
    "deleted-item": queue.items.find(({ reports }) => reports[0].deletedItem),
  };

  for (const [name, item] of Object.entries(itemsByName)) {
    const page = await openApp(moderator, { path: "/profile" });
    await stubApi(page, /^\/moderation\/reports/, { json: { ...queue, items: [item] } });
    await openQueue(page, "Reports");
    await captureScreen(page, `moderation-${name}`, { text: "Joined" });
  }
});

test("action log", async ({ openApp }) => {
  const page = await openApp("moderator", { path: "/profile" });
  await pressButton(page, "Moderation");
  await pressButton(page, "Action log");
  await captureScreen(page, "moderation-log", { text: "Reason:" });
});

test("report", async ({ openApp }) => {
  const page = await openApp("moderator", { path: await findListingPath() });
  await pressButton(page, "More options");
  await captureScreen(page, "moderation-item-menu");

  await pressButton(page, "Report");
  await pressButton(page, "Send report");
  await captureScreen(page, "report-invalid", { text: "Choose one." });

  await page.getByRole("radio", { name: "Fake or misleading" }).click();
  await captureScreen(page, "report");
});

test("notifications", async ({ openApp }) => {
  const page = await openApp("member");
  await stubApi(page, /^\/notifications\/read/, "pending");
  await pressButton(page, "Notifications");
  await captureScreen(page, "notifications", { text: "answered your post" });
});

test("notifications of moderation decisions", async ({ openApp }) => {
  const member = await createMember();
  const { id } = await submitEvent(member, { name: "Alpine Van Days" });
  await moderateItem({
    action: "reject",
    targetType: "event",
    targetId: id,
    reason: "Already listed.",
  });
  await createReportedBuild(member, "Folding table for the sliding door", 3);
  const page = await openApp(member);
  await stubApi(page, /^\/notifications\/read/, "pending");
  await pressButton(page, "Notifications");
  await captureScreen(page, "notifications-moderated", { text: "Your build was hidden" });
});

test("submissions", async ({ openApp }) => {
  const page = await openApp("member", { path: "/profile" });
  await pressButton(page, "My submissions");
  await captureScreen(page, "submissions", { text: "Rejected" });
});
