import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { useApi } from "@/hooks/useApi";
import { usePagedQuery, type PagedQuery } from "@/hooks/usePagedQuery";
import { useRefetchOnFocus } from "@/hooks/useRefetchOnFocus";
import { listModerationQueue, moderationKeys, type QueueName } from "@/lib/api/moderation";
import type { Schemas } from "@/lib/api/types";
import { reloadLists } from "@/lib/query/pages";

interface ModerationQueue {
  queueName: QueueName;
  setQueueName: (name: QueueName) => void;
  query: PagedQuery<Schemas["ModerationItem"]>;
  /** While a queue loads for the first time, these are the counts that came with the previous one. */
  counts: Schemas["ModerationCounts"] | undefined;
}

export function useModerationQueue(): ModerationQueue {
  const api = useApi();
  const queryClient = useQueryClient();
  const [queueName, setQueueName] = useState<QueueName>("events");
  const [previousCounts, setPreviousCounts] = useState<Schemas["ModerationCounts"]>();
  const query = usePagedQuery({
    queryKey: moderationKeys.queue(queueName),
    fetchPage: (cursor, signal) => listModerationQueue(api, queueName, cursor, signal),
    // Reports hold private messages.
    isPersisted: false,
  });
  useRefetchOnFocus(moderationKeys.queues);
  const counts = query.firstPage?.counts ?? previousCounts;

  return {
    queueName,
    setQueueName: (name) => {
      reloadLists(queryClient, moderationKeys.queue(name));
      setPreviousCounts(counts);
      setQueueName(name);
    },
    query,
    counts,
  };
}
