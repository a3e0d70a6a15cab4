import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const OUTPUT_DIRECTORY = "screenshots";
/** Covers an image's fade, a sheet's slide and the map's redraw after a theme change. */
const TRANSITION_DURATION_MS = 500;

/** The options of `openApp` for the narrowest supported phone in the longest language. */
export const NARROW_GERMAN = { viewport: { width: 320, height: 640 }, locale: "de-DE" };

/** Saves `screenshots/{name}-light.png` and `-dark.png`, and checks the screen against WCAG. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await waitForVisibleImages(page);
  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-${colorScheme}.png` });
  }
  expect.soft(await findViolations(page), `accessibility of ${name}`).toEqual([]);
}

async function waitForVisibleImages(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    Array.from(document.images).every((image) => {
      const { top, bottom, left, right } = image.getBoundingClientRect();
      const isOnScreen = bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
      return image.complete || !isOnScreen;
    }),
  );
}

async function findViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"])
    // A phone scrolls by touch and by screen-reader gestures, not by keyboard focus.
    .disableRules(["scrollable-region-focusable"])
    .analyze();
  return violations.flatMap(({ help, nodes }) =>
    nodes.map(({ html }) => `${help}: ${html.replaceAll(/ class="[^"]*"/g, "")}`),
  );
}
