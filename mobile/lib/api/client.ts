import createClient, { type Client } from "openapi-fetch";

import type { Fetch } from "@/lib/services";

import { ApiError, createNetworkError } from "./errors";
import { readResponse } from "./response";
import type { paths } from "./schema.gen";

export const REQUEST_TIMEOUT_MS = 15_000;
/** Long enough for a 5 MB photo at 140 kbit/s. */
const TRANSFER_TIMEOUT_MS = 300_000;

const TRANSFER_URL_PATTERN = /\/(media(\/[^/?]+)?|places\/details|me\/export)(\?|$)/;

/** A call rejects with an `ApiError` unless the status is 2xx or 304. */
export type ApiClient = Client<paths>;

export interface ApiClientOptions {
  apiUrl: string;
  fetch: Fetch;
  /** A client serves one session, so a late request never runs under another account. */
  token?: string;
  onSuccess?: () => void;
  onError?: (error: ApiError) => void;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { apiUrl, fetch, token, onSuccess, onError } = options;
  return createClient<paths>({
    baseUrl: apiUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : undefined,
    fetch: async (request) => {
      try {
        const response = await fetchWithTimeout(fetch, request);
        onSuccess?.();
        return response;
      } catch (error) {
        if (error instanceof ApiError) onError?.(error);
        throw error;
      }
    },
  });
}

/** Resolves to the response body of a call, such as `readData(api.GET("/me"))`. */
export async function readData<Data>(
  call: Promise<{ data?: Data; response: Response }>,
): Promise<Data> {
  const { data, response } = await call;
  if (data === undefined) throw createNetworkError(`Response ${response.status} has no body`);
  return data;
}

async function fetchWithTimeout(fetch: Fetch, request: Request): Promise<Response> {
  const isTransfer = TRANSFER_URL_PATTERN.test(request.url);
  const timeoutMs = isTransfer ? TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  request.signal.addEventListener("abort", abortRequest);
  if (request.signal.aborted) abortRequest();

  try {
    const response = await fetch(request, { signal: controller.signal });
    // The body is read here so that the timeout also covers a stalled download.
    return await readResponse(response, controller.signal);
  } catch (error) {
    if (error instanceof ApiError || request.signal.aborted) throw error;
    // Expo's fetch does not name its abort error "AbortError".
    if (controller.signal.aborted) {
      throw new ApiError({ status: 0, code: "timeout", detail: `No response in ${timeoutMs} ms` });
    }
    throw createNetworkError(String(error));
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener("abort", abortRequest);
  }
}
