import { createBuild } from "@/lib/api/builds";

import { API_URL } from "../support/addresses";
import { expect, test } from "../support/fixtures";
import { enterText, pressButton } from "../support/interactions";
import { createMember } from "../support/members";
import { moderateItem } from "../support/moderation";
import { addPhotos } from "../support/photos";
import { disconnectApi } from "../support/stubApi";
import { captureScreen } from "./support/captureScreen";
import { downloadDemoPhotos, findBuildPath, uploadDemoPhotos } from "./support/demoData";

test("builds feed", async ({ openApp }) => {
  const page = await openApp("member");
  await captureScreen(page, "builds", { text: / ago$/ });

  await pressButton(page, "Newest");
  await captureScreen(page, "builds-sort");
  await pressButton(page, "Most answered");

  await page.getByRole("searchbox").fill("jacuzzi");
  await captureScreen(page, "builds-no-results", { text: "No results" });
});

test("build detail", async ({ openApp }) => {
  const page = await openApp("member", { path: await findBuildPath() });
  await captureScreen(page, "build", { text: /^Accepted$/ });

  await pressButton(page, /^Photo 1 of/);
  await captureScreen(page, "build-photo-viewer");
  await pressButton(page, "Close");

  await enterText(page, "Your answer", "We had the same problem.");
  await captureScreen(page, "build-answers", {
    scrollTarget: page.getByRole("heading", { name: /\d+ answers/ }),
  });
});

test("build detail as a guest", async ({ openApp }) => {
  const page = await openApp("guest", { path: await findBuildPath() });
  await captureScreen(page, "build-guest", { text: "Write an answer" });
});

test("build detail as a suspended member", async ({ openApp }) => {
  const page = await openApp("suspended-member", { path: await findBuildPath() });
  await captureScreen(page, "build-suspended", { text: "Your account is suspended" });
});

test("an own question", async ({ openApp }) => {
  const author = await createMember();
  const { id } = await createBuild(author.api, {
    title: "Which fuse for 400 W of solar?",
    body: "Two panels in series and four metres of cable.",
    category: "solar",
    isQuestion: true,
    photoKeys: await uploadDemoPhotos(author),
  });
  const page = await openApp(author, { path: `/builds/${id}` });
  await captureScreen(page, "build-no-answers", { scrollTarget: page.getByText("No answers yet") });

  await enterText(page, "Your answer", "The manual says 15 A.");
  await pressButton(page, "Send answer");
  await captureScreen(page, "build-accept-answer", {
    scrollTarget: page.getByRole("button", { name: "Accept answer" }),
  });

  await pressButton(page, "Answer by Robin");
  await captureScreen(page, "build-answer-menu");
  await pressButton(page, "Edit");
  await enterText(page, "Your answer", "The manual says 20 A.");
  await captureScreen(page, "build-answer-editor");
  await pressButton(page, "Close");
  await captureScreen(page, "build-answer-editor-unsaved", { text: "Discard changes?" });

  await moderateItem({
    action: "hide",
    targetType: "post",
    targetId: id,
    reason: "Someone else's photo.",
  });
  await page.goto(`/builds/${id}`);
  await captureScreen(page, "build-hidden", { text: "Hidden from other members" });
});

test("build editor", async ({ openApp }) => {
  const page = await openApp(await createMember());
  await pressButton(page, "Post a build");
  await captureScreen(page, "build-editor");

  await pressButton(page, /^Post$/);
  await captureScreen(page, "build-editor-invalid");

  await pressButton(page, "Add photos");
  await captureScreen(page, "build-editor-photo-source");
  await pressButton(page, "Close");

  await page.route(`${API_URL}/media`, (route) => route.abort(), { times: 1 });
  await pressButton(page, /^Solar$/);
  await enterText(page, "Title", "400 W on a home-made roof rack");
  await addPhotos(page, await downloadDemoPhotos());
  await captureScreen(page, "build-editor-upload-failed", {
    text: "Retry",
    scrollTarget: page.getByText("2 / 10"),
  });

  await pressButton(page, "Close");
  await pressButton(page, "Post a build");
  await expect(page.getByRole("button", { name: /^Photo \d, uploaded/ })).toHaveCount(2);
  await captureScreen(page, "build-editor-draft");

  await disconnectApi(page);
  await captureScreen(page, "build-editor-offline", { text: "You're offline" });

  await pressButton(page, "Start over");
  await captureScreen(page, "build-editor-discard");
});
