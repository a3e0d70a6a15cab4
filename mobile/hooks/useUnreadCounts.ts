import { useQuery } from "@tanstack/react-query";

import type { Schemas } from "@/lib/api/types";
import { getUnreadCounts, UNREAD_COUNTS_KEY } from "@/lib/api/unreadCounts";

import { useAccountScope } from "./useAccountScope";

const ZERO_COUNTS: Schemas["UnreadCounts"] = { messageCount: 0, notificationCount: 0 };

/** The chat client refetches the counts when the socket announces a message or a notification. */
export function useUnreadCounts(): Schemas["UnreadCounts"] {
  const { accountId, api } = useAccountScope();
  const { data } = useQuery({
    queryKey: UNREAD_COUNTS_KEY,
    queryFn: ({ signal }) => getUnreadCounts(api, signal),
    enabled: accountId !== null,
  });
  return data ?? ZERO_COUNTS;
}
