import type { InfiniteData, Query, QueryClient, QueryKey } from "@tanstack/react-query";

import { hasErrorCode } from "@/lib/api/errors";
import { readJson, type KeyValueStorage } from "@/lib/storage";

/** Increment when a cached response changes shape; entries of another version are dropped. */
export const CACHE_VERSION = 1;
export const MAX_CACHE_ENTRY_COUNT = 400;
/** In UTF-16 code units of JSON. */
export const MAX_CACHE_LENGTH = 3_000_000;
/** A restored list refetches its pages one after another, so few are kept. */
const MAX_CACHED_PAGE_COUNT = 3;

interface CacheEntry {
  version: number;
  queryKey: QueryKey;
  updatedAt: number;
  data: unknown;
}

/**
 * Restores `storage` into `queryClient` synchronously, then saves each result under a key of its
 * own, so a write costs one entry and so does a corrupt value. Returns a function that stops it.
 */
export function persistQueryCache(queryClient: QueryClient, storage: KeyValueStorage): () => void {
  const queryCache = queryClient.getQueryCache();
  /** Ordered from the least to the most recently updated. */
  const lengthByHash = restoreEntries(queryClient, storage);
  let totalLength = [...lengthByHash.values()].reduce((sum, length) => sum + length, 0);

  function untrackEntry(hash: string): void {
    totalLength -= lengthByHash.get(hash) ?? 0;
    lengthByHash.delete(hash);
  }

  function removeEntry(hash: string): void {
    untrackEntry(hash);
    storage.remove(hash);
  }

  function saveEntry({ queryHash, queryKey, state }: Query): void {
    const text = JSON.stringify({
      version: CACHE_VERSION,
      queryKey,
      updatedAt: state.dataUpdatedAt,
      data: limitPages(state.data),
    } satisfies CacheEntry);
    if (text.length > MAX_CACHE_LENGTH) return removeEntry(queryHash);
    try {
      storage.set(queryHash, text);
    } catch {
      // MMKV throws on a full disk, which must not fail the query.
      return;
    }
    untrackEntry(queryHash);
    lengthByHash.set(queryHash, text.length);
    totalLength += text.length;
  }

  function evictOldestEntries(): void {
    for (const hash of lengthByHash.keys()) {
      if (lengthByHash.size <= MAX_CACHE_ENTRY_COUNT && totalLength <= MAX_CACHE_LENGTH) return;
      removeEntry(hash);
      const query = queryCache.get(hash);
      if (query?.getObserversCount() === 0) queryCache.remove(query);
    }
  }

  return queryCache.subscribe((event) => {
    if (event.type === "removed") removeEntry(event.query.queryHash);
    if (event.type !== "updated") return;
    const { action, query } = event;
    if (action.type === "success" && query.meta?.isPersisted !== false) {
      saveEntry(query);
      evictOldestEntries();
    } else if (action.type === "error" && hasErrorCode(action.error, "not_found")) {
      removeEntry(query.queryHash);
    }
  });
}

function restoreEntries(queryClient: QueryClient, storage: KeyValueStorage): Map<string, number> {
  const entries: (CacheEntry & { hash: string })[] = [];
  for (const hash of storage.getAllKeys()) {
    const entry = readJson<CacheEntry>(storage, hash);
    const isValid = entry?.version === CACHE_VERSION && Array.isArray(entry.queryKey);
    if (isValid) entries.push({ ...entry, hash });
    else storage.remove(hash);
  }
  entries.sort((first, second) => first.updatedAt - second.updatedAt);
  for (const { queryKey, data, updatedAt } of entries) {
    // What a guest loaded just before signing in is newer than the account's cache.
    queryClient.setQueryData(queryKey, (current: unknown) => current ?? data, { updatedAt });
  }
  return new Map(entries.map(({ hash }) => [hash, storage.getString(hash)?.length ?? 0]));
}

function limitPages(data: unknown): unknown {
  if (typeof data !== "object" || data === null || !("pageParams" in data)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return {
    pages: pages.slice(0, MAX_CACHED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_CACHED_PAGE_COUNT),
  };
}
