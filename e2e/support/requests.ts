import type { Page, Request } from "@playwright/test";

const activeRequestsByPage = new WeakMap<Page, Set<Request>>();

export function trackRequests(page: Page): void {
  const requests = new Set<Request>();
  activeRequestsByPage.set(page, requests);
  page.on("request", (request) => requests.add(request));
  page.on("requestfinished", (request) => requests.delete(request));
  page.on("requestfailed", (request) => requests.delete(request));
  // A reload ends the previous document's requests without an event.
  page.on("domcontentloaded", () => requests.clear());
}

/** Resolves once no request whose address starts with `urlPrefix` has run for `durationMs`. */
export async function waitForNetworkIdle(
  page: Page,
  urlPrefix: string,
  durationMs: number,
): Promise<void> {
  const isMatch = (request: Request): boolean => request.url().startsWith(urlPrefix);
  let hasFinishedRequest;
  const handleFinish = (request: Request): void => {
    if (isMatch(request)) hasFinishedRequest = true;
  };
  page.on("requestfinished", handleFinish);
  do {
    hasFinishedRequest = false;
    await page.evaluate(
      () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 })),
    );
    await page.waitForTimeout(durationMs);
  } while (hasFinishedRequest || [...(activeRequestsByPage.get(page) ?? [])].some(isMatch));
  page.off("requestfinished", handleFinish);
}
