import type { Locator, Page } from "@playwright/test";

import { sizes } from "@/constants/theme";
import german from "@/locales/de";
import english from "@/locales/en";

const CONTROL_SELECTOR =
  "input, textarea, [role=button], [role=link], [role=radio], [role=switch], [role=tab]";
/** react-native-web gives this attribute to each outermost `Text`. */
const TEXT_SELECTOR = "[dir=auto]:not(input, textarea)";

/** Members' text may end in an ellipsis; the app's own may not. */
const APP_TEXTS = new Set(listStrings([english, german]));

/** Describes each small touch target and each text that is clipped, truncated or split in a word. */
export async function findLayoutDefects(page: Page): Promise<string[]> {
  const controls = locateExposedElements(page, CONTROL_SELECTOR);
  const texts = locateExposedElements(page, TEXT_SELECTOR);
  const truncatedTexts = await texts.evaluateAll(findTruncatedTexts);
  const defectsByKind = {
    "small target": await controls.evaluateAll(findSmallTargets, sizes.touchTarget),
    "clipped text": await texts.evaluateAll(findClippedTexts),
    "split word": await texts.evaluateAll(findSplitWords),
    "truncated text": truncatedTexts.filter((text) => APP_TEXTS.has(text)),
  };
  return Object.entries(defectsByKind).flatMap(([kind, defects]) =>
    [...new Set(defects)].map((defect) => `${kind}: ${defect}`),
  );
}

/** Omits the screens that another screen or a sheet covers. */
function locateExposedElements(page: Page, selector: string): Locator {
  return page.locator(`:is(${selector}):not([aria-hidden=true] *):visible`);
}

function listStrings(value: object | string): string[] {
  return typeof value === "string" ? [value] : Object.values(value).flatMap(listStrings);
}

// The functions below run in the browser, so they cannot refer to anything else in this file.

function findSmallTargets(controls: HTMLElement[], minSize: number): string[] {
  return controls
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
    .map(({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
      [ariaLabel ?? textContent, `${offsetWidth}×${offsetHeight}`].join(", "),
    );
}

function findTruncatedTexts(texts: HTMLElement[]): string[] {
  return texts
    .filter((text) => getComputedStyle(text).textOverflow === "ellipsis")
    .filter((text) => text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight)
    .map(({ textContent }) => textContent);
}

function findClippedTexts(texts: HTMLElement[]): string[] {
  const AXES = [
    { start: "left", end: "right", overflow: "overflowX" },
    { start: "top", end: "bottom", overflow: "overflowY" },
  ] as const;

  return texts
    .filter((text) =>
      AXES.some(({ start, end, overflow }) => {
        const box = text.getBoundingClientRect();
        for (let parent = text.parentElement; parent; parent = parent.parentElement) {
          const mode = getComputedStyle(parent)[overflow];
          if (mode === "auto" || mode === "scroll") return false;
          const frame = parent.getBoundingClientRect();
          const isOutside = box[start] < frame[start] - 1 || box[end] > frame[end] + 1;
          if (mode !== "visible" && isOutside) return true;
        }
        return false;
      }),
    )
    .map(({ textContent }) => textContent);
}

/** Skips texts with a web or email address, which may break anywhere. */
function findSplitWords(texts: HTMLElement[]): string[] {
  const textNodes = texts.flatMap((text) =>
    /https:|@/.test(text.textContent)
      ? []
      : Array.from(text.childNodes).filter((node) => node instanceof Text),
  );
  return textNodes.flatMap((node) =>
    Array.from(node.data.matchAll(/[\p{L}\d€][\p{L}\d,]*/gu))
      .filter(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return new Set(Array.from(range.getClientRects(), ({ top }) => top)).size > 1;
      })
      .map(([word]) => word),
  );
}
