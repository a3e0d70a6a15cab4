import { useIsFocused } from "@react-navigation/native";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useApi } from "@/hooks/useApi";
import { useIsOnline } from "@/hooks/useIsOnline";
import { usePagedQuery, type PagedQuery } from "@/hooks/usePagedQuery";
import { useRefetchOnFocus } from "@/hooks/useRefetchOnFocus";
import {
  listNotifications,
  markNotificationsRead,
  NOTIFICATIONS_KEY,
} from "@/lib/api/notifications";
import type { Schemas } from "@/lib/api/types";
import { UNREAD_COUNTS_KEY } from "@/lib/api/unreadCounts";

/** Loads the inbox and marks what it shows as read. The rows keep their New tag until the next load. */
export function useInbox(): PagedQuery<Schemas["Notification"]> {
  const api = useApi();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const query = usePagedQuery({
    queryKey: NOTIFICATIONS_KEY,
    fetchPage: (cursor, signal) => listNotifications(api, cursor, signal),
  });
  useRefetchOnFocus(NOTIFICATIONS_KEY);

  const { mutate: markRead } = useMutation({
    mutationFn: (until: string) => markNotificationsRead(api, until),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: UNREAD_COUNTS_KEY }),
  });
  const latestUnreadAt = query.items.find(({ isRead }) => !isRead)?.createdAt;
  const canMarkRead = isFocused && isOnline && !query.isFetching;
  useEffect(() => {
    if (canMarkRead && latestUnreadAt) markRead(latestUnreadAt);
  }, [canMarkRead, latestUnreadAt, markRead]);

  return query;
}
