import { ApiError, createNetworkError } from "./errors";
import type { Schemas } from "./types";

/** Rejects once `signal` aborts. On Android, Expo's `text()` can stay pending after an abort. */
export function readBody(response: Response, signal: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new Error("Request aborted while reading the body"));
    if (signal.aborted) return handleAbort();
    signal.addEventListener("abort", handleAbort);
    response.text().then(resolve, reject);
  });
}

/**
 * Accepts only what the API sends; anything else comes from a captive portal or a proxy. Throws an
 * `ApiError`, or a `SyntaxError` if `body` is malformed JSON.
 */
export function validateResponse({ ok, status, headers }: Response, body: string): Response {
  const contentType = headers.get("Content-Type") ?? "";
  if (contentType.startsWith("application/problem+json")) {
    const problem = JSON.parse(body) as Schemas["Problem"];
    if (typeof problem.code === "string") throw new ApiError(problem);
  }
  if (body === "" && [202, 204, 304].includes(status)) {
    return new Response(null, { status, headers });
  }
  if (ok && contentType.startsWith("application/json")) {
    // On Android, Expo's `text()` resolves with the partial body when the connection drops.
    JSON.parse(body);
    return new Response(body, { status, headers });
  }
  throw createNetworkError(`Unexpected response ${status} with Content-Type "${contentType}"`);
}
