import type { Page } from "@playwright/test";

import { captureScreen, NARROW_GERMAN } from "../support/captureScreen";
import { test } from "../support/fixtures";
import { createMember } from "../support/members";

function hideTestLogins(page: Page) {
  return page.addStyleTag({ content: "[data-testid=test-logins] { display: none }" });
}

test("sign-in by mail", async ({ openApp }) => {
  const page = await openApp("fresh-install");
  await page.getByRole("button", { name: "Continue with Google" }).waitFor();
  await captureScreen(page, "auth-welcome-test-logins");
  await hideTestLogins(page);
  await captureScreen(page, "auth-welcome");

  await page.getByRole("button", { name: "Continue with email" }).click();
  await page
    .getByRole("textbox", { name: "Email address" })
    .fill(`noor${Date.now() % 1000}@example.org`);
  await captureScreen(page, "auth-email");

  await page.getByRole("button", { name: "Send link" }).click();
  await page.getByRole("textbox", { name: "Sign-in code" }).fill("ABCDE-FGHJK");
  await page.getByRole("button", { name: "Sign in" }).click();
  await page.getByText("That code is wrong").waitFor();
  await captureScreen(page, "auth-code-error");
});

test("profile setup", async ({ openApp }) => {
  const page = await openApp(await createMember({ displayName: undefined }));
  await page.getByRole("textbox", { name: "Display name" }).fill("Noor");
  await captureScreen(page, "auth-profile-setup");
});

test("guest", async ({ openApp }) => {
  const page = await openApp("guest", { path: "/profile" });
  await hideTestLogins(page);
  await page.getByRole("button", { name: "Sign in" }).waitFor();
  await captureScreen(page, "auth-guest-profile");

  await page.getByRole("button", { name: "Sign in" }).click();
  await page.getByRole("button", { name: "Continue with Google" }).waitFor();
  await captureScreen(page, "auth-sign-in-sheet");
});

test("narrow German welcome", async ({ openApp }) => {
  const page = await openApp("fresh-install", NARROW_GERMAN);
  await hideTestLogins(page);
  await page.getByRole("button", { name: "Google" }).waitFor();
  await captureScreen(page, "auth-welcome-narrow");
});
