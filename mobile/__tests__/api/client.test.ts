import { type ApiClient, createApiClient, readData, REQUEST_TIMEOUT_MS } from "@/lib/api/client";
import type { Fetch } from "@/lib/services";

import { startStubServer } from "../support/stubServer";

function createClient(fetch: Fetch) {
  return createApiClient({ apiUrl: "https://api.test", fetch });
}

/** Rejects like Expo's fetch, whose abort error has no distinctive name. */
function rejectOnAbort(signal?: AbortSignal | null) {
  return new Promise<never>((_, reject) =>
    signal?.addEventListener("abort", () => reject(new Error("fetch failed"))),
  );
}

const fetchWithoutResponse: Fetch = (_, init) => rejectOnAbort(init?.signal);

afterEach(() => jest.useRealTimers());

test("a call carries the session token as a bearer header", async () => {
  const server = await startStubServer();
  const { token, user } = server.accounts.createSession(server.accounts.addAccount());
  const api = createApiClient({ apiUrl: server.url, fetch, token });

  expect(await readData(api.GET("/me"))).toEqual(user);
});

test.each([
  [401, "unauthenticated", false],
  [403, "forbidden", false],
  [409, "version_conflict", false],
  [429, "rate_limited", true],
  [500, "internal_error", true],
] as const)("status %i rejects with code %s", async (status, code, isTransient) => {
  const server = await startStubServer();
  server.failNextRequest("GET /config", status);

  const call = createApiClient({ apiUrl: server.url, fetch }).GET("/config");

  await expect(call).rejects.toMatchObject({ status, code, isTransient });
});

test("a validation problem keeps its field errors", async () => {
  const server = await startStubServer();
  const errors = [{ field: "email", code: "invalid" as const }];
  server.failNextRequest("POST /auth/email", 400, { errors });
  const api = createApiClient({ apiUrl: server.url, fetch });

  const call = api.POST("/auth/email", { body: { email: "mara" } });

  await expect(call).rejects.toMatchObject({ fieldErrors: errors });
});

test.each([200, 401, 404, 502, 511])("HTML with status %i is a network error", async (status) => {
  const headers = { "Content-Type": "text/html" };
  const api = createClient(async () => new Response("<h1>Log in</h1>", { status, headers }));

  await expect(api.DELETE("/me")).rejects.toMatchObject({ status: 0, code: "network_error" });
});

test("an empty 200 from a proxy does not confirm a write", async () => {
  const api = createClient(async () => new Response(null, { status: 200 }));

  await expect(api.DELETE("/me")).rejects.toMatchObject({ code: "network_error" });
});

test("a gateway's problem document without a code is a network error", async () => {
  const headers = { "Content-Type": "application/problem+json" };
  const api = createClient(async () =>
    Response.json({ title: "Forbidden", status: 403 }, { status: 403, headers }),
  );

  await expect(api.DELETE("/me")).rejects.toMatchObject({ status: 0, code: "network_error" });
});

test.each(['{"items":[{"id":"1"}', ""])(
  "the truncated body %j is a network error",
  async (body) => {
    const headers = { "Content-Type": "application/json" };
    const api = createClient(async () => new Response(body, { headers }));

    await expect(api.GET("/builds")).rejects.toMatchObject({ status: 0, code: "network_error" });
  },
);

test("a 304 resolves", async () => {
  const api = createClient(async () => new Response(null, { status: 304 }));

  const { response } = await api.GET("/config");

  expect(response.status).toBe(304);
});

test.each([
  ["a call", 15_000, (api: ApiClient) => api.GET("/me")],
  ["an upload", 300_000, (api: ApiClient) => api.POST("/media", { body: { file: "" } })],
])("%s without a response times out after %i ms", async (_, expectedMs, sendRequest) => {
  jest.useFakeTimers({ now: 0 });
  const error = sendRequest(createClient(fetchWithoutResponse)).catch((reason) => reason);

  await jest.advanceTimersToNextTimerAsync();

  expect(await error).toMatchObject({ status: 0, code: "timeout" });
  expect(Date.now()).toBe(expectedMs);
});

test("the timeout also covers a response body that ignores the abort", async () => {
  jest.useFakeTimers();
  const onError = jest.fn();
  const api = createClient(async () =>
    Object.assign(new Response(), { text: () => new Promise(() => {}) }),
  );
  api.GET("/me").catch(onError);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: "timeout" }));
});

test("a call that its caller cancels is not reported as a failure", async () => {
  const onError = jest.fn();
  const api = createApiClient({ apiUrl: "https://api.test", fetch: fetchWithoutResponse, onError });
  const controller = new AbortController();
  const call = api.GET("/me", { signal: controller.signal });

  controller.abort();

  await expect(call).rejects.toThrow("fetch failed");
  expect(onError).not.toHaveBeenCalled();
});
