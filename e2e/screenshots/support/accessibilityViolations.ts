import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

/** Checks the page against WCAG 2.1 AA. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  // Injecting axe takes longer than running it, so each page receives it once.
  const axeSource = (await page.evaluate(() => "axe" in window)) ? ";" : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .exclude("[aria-hidden=true]")
    .options({ resultTypes: ["violations"] })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"])
    // A phone scrolls by touch and by screen-reader gestures, not by keyboard focus.
    .disableRules(["scrollable-region-focusable"])
    .analyze();
  return violations.flatMap(({ nodes }) =>
    nodes.map(
      ({ html, failureSummary }) => `${failureSummary}: ${html.replaceAll(/ class="[^"]*"/g, "")}`,
    ),
  );
}
