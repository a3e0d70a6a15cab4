import type { Observable } from "@legendapp/state";
import type { QueryClient, QueryKey } from "@tanstack/react-query";
import debounce from "lodash.debounce";

import type { ApiClient } from "@/lib/api/client";
import { conversationKeys } from "@/lib/api/conversations";
import type { Schemas } from "@/lib/api/types";
import { UNREAD_COUNTS_KEY } from "@/lib/api/unreadCounts";
import type { AppServices, Unsubscribe } from "@/lib/services";
import type { KeyValueStorage } from "@/lib/storage";

import { createConnection } from "./connection";
import { createMessageHistory, type MessageHistory } from "./history";
import { createOutbox, type Outbox } from "./outbox";

const NOTIFICATIONS_KEY = ["notifications"];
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

  /** Cancels first: an invalidation reuses a query's first fetch, whose answer may be too old. */
  function refetchQueries(...queryKeys: QueryKey[]): void {
    for (const queryKey of queryKeys) {
      void queryClient
        .cancelQueries({ queryKey })
        .then(() => queryClient.invalidateQueries({ queryKey }));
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

  function setConnected(isConnected: boolean): void {
    outbox.stopSending();
    if (isConnected && token) connection.connect();
    else connection.disconnect();
  }

  /** In the background the socket stays only to deliver what is still queued. */
  function handleAppState(isForeground: boolean): void {
    if (isForeground) setConnected(isOnline$.peek());
    else if (outbox.countPendingMessages() === 0) setConnected(false);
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
        isOnline$.onChange(({ value }) => setConnected(value)),
        services.appState.subscribe(handleAppState),
      ];
      setConnected(isOnline$.peek());
    },
    stop: () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      refreshInbox.cancel();
      setConnected(false);
    },
  };
}
