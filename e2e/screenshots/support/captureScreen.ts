import { expect, type Locator, type Page } from "@playwright/test";

import { API_URL } from "../../support/addresses";
import { waitForNetworkIdle } from "../../support/requests";
import { findAccessibilityViolations } from "./accessibilityViolations";
import { applyDisplayVariant, DISPLAY_VARIANTS } from "./displayVariants";
import { findLayoutDefects } from "./layoutDefects";

const OUTPUT_DIRECTORY = "screenshots";
/** Covers an image's fade and a sheet's slide. */
const TRANSITION_DURATION_MS = 300;

interface CaptureOptions {
  /** The capture waits until this text is visible. */
  text?: string | RegExp;
  /** This element is scrolled to the top in every variant. */
  scrollTarget?: Locator;
}

/** Saves `screenshots/{name}.{variant}.png` for each display variant, and checks each of them. */
export async function captureScreen(
  page: Page,
  name: string,
  { text, scrollTarget }: CaptureOptions = {},
): Promise<void> {
  if (text) await page.getByText(text).filter({ visible: true }).first().waitFor();
  // Unlike its locator, the element can still be found after a change of language.
  const scrollElement = await scrollTarget?.elementHandle();

  // A change of language retries a failed request, which shows a skeleton until it fails again.
  const loadingIndicators = page.getByRole("progressbar");
  const maxIndicatorCount = await loadingIndicators.count();

  for (const variant of DISPLAY_VARIANTS) {
    const fileName = `${name}.${variant.name}.png`;
    await applyDisplayVariant(page, variant);
    await waitUntilDrawn(page);
    await expect(loadingIndicators.nth(maxIndicatorCount)).toBeHidden();
    if (scrollElement) {
      await scrollElement.evaluate((element) => {
        element.style.scrollMarginTop = "24px";
        element.scrollIntoView();
      });
      await waitUntilDrawn(page);
    }
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}`, animations: "disabled" });

    const defects = await findLayoutDefects(page);
    if (variant.name === variant.colorScheme) {
      defects.push(...(await findAccessibilityViolations(page)));
    }
    expect.soft(defects, `defects of ${fileName}`).toEqual([]);
  }
  await applyDisplayVariant(page);
}

async function waitUntilDrawn(page: Page): Promise<void> {
  await waitForNetworkIdle(page, `${API_URL}/media/`, TRANSITION_DURATION_MS);
  await expect(page.locator("[data-testid=map]:not([data-idle=true]):visible")).toHaveCount(0);
}
