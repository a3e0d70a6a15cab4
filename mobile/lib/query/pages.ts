import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query";

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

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
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
      },
  );
}
