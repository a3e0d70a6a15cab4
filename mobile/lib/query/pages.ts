import {
  replaceEqualDeep,
  type InfiniteData,
  type QueryClient,
  type QueryFilters,
  type QueryKey,
} from "@tanstack/react-query";

import type { Page } from "@/lib/api/pages";

interface Identified {
  id: string;
}

export function getItemId(item: unknown): string | undefined {
  return (item as Partial<Identified>).id;
}

/** Lists each id once: an item whose sort key changed between two requests is on two pages. */
export function flattenPages<Item>(pages: Page<Item>[]): Item[] {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [getItemId(item) ?? item, item])).values()];
}

/** Finds an item in the cached lists under `queryKey`, so that a detail can show it at once. */
export function findListItem<Item extends Identified>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  id: string,
): Item | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((item) => item.id === id);
}

/** Applies `updateItems` to every cached page under `queryKey`, without a request. */
export function updateListItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[]) => Item[],
): void {
  for (const [listKey, data] of queryClient.getQueriesData<InfiniteData<Page<Item>>>({
    queryKey,
  })) {
    if (!data) continue;
    const pages = data.pages.map((page) => ({ ...page, items: updateItems(page.items) }));
    if (replaceEqualDeep(data.pages, pages) === data.pages) continue;
    queryClient.setQueryData(listKey, { ...data, pages });
    // `setQueryData` marks the whole list as fresh, however old its other items are.
    void queryClient.invalidateQueries({ queryKey: listKey, exact: true, refetchType: "none" });
  }
}

export function updateListItem<Item extends Identified>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  id: string,
  changes: Partial<Item>,
): void {
  updateListItems<Item>(queryClient, queryKey, (items) =>
    items.map((item) => (item.id === id ? { ...item, ...changes } : item)),
  );
}

/** Keeps only the first page of each matching list, because a refetch requests every cached page. */
export function truncateLists(queryClient: QueryClient, filters: QueryFilters): void {
  queryClient.setQueriesData<InfiniteData<unknown>>(filters, (data) =>
    data && data.pages.length > 1
      ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
      : undefined,
  );
}

/** Refetches the lists under `queryKey`, after a change whose position only the server knows. */
export function reloadLists(queryClient: QueryClient, queryKey: QueryKey): void {
  truncateLists(queryClient, { queryKey });
  void queryClient.invalidateQueries({ queryKey });
}
