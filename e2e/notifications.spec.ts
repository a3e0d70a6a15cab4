import { createAnswer } from "@/lib/api/answers";

import { postQuestion } from "./support/builds";
import { expect, test } from "./support/fixtures";
import { pressButton } from "./support/interactions";
import { createMember, type Member } from "./support/members";

async function answerQuestionOf(author: Member) {
  const build = await postQuestion(author, "Which fuse size?");
  const answerer = await createMember({ displayName: "Ines" });
  await createAnswer(answerer.api, { postId: build.id, body: "Use 30 A." });
}

test("an answer adds a badge to the bell of a running app", async ({ openApp }) => {
  const author = await createMember();
  const page = await openApp(author, { path: "/map" });
  await page.getByRole("button", { name: "Notifications", exact: true }).waitFor();

  await answerQuestionOf(author);

  await expect(page.getByRole("button", { name: "Notifications, 1 unread" })).toBeVisible();
});

test("a notification opens its answer", async ({ openApp }) => {
  const author = await createMember();
  await answerQuestionOf(author);
  const page = await openApp(author);

  await pressButton(page, "Notifications");
  await pressButton(page, "Ines answered your post");

  await expect(page.getByText("Use 30 A.")).toBeVisible();
});

test("opening the inbox clears the badge", async ({ openApp }) => {
  const author = await createMember();
  await answerQuestionOf(author);
  const page = await openApp(author);

  await pressButton(page, "Notifications, 1 unread");
  await page.getByText("Ines answered your post").waitFor();
  await pressButton(page, "Back");

  await expect(page.getByRole("button", { name: "Notifications", exact: true })).toBeVisible();
});
