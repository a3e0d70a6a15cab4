import type { Page } from "@playwright/test";

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name }).first().click();
}

export function pressTab(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("tab", { name }).click();
}

export function enterText(page: Page, label: string | RegExp, text: string): Promise<void> {
  return page.getByRole("textbox", { name: label }).fill(text);
}
