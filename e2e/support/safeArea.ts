import type { CDPSession, Page } from "@playwright/test";

export const DEFAULT_INSETS = { top: 47, bottom: 34 };

/** An override ends with the session that set it. */
const sessionsByPage = new WeakMap<Page, CDPSession>();

export async function setSafeAreaInsets(page: Page, insets: typeof DEFAULT_INSETS): Promise<void> {
  const session = sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
}
