import type { Page } from "@playwright/test";

import { test } from "../support/fixtures";
import { enterText, pressButton } from "../support/interactions";
import { createMember } from "../support/members";
import { captureScreen } from "./support/captureScreen";

function hideTestLogins(page: Page) {
  return page.addStyleTag({ content: "[data-testid=test-logins] { display: none }" });
}

test("sign-in by mail", async ({ openApp }) => {
  const page = await openApp("fresh-install");
  await hideTestLogins(page);
  await captureScreen(page, "auth-welcome", { text: "Continue with Google" });

  await pressButton(page, "Continue with email");
  await enterText(page, "Email address", `noor${Date.now() % 1000}@example.org`);
  await captureScreen(page, "auth-email");

  await pressButton(page, "Send link");
  await captureScreen(page, "auth-code", { text: "Check your email" });

  await enterText(page, "Sign-in code", "ABCDE-FGHJK");
  await pressButton(page, "Sign in");
  await captureScreen(page, "auth-code-error", { text: "That code is wrong" });
});

test("a sign-in link from another device", async ({ openApp }) => {
  const page = await openApp("guest", { path: "/sign-in?code=ABCDEFGHJK" });
  await captureScreen(page, "auth-link", { text: "Confirm your email" });
});

test("profile setup", async ({ openApp }) => {
  const page = await openApp(await createMember({ displayName: undefined }));
  await enterText(page, "Display name", "Noor");
  await captureScreen(page, "auth-profile-setup");
});

test("members' screens as a guest", async ({ openApp }) => {
  const page = await openApp("guest", { path: "/trips" });
  await captureScreen(page, "trips-guest", { text: "Plan your next trip" });

  await page.goto("/conversations");
  await captureScreen(page, "conversations-guest", { text: "Sign in to read your messages" });

  await page.goto("/profile");
  await hideTestLogins(page);
  await captureScreen(page, "profile-guest", { text: "Join the community" });

  await pressButton(page, "Sign in");
  await captureScreen(page, "auth-sign-in-sheet", { text: "Continue with Google" });
});
