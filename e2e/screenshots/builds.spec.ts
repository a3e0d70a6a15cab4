import { getBuild, listBuilds } from "@/lib/api/builds";
import { getMediaUrl } from "@/lib/api/media";

import { API_URL } from "../support/addresses";
import { addPhotos } from "../support/builds";
import { captureScreen, NARROW_GERMAN } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { createMember, signInTestLogin } from "../support/members";

const FEED_URL = `${API_URL}/builds?*`;

async function findSolvedQuestion() {
  const { api } = await signInTestLogin("member");
  const { items } = await listBuilds(api, { sort: "most_answered" });
  return getBuild(api, items.find((build) => build.acceptedAnswerId)!.id);
}

async function downloadDemoPhotos() {
  const { api } = await signInTestLogin("member");
  const { items } = await listBuilds(api, { category: "solar", sort: "most_answered", limit: 2 });
  const responses = await Promise.all(
    items.map(({ coverKey }) => fetch(getMediaUrl(API_URL, coverKey))),
  );
  return Promise.all(responses.map(async (response) => Buffer.from(await response.arrayBuffer())));
}

test("builds feed", async ({ openApp }) => {
  const page = await openApp("member");
  await expect(page.getByRole("button", { name: /\d+ answers?$/ }).first()).toBeVisible();
  await captureScreen(page, "builds-feed");

  await page.getByRole("button", { name: "Newest" }).click();
  await captureScreen(page, "builds-sort");
  await page.getByRole("button", { name: "Most answered" }).click();

  await page.getByRole("searchbox").fill("jacuzzi");
  await expect(page.getByText("No results")).toBeVisible();
  await captureScreen(page, "builds-no-results");
  await page.getByRole("button", { name: "Clear filters" }).click();

  await page.route(FEED_URL, () => {});
  await page.getByRole("button", { name: "Kitchen", exact: true }).click();
  await captureScreen(page, "builds-loading");

  await page.route(FEED_URL, (route) => route.abort());
  await page.getByRole("button", { name: "Heating", exact: true }).click();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "builds-error");
});

test("build detail", async ({ openApp }) => {
  const { id } = await findSolvedQuestion();
  const page = await openApp("member", { path: `/builds/${id}` });
  const acceptedTag = page.getByText("Accepted", { exact: true });
  await expect(acceptedTag).toBeVisible();
  await captureScreen(page, "build-detail");

  await page.getByRole("button", { name: /^Photo 1 of/ }).click();
  await captureScreen(page, "build-photo-viewer");
  await page.getByRole("button", { name: "Close" }).click();

  await page
    .getByRole("heading", { name: /\d+ answers/ })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, "build-answers");

  await page
    .getByRole("textbox", { name: "Your answer" })
    .fill("We had the same problem in Norway last winter.");
  await page.context().setOffline(true);
  await expect(page.getByRole("button", { name: "Send answer" })).toBeDisabled();
  await captureScreen(page, "build-offline");
});

test("build detail without access", async ({ openApp }) => {
  const { id } = await findSolvedQuestion();
  const page = await openApp("suspended-member", { path: `/builds/${id}` });
  await expect(page.getByText("Your account is suspended")).toBeVisible();
  await captureScreen(page, "build-suspended");

  await page.goto(`/builds/${crypto.randomUUID()}`);
  await expect(page.getByText("No longer available")).toBeVisible();
  await captureScreen(page, "build-removed");
});

test("build editor", async ({ openApp }) => {
  const page = await openApp(await createMember());
  await page.getByRole("button", { name: "Post a build" }).click();
  await captureScreen(page, "build-editor-empty");

  await page.getByRole("button", { name: "Post", exact: true }).click();
  await captureScreen(page, "build-editor-errors");

  await page.route(`${API_URL}/media`, (route) => route.abort(), { times: 1 });
  await page.getByRole("button", { name: "Solar", exact: true }).click();
  await page.getByRole("textbox", { name: "Title" }).fill("400 W on a home-made roof rack");
  await addPhotos(page, await downloadDemoPhotos());
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "build-editor-upload-failed");

  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Post a build" }).click();
  await expect(page.getByRole("button", { name: /^Photo \d, uploaded/ })).toHaveCount(2);
  await captureScreen(page, "build-editor-draft");

  await page.getByRole("button", { name: "Start over" }).click();
  await captureScreen(page, "build-editor-discard");
});

test("builds in German on a narrow phone", async ({ openApp }) => {
  const page = await openApp("guest", NARROW_GERMAN);
  const firstCard = page.getByRole("button", { name: /\d+ Antwort(en)?$/ }).first();
  await expect(firstCard).toBeVisible();
  await captureScreen(page, "builds-feed-de");

  await firstCard.click();
  await expect(page.getByRole("button", { name: "Antwort schreiben" })).toBeVisible();
  await captureScreen(page, "build-detail-de");
});
