import { useIsFocused } from "@react-navigation/native";
import { focusManager, useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";

import { useChatClient } from "@/contexts/ChatContext";
import { useAccountScope } from "@/hooks/useAccountScope";
import { useIsOnline } from "@/hooks/useIsOnline";
import { conversationKeys, markConversationRead } from "@/lib/api/conversations";
import type { Schemas } from "@/lib/api/types";

type Conversation = Schemas["Conversation"];

/** Marks received messages as read while the member can see them. */
export function useMarkRead(conversation: Conversation, messages: Schemas["Message"][]): void {
  const { api, accountId } = useAccountScope();
  const { refreshInbox } = useChatClient();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isVisible = useIsFocused() && isForeground;

  const { mutate } = useMutation({
    mutationFn: ({ sequence }: Schemas["Message"]) =>
      markConversationRead(api, conversation.id, sequence),
    retry: 2,
    onSuccess: (_, lastMessage) => {
      queryClient.setQueryData<Conversation>(
        conversationKeys.detail(conversation.id),
        (current) => current && { ...current, lastMessage, unreadCount: 0 },
      );
      refreshInbox();
    },
  });

  // `unreadCount` covers the messages up to `lastMessage`; later ones came over the socket.
  const countedSequence = conversation.lastMessage?.sequence ?? 0;
  const hasUnreadMessages =
    conversation.unreadCount > 0 ||
    messages.some(({ senderId, sequence }) => senderId !== accountId && sequence > countedSequence);
  const newestMessage = messages.at(-1);

  useEffect(() => {
    if (isVisible && isOnline && hasUnreadMessages && newestMessage) mutate(newestMessage);
  }, [isVisible, isOnline, hasUnreadMessages, newestMessage, mutate]);
}
