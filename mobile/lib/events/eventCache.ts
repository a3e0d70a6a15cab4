import type { QueryClient } from "@tanstack/react-query";

import { eventKeys } from "@/lib/api/events";
import { reloadLists } from "@/lib/query/pages";

/** Refetches every list that shows events, after one is submitted, edited or deleted. */
export function reloadEventLists(queryClient: QueryClient): void {
  reloadLists(queryClient, eventKeys.lists);
}
