import { getAccount } from "@/lib/api/account";
import { createAnswer } from "@/lib/api/answers";
import { getBuild } from "@/lib/api/builds";

import { postQuestion } from "./support/builds";
import { searchEvents, submitMayEvent } from "./support/events";
import { expect, test } from "./support/fixtures";
import { createMember } from "./support/members";
import { createReportedBuild, findQueueCard, openQueue } from "./support/moderation";

test("acceptance 5: a submitted event is pending and invisible to others until it is approved", async ({
  openApp,
}) => {
  const name = "Lantern Gathering";
  const submitterPage = await openApp(await createMember(), { path: "/events" });
  await submitMayEvent(submitterPage, name);
  await expect(submitterPage.getByText("Pending review").last()).toBeVisible();
  const otherPage = await openApp(await createMember(), { path: "/events" });
  await searchEvents(otherPage, name);
  await expect(otherPage.getByText("No results")).toBeVisible();

  const moderatorPage = await openApp("moderator", { path: "/profile" });
  await openQueue(moderatorPage, "Events");
  const card = await findQueueCard(moderatorPage, name);
  await card.getByRole("button", { name: "Approve" }).click();
  await expect(card).toBeHidden();

  // Another spelling avoids the cached result of the first search.
  await searchEvents(otherPage, name.toLowerCase());
  await expect(otherPage.getByRole("button", { name })).toBeVisible();
});

test("a third report hides a build, and dismissing the reports restores it", async ({
  openApp,
}) => {
  const build = await createReportedBuild(await createMember(), "Disputed awning", 2);
  const reporter = await createMember();
  const page = await openApp(reporter, { path: `/builds/${build.id}` });
  await page.getByRole("button", { name: "More options" }).click();
  await page.getByRole("button", { name: "Report" }).click();
  await page.getByRole("radio", { name: "Fake or misleading" }).click();
  await page.getByRole("textbox", { name: "Details" }).fill("This is a catalogue photo.");
  await page.getByRole("button", { name: "Send report" }).click();
  await expect(page.getByText("A moderator will take a look.")).toBeVisible();
  await expect(getBuild(reporter.api, build.id)).rejects.toMatchObject({ status: 404 });

  const moderatorPage = await openApp("moderator", { path: "/profile" });
  await openQueue(moderatorPage, "Reports");
  const card = await findQueueCard(moderatorPage, "This is a catalogue photo.");
  await card.getByRole("button", { name: "Dismiss" }).click();

  await expect(card).toBeHidden();
  expect(await getBuild(reporter.api, build.id)).toMatchObject({ status: "visible" });
});

test("a moderator suspends an author from the queue and lifts it from the log", async ({
  openApp,
}) => {
  const author = await createMember({ displayName: "Quentin" });
  const build = await createReportedBuild(author, "Discount codes inside", 1);
  const page = await openApp("moderator", { path: "/profile" });
  await openQueue(page, "Reports");
  const card = await findQueueCard(page, build.title);

  await card.getByRole("button", { name: "Actions for Quentin" }).click();
  await page.getByRole("button", { name: "Suspend" }).click();
  await page.getByRole("button", { name: "Spam or advertising" }).click();
  await page.getByRole("button", { name: "Suspend and notify" }).click();
  await expect(page.getByText("Account suspended")).toBeVisible();
  expect(await getAccount(author.api)).toMatchObject({ suspensionReason: "Spam or advertising." });

  await page.getByRole("button", { name: "Action log" }).click();
  const entry = page.getByRole("button", { name: "Member · Quentin" }).locator("..");
  await entry.getByRole("button", { name: "Unsuspend" }).click();
  await expect(page.getByRole("button", { name: "Suspension lifted" }).first()).toBeVisible();
  expect(await getAccount(author.api)).toMatchObject({ status: "active" });
});

test("an answer appears behind the bell at once and is read after opening the inbox", async ({
  openApp,
}) => {
  const author = await createMember();
  const build = await postQuestion(author, "Which fuse size?");
  const page = await openApp(author);
  const bellWithoutBadge = page.getByRole("button", { name: "Notifications", exact: true });
  await expect(bellWithoutBadge).toBeVisible();

  const answerer = await createMember({ displayName: "Ines" });
  await createAnswer(answerer.api, { postId: build.id, body: "Use 30 A." });

  await page.getByRole("button", { name: "Notifications, 1 unread" }).click();
  await page.getByRole("button", { name: "Ines answered your post" }).click();
  await expect(page.getByText("Use 30 A.")).toBeVisible();
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(bellWithoutBadge).toBeVisible();
});
