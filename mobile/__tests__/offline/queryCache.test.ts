import { FakeStorage } from "@dev/fakes/FakeStorage";
import type { QueryClient } from "@tanstack/react-query";

import { createApiClient } from "@/lib/api/client";
import { ApiError } from "@/lib/api/errors";
import { getClusterQuery } from "@/lib/places/queries";
import {
  CACHE_VERSION,
  MAX_CACHE_ENTRY_COUNT,
  MAX_CACHE_LENGTH,
  persistQueryCache,
} from "@/lib/query/persistence";
import { createQueryClient } from "@/lib/query/queryClient";

import "../query/unrefQueryTimers";

let storage: FakeStorage;

beforeEach(() => {
  storage = new FakeStorage();
});

function startClient() {
  const queryClient = createQueryClient();
  persistQueryCache(queryClient, storage);
  return queryClient;
}

function failRefresh(client: QueryClient, queryKey: string[], error: ApiError) {
  const queryFn = () => Promise.reject(error);
  return client.prefetchQuery({ queryKey, queryFn, staleTime: 0, retry: false });
}

test("a response from ten years ago is restored", () => {
  const updatedAt = Date.now() - 10 * 365 * 86_400_000;
  startClient().setQueryData(["builds"], ["Solar roof"], { updatedAt });

  expect(startClient().getQueryData(["builds"])).toEqual(["Solar roof"]);
});

test.each([
  [0, "network_error"],
  [0, "timeout"],
  [403, "forbidden"],
  [500, "internal_error"],
] as const)("a refresh that fails with %i %s keeps the stored response", async (status, code) => {
  const client = startClient();
  client.setQueryData(["builds"], ["Solar roof"]);

  await failRefresh(client, ["builds"], new ApiError({ status, code, detail: "" }));

  expect(startClient().getQueryData(["builds"])).toEqual(["Solar roof"]);
});

test("an item that the server no longer has is not restored", async () => {
  const client = startClient();
  client.setQueryData(["listing"], { title: "Hidden van" });

  await failRefresh(
    client,
    ["listing"],
    new ApiError({ status: 404, code: "not_found", detail: "" }),
  );

  expect(startClient().getQueryData(["listing"])).toBeUndefined();
});

test("a query succeeds when the storage is full", async () => {
  storage.set = () => {
    throw new Error("Failed to set value");
  };

  const data = await startClient().fetchQuery({
    queryKey: ["builds"],
    queryFn: () => ["Solar roof"],
  });

  expect(data).toEqual(["Solar roof"]);
});

test("the map's cluster counts are not stored", async () => {
  const fetch = async () => Response.json({ cellSizeDeg: 1, items: [] });
  const api = createApiClient({ apiUrl: "https://api.test", fetch });

  await startClient().fetchQuery(getClusterQuery(api, [0, 40, 20, 55]));

  expect(storage.getAllKeys()).toEqual([]);
});

describe.each([
  ["a truncated", '{"version":1,"queryKey":["ev'],
  ["a null", "null"],
  ["an outdated", JSON.stringify({ version: CACHE_VERSION - 1, queryKey: ["events"], data: [] })],
])("%s entry", (_, text) => {
  test("is skipped by the restore", () => {
    startClient().setQueryData(["builds"], ["Solar roof"]);
    storage.set('["events"]', text);

    const client = startClient();

    expect(client.getQueriesData({})).toEqual([[["builds"], ["Solar roof"]]]);
  });

  test("is removed from the storage", () => {
    storage.set('["events"]', text);

    startClient();

    expect(storage.getAllKeys()).toEqual([]);
  });
});

test("beyond the entry limit, the least recently updated entry is evicted", () => {
  const client = startClient();
  for (let index = 0; index < MAX_CACHE_ENTRY_COUNT; index++) client.setQueryData([index], "data");
  client.setQueryData([0], "refreshed");

  client.setQueryData(["newest"], "data");

  expect(storage.getAllKeys()).toHaveLength(MAX_CACHE_ENTRY_COUNT);
  expect(client.getQueryData([0])).toBe("refreshed");
  expect(client.getQueryData([1])).toBeUndefined();
});

test("the length limit counts the entries of earlier starts", () => {
  const halfOfLimit = "x".repeat(MAX_CACHE_LENGTH / 2);
  startClient().setQueryData(["first"], halfOfLimit);

  startClient().setQueryData(["second"], halfOfLimit);

  expect(storage.getAllKeys()).toEqual(['["second"]']);
});

test("a response above the length limit evicts nothing", () => {
  const client = startClient();
  client.setQueryData(["builds"], ["Solar roof"]);

  client.setQueryData(["oversized"], "x".repeat(MAX_CACHE_LENGTH));

  expect(storage.getAllKeys()).toEqual(['["builds"]']);
});

test("a long list is stored with its first three pages", () => {
  startClient().setQueryData(["builds"], {
    pages: [1, 2, 3, 4],
    pageParams: [null, "b", "c", "d"],
  });

  expect(startClient().getQueryData(["builds"])).toEqual({
    pages: [1, 2, 3],
    pageParams: [null, "b", "c"],
  });
});

test("a query with isPersisted false is not stored", async () => {
  const meta = { isPersisted: false };

  await startClient().prefetchQuery({ queryKey: ["geocode"], queryFn: () => ["Annecy"], meta });

  expect(storage.getAllKeys()).toEqual([]);
});

test("a removed query leaves the storage", () => {
  const client = startClient();
  client.setQueryData(["builds"], ["Solar roof"]);

  client.removeQueries({ queryKey: ["builds"] });

  expect(storage.getAllKeys()).toEqual([]);
});
