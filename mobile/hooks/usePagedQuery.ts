import { useInfiniteQuery, useQueryClient, type QueryKey } from "@tanstack/react-query";
import { useMemo } from "react";

import type { Page } from "@/lib/api/pages";
import { flattenPages, truncateLists } from "@/lib/query/pages";

const UNPERSISTED_GC_TIME_MS = 60_000;

interface PagedQueryOptions<PageType> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<PageType>;
  enabled?: boolean;
  /** False keeps the pages off the device's disk. */
  isPersisted?: boolean;
}

export interface PagedQuery<Item, PageType = Page<Item>> {
  items: Item[];
  /** Undefined until the first response. It carries the properties besides `items`. */
  firstPage: PageType | undefined;
  error: Error | null;
  isFetching: boolean;
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  /** Does nothing after the last page or during another fetch. */
  fetchNextPage: () => void;
  /** Reloads from the first page, in one request however many pages were loaded. */
  refetch: () => Promise<{ error: Error | null }>;
}

/** Loads a cursor-paginated list of the API. */
export function usePagedQuery<PageType extends Page<unknown>>({
  queryKey,
  fetchPage,
  enabled,
  isPersisted = true,
}: PagedQueryOptions<PageType>): PagedQuery<PageType["items"][number], PageType> {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    // The persisted cache is JSON, which has no undefined.
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled,
    meta: { isPersisted },
    ...(!isPersisted && { gcTime: UNPERSISTED_GC_TIME_MS }),
  });
  const { data, error, isFetching, hasNextPage, isFetchNextPageError } = query;
  const items = useMemo(() => flattenPages(data?.pages ?? []), [data]);

  return {
    items,
    firstPage: data?.pages[0],
    error,
    isFetching,
    hasNextPage,
    isFetchNextPageError,
    fetchNextPage: () => {
      if (hasNextPage && !isFetching) void query.fetchNextPage();
    },
    refetch: () => {
      truncateLists(queryClient, { queryKey, exact: true });
      return query.refetch();
    },
  };
}
