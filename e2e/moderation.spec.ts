import { getAccount } from "@/lib/api/account";
import { createAnswer } from "@/lib/api/answers";
import { deleteBuild, getBuild } from "@/lib/api/builds";

import { postQuestion } from "./support/builds";
import { searchEvents, submitMayEvent } from "./support/events";
import { expect, test } from "./support/fixtures";
import { pressButton } from "./support/interactions";
import { createMember } from "./support/members";
import { createReportedBuild, findQueueCard, moderateItem, openQueue } from "./support/moderation";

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

test("a third report hides a build", async ({ openApp }) => {
  const build = await createReportedBuild(await createMember(), "Catalogue awning", 2);
  const reporter = await createMember();
  const page = await openApp(reporter, { path: `/builds/${build.id}` });

  await pressButton(page, "More options");
  await pressButton(page, "Report");
  await page.getByRole("radio", { name: "Fake or misleading" }).click();
  await pressButton(page, "Send report");

  await expect(page.getByText("A moderator will take a look.")).toBeVisible();
  await expect(getBuild(reporter.api, build.id)).rejects.toMatchObject({ status: 404 });
});

test("dismissing the reports restores a hidden build", async ({ openApp }) => {
  const author = await createMember();
  const build = await createReportedBuild(author, "Disputed awning", 3);
  const page = await openApp("moderator", { path: "/profile" });
  await openQueue(page, "Reports");
  const card = await findQueueCard(page, build.title);

  await card.getByRole("button", { name: "Restore" }).click();

  await expect(card).toBeHidden();
  expect(await getBuild(author.api, build.id)).toMatchObject({ status: "visible" });
});

test("a moderator hides a build from its own screen", async ({ openApp }) => {
  const build = await postQuestion(await createMember(), "Cheap batteries here");
  const page = await openApp("moderator", { path: `/builds/${build.id}` });

  await pressButton(page, "More options");
  await pressButton(page, "Hide");
  await pressButton(page, "Spam or advertising");
  await pressButton(page, "Hide and notify");

  await expect(page.getByText("Hidden from other members")).toBeVisible();
});

test("a moderator suspends an author from the queue", async ({ openApp }) => {
  const author = await createMember({ displayName: "Quentin" });
  const build = await createReportedBuild(author, "Discount codes inside", 1);
  const page = await openApp("moderator", { path: "/profile" });
  await openQueue(page, "Reports");
  const card = await findQueueCard(page, build.title);

  await card.getByRole("button", { name: "Actions for Quentin" }).click();
  await pressButton(page, "Suspend");
  await pressButton(page, "Spam or advertising");
  await pressButton(page, "Suspend and notify");

  await expect(page.getByText("Account suspended")).toBeVisible();
  expect(await getAccount(author.api)).toMatchObject({ suspensionReason: "Spam or advertising." });
});

test("a moderator suspends a member from their profile", async ({ openApp }) => {
  const { user } = await createMember();
  const page = await openApp("moderator", { path: `/members/${user.id}` });

  await pressButton(page, "More options");
  await pressButton(page, "Suspend");
  await pressButton(page, "Offensive language");
  await pressButton(page, "Suspend and notify");

  await expect(page.getByText("Suspended", { exact: true })).toBeVisible();
});

test("a moderator lifts a suspension from the log", async ({ openApp }) => {
  const member = await createMember({ displayName: "Ulrike" });
  await moderateItem({
    action: "suspend",
    targetType: "user",
    targetId: member.user.id,
    reason: "Spam.",
  });
  const page = await openApp("moderator", { path: "/profile" });
  await pressButton(page, "Moderation");
  await pressButton(page, "Action log");

  const entry = page.getByRole("button", { name: "Member · Ulrike" }).locator("..");
  await entry.getByRole("button", { name: "Unsuspend" }).click();

  await expect(page.getByRole("button", { name: /Suspension lifted.*Ulrike/ })).toBeVisible();
  expect(await getAccount(member.api)).toMatchObject({ status: "active" });
});

test("a moderator still sees a reported build that its author deleted", async ({ openApp }) => {
  const author = await createMember({ displayName: "Xaver" });
  const build = await createReportedBuild(author, "Deposit first, viewing later", 1);
  await deleteBuild(author.api, build.id);
  const page = await openApp("moderator", { path: "/profile" });

  await openQueue(page, "Reports");

  await expect(await findQueueCard(page, "Xaver")).toContainText(build.title);
});

test("an answer's log entry opens its build", async ({ openApp }) => {
  const author = await createMember();
  const build = await postQuestion(author, "Which diesel heater?");
  const answer = await createAnswer(author.api, { postId: build.id, body: "Buy mine." });
  await moderateItem({
    action: "hide",
    targetType: "answer",
    targetId: answer.id,
    reason: "Spam.",
  });
  const page = await openApp("moderator", { path: "/profile" });
  await pressButton(page, "Moderation");
  await pressButton(page, "Action log");

  await pressButton(page, build.title);

  await expect(page.getByRole("heading", { name: build.title })).toBeVisible();
});
