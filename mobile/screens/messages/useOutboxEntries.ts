import { useSelector } from "@legendapp/state/react";
import { useMemo } from "react";

import { useChatClient } from "@/contexts/ChatContext";
import type { OutboxEntry } from "@/lib/chat/outbox";

export function useOutboxEntries(conversationId: string): OutboxEntry[] {
  const { entries$ } = useChatClient().outbox;
  const entries = useSelector(() => entries$.get());
  return useMemo(
    () => entries.filter((entry) => entry.conversationId === conversationId),
    [entries, conversationId],
  );
}
