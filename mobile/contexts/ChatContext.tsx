import { useQueryClient } from "@tanstack/react-query";
import {
  createContext,
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from "react";

import { ACCOUNT_QUERY_KEY } from "@/hooks/useAccountRefresh";
import { useAccountScope } from "@/hooks/useAccountScope";
import { useSignOutHandler } from "@/hooks/useSignOutHandler";
import { createChatClient, type ChatClient } from "@/lib/chat/chatClient";

import { useAppStores } from "./AppStoresContext";
import { useServices } from "./ServicesContext";
import { useRequiredContext } from "./useRequiredContext";

const ChatContext = createContext<ChatClient | null>(null);

/** Keeps the socket open on every screen, since the header badges depend on it. */
export function ChatProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const scope = useAccountScope();
  const queryClient = useQueryClient();
  const { isOnline$ } = useAppStores().connectivity;

  const client = useMemo(
    () =>
      createChatClient({
        ...scope,
        services,
        queryClient,
        isOnline$,
        onNotification: () => void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY }),
      }),
    [scope, services, queryClient, isOnline$],
  );

  useEffect(() => {
    client.start();
    return client.stop;
  }, [client]);

  useSignOutHandler({
    countUnsyncedChanges: () => client.outbox.entries$.peek().length,
    stopWrites: client.stop,
  });

  return <ChatContext value={client}>{children}</ChatContext>;
}

export function useChatClient(): ChatClient {
  return useRequiredContext(ChatContext, "ChatContext");
}
