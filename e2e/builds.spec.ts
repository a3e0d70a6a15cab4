import { randomBytes } from "node:crypto";

import type { Page } from "@playwright/test";
import sharp from "sharp";

import { createAnswer } from "@/lib/api/answers";
import { getBuild, listBuilds, setAcceptedAnswer } from "@/lib/api/builds";
import { getMediaUrl } from "@/lib/api/media";

import { API_URL } from "./support/addresses";
import { postQuestion } from "./support/builds";
import { expect, test } from "./support/fixtures";
import { enterText, pressButton } from "./support/interactions";
import { createMember } from "./support/members";
import { addPhotos, createPhoto } from "./support/photos";
import { completeProfileSetup, signInByMail } from "./support/signIn";

/** A 12-megapixel JPEG above the 5 MB upload limit, stored sideways as a phone stores a portrait. */
function createCameraPhoto(): Promise<Buffer> {
  const raw = { width: 4000, height: 3000, channels: 3 } as const;
  return sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 75 })
    .toBuffer();
}

async function getPhotoSize(key: string) {
  const response = await fetch(getMediaUrl(API_URL, key));
  const { width, height } = await sharp(await response.arrayBuffer()).metadata();
  return `${width}x${height}`;
}

async function postSolarQuestion(page: Page, title: string, photos: Buffer[]) {
  await page.getByRole("button", { name: "Post a build" }).click();
  await addPhotos(page, photos);
  await page.getByRole("textbox", { name: "Title" }).fill(title);
  await page.getByRole("switch", { name: "This is a question" }).click();
  await page.getByRole("button", { name: "Solar", exact: true }).click();
  await page.getByRole("button", { name: "Post", exact: true }).click();
  await expect(page.getByRole("heading", { name: title })).toBeVisible({ timeout: 60_000 });
}

test("acceptance 2: a Solar build with two photos tops the feed and the Solar chip", async ({
  openApp,
}) => {
  const title = "Two panels on a roof rack";
  const page = await openApp(await createMember());
  const firstCard = page.getByRole("button", { name: /\d+ answers?$/ }).first();

  await postSolarQuestion(page, title, [await createPhoto(), await createPhoto()]);
  await expect(page.getByRole("button", { name: "Photo 1 of 2" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("button", { name: title })).toBeInViewport({ ratio: 1 });
  await page.getByRole("button", { name: "Kitchen", exact: true }).click();
  await expect(firstCard).toContainText("Kitchen");
  await page.getByRole("button", { name: "Solar", exact: true }).click();
  await expect(firstCard).toContainText(title);
});

test("acceptance 3: the author accepts an answer, and another member cannot change it", async ({
  openApp,
}) => {
  const [author, answerer] = [await createMember(), await createMember({ displayName: "Sam" })];
  const { id } = await postQuestion(author, "Which fuse for the fridge?");
  await createAnswer(answerer.api, { postId: id, body: "15 A, close to the battery." });

  const authorPage = await openApp(author, { path: `/builds/${id}` });
  await authorPage.getByRole("button", { name: "Accept answer" }).click();
  await expect(authorPage.getByText("Accepted", { exact: true })).toBeVisible();

  const answererPage = await openApp(answerer, { path: `/builds/${id}` });
  await expect(answererPage.getByText("Accepted", { exact: true })).toBeVisible();
  await answererPage.getByRole("button", { name: "Answer by Sam" }).click();
  await expect(answererPage.getByRole("button", { name: "Edit" })).toBeVisible();
  await expect(answererPage.getByRole("button", { name: /accept/i })).toHaveCount(0);
  await expect(setAcceptedAnswer(answerer.api, id, null)).rejects.toMatchObject({ status: 403 });
});

test("a new member posts camera photos, gets an answer and accepts it", async ({ openApp }) => {
  test.slow();
  const title = "Series or parallel in winter?";
  const page = await openApp("fresh-install");
  await signInByMail(page);
  await completeProfileSetup(page, "Noor");
  const photo = await createCameraPhoto();
  expect(photo.length).toBeGreaterThan(5 * 1024 * 1024);

  await postSolarQuestion(page, title, [photo, photo]);

  const answerer = await createMember({ displayName: "Sam" });
  const answererPage = await openApp(answerer);
  await answererPage.getByRole("button", { name: title }).first().click();
  await answererPage
    .getByRole("textbox", { name: "Your answer" })
    .fill("Series starts charging earlier.");
  await answererPage.getByRole("button", { name: "Send answer" }).click();
  await expect(answererPage.getByRole("heading", { name: "1 answer" })).toBeVisible();

  const [{ id }] = (await listBuilds(answerer.api, { q: title })).items;
  await page.goto(`/builds/${id}`);
  await page.getByRole("button", { name: "Accept answer" }).click();
  await expect(page.getByText("Accepted", { exact: true })).toBeVisible();
  const { photoKeys } = await getBuild(answerer.api, id);
  expect(await Promise.all(photoKeys.map(getPhotoSize))).toEqual(["1536x2048", "1536x2048"]);
});

async function postOwnAnswer() {
  const member = await createMember({ displayName: "Sam" });
  const { id } = await postQuestion(member, "Where does the shunt go?");
  await createAnswer(member.api, { postId: id, body: "On the positive side." });
  return { member, path: `/builds/${id}` };
}

test("a member edits an answer", async ({ openApp }) => {
  const { member, path } = await postOwnAnswer();
  const page = await openApp(member, { path });

  await pressButton(page, "Answer by Sam");
  await pressButton(page, "Edit");
  await enterText(page, "Your answer", "On the negative side.");
  await pressButton(page, "Save");

  await expect(page.getByRole("heading", { name: "1 answer" })).toBeVisible();
  await expect(page.getByText("On the negative side.")).toBeVisible();
});

test("a member deletes an answer", async ({ openApp }) => {
  const { member, path } = await postOwnAnswer();
  const page = await openApp(member, { path });

  await pressButton(page, "Answer by Sam");
  await pressButton(page, "Delete");
  await page.getByLabel("Delete your answer?").getByRole("button", { name: "Delete" }).click();

  await expect(page.getByText("No answers yet")).toBeVisible();
});

test("a suspended member can open the reason in place of answering", async ({ openApp }) => {
  const { id } = await postQuestion(await createMember(), "Which roof fan?");
  const page = await openApp("suspended-member", { path: `/builds/${id}` });

  await pressButton(page, "See why");

  await expect(page.getByText("Reason: Repeated advertising")).toBeVisible();
});
