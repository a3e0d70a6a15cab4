import { FakeStorage } from "@dev/fakes/FakeStorage";

import {
  CACHE_VERSION,
  MAX_CACHE_ENTRY_COUNT,
  MAX_CACHE_LENGTH,
  persistQueryCache,
} from "@/lib/query/persistence";
import { createQueryClient } from "@/lib/query/queryClient";

let storage: FakeStorage;

beforeEach(() => {
  storage = new FakeStorage();
});

function startClient() {
  const queryClient = createQueryClient();
  persistQueryCache(queryClient, storage);
  return queryClient;
}

test("a response from ten years ago is restored", () => {
  const updatedAt = Date.now() - 10 * 365 * 86_400_000;
  startClient().setQueryData(["builds"], ["Solar roof"], { updatedAt });

  expect(startClient().getQueryData(["builds"])).toEqual(["Solar roof"]);
});

test("a failed refresh keeps the stored response", async () => {
  const client = startClient();
  client.setQueryData(["builds"], ["Solar roof"]);

  const queryFn = () => Promise.reject(new Error("Refused"));
  await client.prefetchQuery({ queryKey: ["builds"], queryFn, staleTime: 0 });

  expect(startClient().getQueryData(["builds"])).toEqual(["Solar roof"]);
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
