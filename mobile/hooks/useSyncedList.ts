import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useSync, useSyncState } from "@/contexts/SyncContext";
import type { Collection, SyncState } from "@/lib/sync/SyncStore";

import type { PagedQuery } from "./usePagedQuery";

/** Adapts the device's trips or favourites to `PagedList`, and refreshes them on each focus. */
export function useSyncedList<Name extends Collection>(
  collection: Name,
): PagedQuery<SyncState[Name][number]> {
  const sync = useSync();
  const items = useSyncState((state) => state[collection]);
  const loadStatus = useSyncState((state) => state.loadStatus[collection]);
  const error = useSyncState((state) => state.loadErrors[collection] ?? null);
  useFocusEffect(useCallback(() => void sync?.refresh(collection), [sync, collection]));

  const hasContent = loadStatus === "loaded" || items.length > 0;
  return {
    items,
    firstPage: hasContent ? { items, nextCursor: null } : undefined,
    error,
    isFetching: loadStatus === "loading",
    hasNextPage: false,
    isFetchNextPageError: false,
    fetchNextPage: () => {},
    refetch: async () => {
      await sync?.refresh(collection);
      return { error: sync?.getState().loadErrors[collection] ?? null };
    },
  };
}
