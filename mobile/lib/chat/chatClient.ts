import type { Observable } from "@legendapp/state";
import type { QueryClient, QueryKey } from "@tanstack/react-query";
import debounce from "lodash.debounce";

import type { ApiClient } from "@/lib/api/client";
import { conversationKeys } from "@/lib/api/conversations";
import { NOTIFICATIONS_KEY } from "@/lib/api/notifications";
import type { Schemas } from "@/lib/api/types";
import { UNREAD_COUNTS_KEY } from "@/lib/api/unreadCounts";
import type { AppServices, Unsubscribe } from "@/lib/services";
import type { KeyValueStorage } from "@/lib/storage";

import { createConnection } from "./connection";
import { createMessageHistory, type MessageHistory } from "./history";
import { createOutbox, type Outbox } from "./outbox";

const INBOX_REFRESH_DELAY_MS = 250;
const INBOX_REFRESH_MAX_DELAY_MS = 2_000;

export interface ChatClientOptions {
  services: Pick<AppServices, "apiUrl" | "openSocket" | "appState" | "createId">;
  /** Without a token, as for a guest, the client never connects. */
  token: string | null;
  api: ApiClient;
  storage: KeyValueStorage;
  queryClient: QueryClient;
  isOnline$: Observable<boolean>;
  /** A notification can announce a change of the account, such as a suspension. */
  onNotification: () => void;
}

/** Runs one session's socket and keeps the query cache current from it. */
export interface ChatClient {
  outbox: Pick<Outbox, "entries$" | "retryMessage" | "removeMessage" | "countPendingMessages">;
  history: Pick<MessageHistory, "syncMessages" | "loadOlderMessages">;
  sendMessage: (conversationId: string, body: string) => void;
  /** Refetches the conversation list and the unread counts, once for a burst of calls. */
  refreshInbox: () => void;
  start: () => void;
  stop: () => void;
}

export function createChatClient(options: ChatClientOptions): ChatClient {
  const { services, queryClient, isOnline$ } = options;
  const token = options.token ?? "";
  const socketUrl = `${services.apiUrl.replace(/^http/, "ws")}/ws`;
  const connection = createConnection({
    openSocket: (listener) => services.openSocket(socketUrl, token, listener),
    onOpen: handleOpen,
    onFrame: handleFrame,
    onRefused: () => refetchQueries(UNREAD_COUNTS_KEY),
  });
  const outbox = createOutbox(options.storage, connection);
  const history = createMessageHistory(options.api, queryClient);
  const refreshInbox = debounce(
    () => refetchQueries(UNREAD_COUNTS_KEY, conversationKeys.list),
    INBOX_REFRESH_DELAY_MS,
    { maxWait: INBOX_REFRESH_MAX_DELAY_MS },
  );
  let subscriptions: Unsubscribe[] = [];
  let isForeground = true;

  /** A running fetch may predate the change. It ends first, so that its content is not delayed. */
  function refetchQueries(...queryKeys: QueryKey[]): void {
    for (const queryKey of queryKeys) {
      void queryClient
        .refetchQueries({ queryKey, fetchStatus: "fetching" }, { cancelRefetch: false })
        .then(() => queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false }));
    }
  }

  function handleOpen(): void {
    outbox.restartSending();
    refetchQueries(UNREAD_COUNTS_KEY, conversationKeys.all, NOTIFICATIONS_KEY);
  }

  function handleFrame(frame: Schemas["ServerFrame"]): void {
    switch (frame.type) {
      case "message:new":
        history.receiveMessage(frame.data);
        refreshInbox();
        break;
      case "ack":
        // The server sends the stored message before its ack, so the history already has it.
        outbox.removeMessage(frame.data.clientId);
        break;
      case "error":
        outbox.handleError(frame.data);
        break;
      case "notification:new":
        refetchQueries(UNREAD_COUNTS_KEY, NOTIFICATIONS_KEY);
        options.onNotification();
        break;
      case "pong":
        break;
    }
  }

  /** In the background a socket exists only to deliver what is still queued. */
  function isSocketNeeded(): boolean {
    return token !== "" && isOnline$.peek() && (isForeground || outbox.countPendingMessages() > 0);
  }

  function closeSocket(): void {
    outbox.stopSending();
    connection.disconnect();
  }

  function replaceSocket(): void {
    closeSocket();
    if (isSocketNeeded()) connection.connect();
  }

  function closeUnneededSocket(): void {
    if (!isSocketNeeded()) closeSocket();
  }

  /** The system can end a suspended app's socket without a close event. */
  function handleAppState(isNowForeground: boolean): void {
    isForeground = isNowForeground;
    if (isForeground) replaceSocket();
    else closeUnneededSocket();
  }

  return {
    outbox,
    history,
    refreshInbox,
    sendMessage: (conversationId, body) => {
      outbox.addMessage({ conversationId, body, clientId: services.createId() });
    },
    start: () => {
      subscriptions = [
        isOnline$.onChange(replaceSocket),
        outbox.entries$.onChange(closeUnneededSocket),
        services.appState.subscribe(handleAppState),
      ];
      replaceSocket();
    },
    stop: () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      refreshInbox.cancel();
      closeSocket();
    },
  };
}
