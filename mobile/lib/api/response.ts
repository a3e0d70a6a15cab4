import { ApiError, createNetworkError } from "./errors";
import type { Schemas } from "./types";

/**
 * Reads the whole body and accepts only what the API sends; anything else comes from a captive
 * portal or a proxy. On Android, Expo's fetch returns a partial body when the connection drops, so
 * this also rejects an incomplete photo and malformed JSON.
 */
export async function readResponse(response: Response, signal: AbortSignal): Promise<Response> {
  const { ok, status, headers } = response;
  const contentType = headers.get("Content-Type") ?? "";
  if (ok && contentType === "image/jpeg") {
    const photo = await rejectOnAbort(response.arrayBuffer(), signal);
    if (photo.byteLength < Number(headers.get("Content-Length"))) {
      throw createNetworkError(`Photo ends after ${photo.byteLength} bytes`);
    }
    return new Response(photo, { status, headers });
  }

  const body = await rejectOnAbort(response.text(), signal);
  if (contentType.startsWith("application/problem+json")) {
    const problem = JSON.parse(body) as Schemas["Problem"];
    if (typeof problem.code === "string") throw new ApiError(problem);
  }
  if (body === "" && [202, 204, 304].includes(status)) {
    return new Response(null, { status, headers });
  }
  if (ok && contentType.startsWith("application/json")) {
    JSON.parse(body);
    return new Response(body, { status, headers });
  }
  throw createNetworkError(`Unexpected response ${status} with Content-Type "${contentType}"`);
}

/** On Android, reading a body can stay pending after an abort. */
function rejectOnAbort<Body>(body: Promise<Body>, signal: AbortSignal): Promise<Body> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new Error("Request aborted while reading the body"));
    if (signal.aborted) handleAbort();
    signal.addEventListener("abort", handleAbort);
    body.then(resolve, reject);
  });
}
