import type { Page } from "@playwright/test";

import { DEFAULT_INSETS, setSafeAreaInsets } from "../../support/safeArea";

/** A phone's size and system settings. */
export interface DisplayVariant {
  name: string;
  colorScheme: "dark" | "light";
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  fontScale: number;
  locale: string;
}

const DEFAULT_VARIANT: DisplayVariant = {
  name: "dark",
  colorScheme: "dark",
  viewport: { width: 390, height: 844 },
  insets: DEFAULT_INSETS,
  fontScale: 1,
  locale: "en-GB",
};

export const DISPLAY_VARIANTS: DisplayVariant[] = [
  DEFAULT_VARIANT,
  { ...DEFAULT_VARIANT, name: "light", colorScheme: "light" },
  {
    ...DEFAULT_VARIANT,
    name: "narrow",
    viewport: { width: 320, height: 640 },
    insets: { top: 24, bottom: 24 },
    locale: "de-DE",
  },
  { ...DEFAULT_VARIANT, name: "large-text", fontScale: 2 },
];

/** Changes the settings under the running app, which keeps its state. */
export async function applyDisplayVariant(
  page: Page,
  { colorScheme, viewport, insets, fontScale, locale }: DisplayVariant = DEFAULT_VARIANT,
): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await setSafeAreaInsets(page, insets);
  await page.evaluate(
    (settings) => {
      document.documentElement.style.setProperty("--font-scale", String(settings.fontScale));
      visualViewport?.dispatchEvent(new Event("resize"));
      if (navigator.languages[0] === settings.locale) return;
      // The app reads the language when it returns to the foreground.
      Object.defineProperty(navigator, "languages", {
        value: [settings.locale],
        configurable: true,
      });
      document.dispatchEvent(new Event("visibilitychange"));
    },
    { fontScale, locale },
  );
}
