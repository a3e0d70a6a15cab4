import type { Page, Route } from "@playwright/test";

import type { Schemas } from "@/lib/api/types";

import { API_URL } from "./addresses";

type Problem = Pick<Schemas["Problem"], "status" | "code">;
type StubResponse = "pending" | { problem: Problem } | { json: object };

const IN_FLIGHT_DURATION_MS = 1000;

export const SERVER_ERROR: StubResponse = { problem: { status: 500, code: "internal_error" } };

/**
 * Responds in place of the API to each request whose path and query match `pattern`. Resolves to a
 * function that changes the response, also for the requests that are pending.
 */
export async function stubApi(
  page: Page,
  pattern: RegExp,
  initialResponse: StubResponse,
): Promise<(response: StubResponse) => Promise<void>> {
  const pendingRoutes: Route[] = [];
  let response = initialResponse;

  async function handleRoute(route: Route): Promise<void> {
    if (response === "pending") return void pendingRoutes.push(route);
    if ("json" in response) return route.fulfill(response);
    const { problem } = response;
    const contentType = "application/problem+json";
    return route.fulfill({ status: problem.status, contentType, json: { ...problem, detail: "" } });
  }

  await page.route(
    ({ origin, pathname, search }) => origin === API_URL && pattern.test(pathname + search),
    handleRoute,
  );
  return async (nextResponse) => {
    response = nextResponse;
    await Promise.all(pendingRoutes.splice(0).map(handleRoute));
  };
}

/** Takes the device offline. The preview's own files, which a phone has in its bundle, still load. */
export async function disconnectApi(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  // A response that is already in flight would mark the app as online again.
  await page.waitForTimeout(IN_FLIGHT_DURATION_MS);
  await page.evaluate(() => {
    Object.defineProperty(navigator, "onLine", { value: false });
    window.dispatchEvent(new Event("offline"));
  });
}

/** Lets a pending request outlast the app's timeout, from the next page load. */
export async function disableRequestTimeout(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const sendRequest = window.fetch;
    window.fetch = (input, init) => sendRequest(input, { ...init, signal: null });
  });
}
