import { expect, type Page } from "@playwright/test";

import { API_URL } from "./addresses";

async function readSignInCode(email: string): Promise<string> {
  const response = await fetch(`${API_URL}/dev/inbox/messages?to=${encodeURIComponent(email)}`);
  const { items } = (await response.json()) as { items: { text: string }[] };
  return items.at(0)?.text.match(/sign-in\?code=(\w+)/)?.[1] ?? "";
}

/** Signs in with a new address, from Welcome or the sign-in sheet, up to Profile setup. */
export async function signInByMail(page: Page): Promise<void> {
  const email = `${crypto.randomUUID()}@example.org`;
  await page.getByRole("button", { name: "Continue with email" }).click();
  await page.getByRole("textbox", { name: "Email address" }).fill(email);
  await page.getByRole("button", { name: "Send link" }).click();
  await expect.poll(() => readSignInCode(email)).not.toBe("");
  await page.getByRole("textbox", { name: "Sign-in code" }).fill(await readSignInCode(email));
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}

export async function completeProfileSetup(page: Page, displayName: string): Promise<void> {
  await page.getByRole("textbox", { name: /name/i }).fill(displayName);
  await page.getByRole("button", { name: "Join Vanfolk" }).click();
}
