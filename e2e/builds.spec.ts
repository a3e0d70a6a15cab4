import { randomBytes } from "node:crypto";

import type { Page } from "@playwright/test";
import sharp from "sharp";

import { createAnswer } from "@/lib/api/answers";
import { getBuild, listBuilds, setAcceptedAnswer } from "@/lib/api/builds";
import { getMediaUrl } from "@/lib/api/media";

import { API_URL } from "./support/addresses";
import { addPhotos, postQuestion } from "./support/builds";
import { expect, test } from "./support/fixtures";
import { createMember, createPhoto } from "./support/members";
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
  const [author, helper] = [await createMember(), await createMember({ displayName: "Sam" })];
  const { id } = await postQuestion(author, "Which fuse for the fridge?");
  await createAnswer(helper.api, { postId: id, body: "15 A, close to the battery." });

  const authorPage = await openApp(author, { path: `/builds/${id}` });
  await authorPage.getByRole("button", { name: "Accept answer" }).click();
  await expect(authorPage.getByText("Accepted", { exact: true })).toBeVisible();

  const helperPage = await openApp(helper, { path: `/builds/${id}` });
  await expect(helperPage.getByText("Accepted", { exact: true })).toBeVisible();
  await helperPage.getByRole("button", { name: "Answer by Sam" }).click();
  await expect(helperPage.getByRole("button", { name: "Edit" })).toBeVisible();
  await expect(helperPage.getByRole("button", { name: /accept/i })).toHaveCount(0);
  await expect(setAcceptedAnswer(helper.api, id, null)).rejects.toMatchObject({ status: 403 });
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

  const helper = await createMember({ displayName: "Sam" });
  const helperPage = await openApp(helper);
  await helperPage.getByRole("button", { name: title }).first().click();
  await helperPage
    .getByRole("textbox", { name: "Your answer" })
    .fill("Series starts charging earlier.");
  await helperPage.getByRole("button", { name: "Send answer" }).click();
  await expect(helperPage.getByRole("heading", { name: "1 answer" })).toBeVisible();

  const [{ id }] = (await listBuilds(helper.api, { q: title })).items;
  await page.goto(`/builds/${id}`);
  await page.getByRole("button", { name: "Accept answer" }).click();
  await expect(page.getByText("Accepted", { exact: true })).toBeVisible();
  const { photoKeys } = await getBuild(helper.api, id);
  expect(await Promise.all(photoKeys.map(getPhotoSize))).toEqual(["1536x2048", "1536x2048"]);
});

test("a member edits and then deletes an answer", async ({ openApp }) => {
  const member = await createMember({ displayName: "Sam" });
  const { id } = await postQuestion(member, "Where does the shunt go?");
  await createAnswer(member.api, { postId: id, body: "On the positive side." });
  const page = await openApp(member, { path: `/builds/${id}` });

  await page.getByRole("button", { name: "Answer by Sam" }).click();
  await page.getByRole("button", { name: "Edit" }).click();
  await page.getByRole("textbox", { name: "Your answer" }).fill("On the negative side.");
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Answer by Sam" }).click();
  await expect(page.getByText("On the negative side.")).toBeVisible();

  await page.getByRole("button", { name: "Delete" }).click();
  await page
    .getByRole("dialog", { name: "Delete your answer?" })
    .getByRole("button", { name: "Delete" })
    .click();
  await expect(page.getByText("No answers yet")).toBeVisible();
});
