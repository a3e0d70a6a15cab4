import { observable, type Observable } from "@legendapp/state";

import type { Schemas } from "@/lib/api/types";
import { readJsonArray, writeJson, type KeyValueStorage } from "@/lib/storage";

import { REPLY_TIMEOUT_MS, type Connection } from "./connection";

const OUTBOX_KEY = "chatOutbox";
const DEFAULT_RETRY_DELAY_S = 3;
const RETRYABLE_CODES: Schemas["ProblemCode"][] = [
  "rate_limited",
  "service_unavailable",
  "unauthenticated",
];

export interface OutboxEntry extends Readonly<Schemas["MessageInput"]> {
  readonly createdAt: string;
  /** The server's refusal. A refused entry is not sent again until `retryMessage`. */
  readonly problem?: Schemas["Problem"];
}

/** The durable queue of unacknowledged messages. One is in flight at a time, which keeps the order. */
export interface Outbox {
  entries$: Observable<OutboxEntry[]>;
  /** Counts the entries that the server has not refused. */
  countPendingMessages: () => number;
  addMessage: (message: Schemas["MessageInput"]) => void;
  retryMessage: (clientId: string) => void;
  /** Removes a message that the server acknowledged or that the member discards. */
  removeMessage: (clientId: string) => void;
  handleError: (error: Schemas["FrameError"]) => void;
  /** Sends from the first entry again, as a new socket requires. */
  restartSending: () => void;
  stopSending: () => void;
}

export function createOutbox(storage: KeyValueStorage, connection: Connection): Outbox {
  const storedEntries = readJsonArray<OutboxEntry>(
    storage,
    OUTBOX_KEY,
    ({ clientId }) => typeof clientId === "string",
  );
  const entries$ = observable(storedEntries ?? []);
  let inFlightClientId: string | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function sendNextEntry(): void {
    const entry = entries$.peek().find(({ problem }) => !problem);
    if (!entry || inFlightClientId) return;
    const { conversationId, body, clientId } = entry;
    if (connection.sendFrame({ type: "message:send", data: { conversationId, body, clientId } })) {
      inFlightClientId = clientId;
      timer = setTimeout(connection.connect, REPLY_TIMEOUT_MS);
    }
  }

  function stopSending(): void {
    clearTimeout(timer);
    inFlightClientId = undefined;
  }

  function restartSending(): void {
    stopSending();
    sendNextEntry();
  }

  function saveEntries(entries: OutboxEntry[]): void {
    writeJson(storage, OUTBOX_KEY, entries);
    entries$.set(entries);
    sendNextEntry();
  }

  function setProblem(clientId: string, problem: Schemas["Problem"] | undefined): void {
    saveEntries(
      entries$.peek().map((entry) => (entry.clientId === clientId ? { ...entry, problem } : entry)),
    );
  }

  return {
    entries$,
    restartSending,
    stopSending,
    countPendingMessages: () => entries$.peek().filter(({ problem }) => !problem).length,
    addMessage: (message) => {
      saveEntries([...entries$.peek(), { ...message, createdAt: new Date().toISOString() }]);
    },
    retryMessage: (clientId) => setProblem(clientId, undefined),
    removeMessage: (clientId) => {
      if (clientId === inFlightClientId) stopSending();
      saveEntries(entries$.peek().filter((entry) => entry.clientId !== clientId));
    },
    handleError: ({ clientId, problem }) => {
      if (!clientId || clientId !== inFlightClientId) return;
      if (RETRYABLE_CODES.includes(problem.code)) {
        clearTimeout(timer);
        timer = setTimeout(restartSending, (problem.retryAfterS ?? DEFAULT_RETRY_DELAY_S) * 1000);
      } else {
        stopSending();
        setProblem(clientId, problem);
      }
    },
  };
}
