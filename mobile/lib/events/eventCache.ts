import type { QueryClient } from "@tanstack/react-query";

import { eventKeys } from "@/lib/api/events";
import { moderationKeys } from "@/lib/api/moderation";
import { SUBMISSIONS_KEY } from "@/lib/api/submissions";
import { reloadLists } from "@/lib/query/pages";

/** Refetches the lists that show events, after one is submitted, edited or deleted. */
export function reloadEventLists(queryClient: QueryClient): void {
  for (const queryKey of [eventKeys.lists, SUBMISSIONS_KEY, moderationKeys.queues]) {
    reloadLists(queryClient, queryKey);
  }
}
