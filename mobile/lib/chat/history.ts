import type { QueryClient } from "@tanstack/react-query";

import type { ApiClient } from "@/lib/api/client";
import { conversationKeys, listMessages, type MessageQuery } from "@/lib/api/conversations";
import { hasErrorCode } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";

type Message = Schemas["Message"];

const PAGE_SIZE = 30;
const CATCH_UP_PAGE_SIZE = 100;

/**
 * Keeps each conversation's messages in the query cache, oldest first, which makes them readable
 * offline. The server numbers messages without gaps, so a gap in `sequence` is a missed message.
 */
export interface MessageHistory {
  /** Fetches what the cache lacks up to the newest message. It is the messages' query function. */
  syncMessages: (conversationId: string, signal?: AbortSignal) => Promise<Message[]>;
  loadOlderMessages: (conversationId: string) => Promise<void>;
  /** Adds a message from the socket, and refetches an open conversation if that reveals a gap. */
  receiveMessage: (message: Message) => void;
}

export function createMessageHistory(api: ApiClient, queryClient: QueryClient): MessageHistory {
  function getMessages(conversationId: string): Message[] {
    return queryClient.getQueryData(conversationKeys.messages(conversationId)) ?? [];
  }

  function mergeMessages(conversationId: string, newMessages: Message[]): void {
    const messages = [...getMessages(conversationId), ...newMessages];
    const bySequence = new Map(messages.map((message) => [message.sequence, message]));
    const merged = [...bySequence.values()].sort((a, b) => a.sequence - b.sequence);
    queryClient.setQueryData(conversationKeys.messages(conversationId), merged);
  }

  async function loadPage(
    id: string,
    query: MessageQuery,
    signal?: AbortSignal,
  ): Promise<Schemas["MessagePage"]> {
    const page = await listMessages(api, id, query, signal);
    mergeMessages(id, page.items);
    return page;
  }

  /** Resolves to `false` if the server lacks a cached message, as after a database restore. */
  async function loadMissingMessages(id: string, signal?: AbortSignal): Promise<boolean> {
    let hasNewerMessages = true;
    if (isShorterThanPage(getMessages(id))) {
      await loadPage(id, { limit: PAGE_SIZE }, signal);
      hasNewerMessages = false;
    }
    for (;;) {
      const messageBeforeGap = findMessageBeforeGap(getMessages(id));
      if (!messageBeforeGap && !hasNewerMessages) return true;
      const after = (messageBeforeGap ?? getMessages(id).at(-1))?.id;
      const page = await loadPage(id, { after, limit: CATCH_UP_PAGE_SIZE }, signal);
      if (messageBeforeGap && page.items[0]?.sequence !== messageBeforeGap.sequence + 1)
        return false;
      hasNewerMessages = page.nextCursor !== null;
    }
  }

  async function syncMessages(id: string, signal?: AbortSignal): Promise<Message[]> {
    try {
      if (await loadMissingMessages(id, signal)) return getMessages(id);
    } catch (error) {
      // The server returns `validation_failed` for an unknown `after` id.
      if (!hasErrorCode(error, "validation_failed")) throw error;
    }
    queryClient.setQueryData(conversationKeys.messages(id), []);
    await loadMissingMessages(id, signal);
    return getMessages(id);
  }

  return {
    syncMessages,
    loadOlderMessages: async (id) => {
      const { items } = await listMessages(api, id, {
        before: getMessages(id)[0]?.id,
        limit: PAGE_SIZE,
      });
      // A sign-out during the request empties the cache, which must then stay empty.
      if (getMessages(id).length > 0) mergeMessages(id, items);
    },
    receiveMessage: (message) => {
      const id = message.conversationId;
      mergeMessages(id, [message]);
      if (findMessageBeforeGap(getMessages(id))) {
        const queryKey = conversationKeys.messages(id);
        // A running `syncMessages` checks for gaps before it returns.
        void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
      }
    },
  };
}

export function hasOlderMessages(messages: Message[]): boolean {
  return (messages[0]?.sequence ?? 1) > 1;
}

function isShorterThanPage(messages: Message[]): boolean {
  return messages.length === 0 || (messages.length < PAGE_SIZE && hasOlderMessages(messages));
}

function findMessageBeforeGap(messages: Message[]): Message | undefined {
  return messages.find(
    ({ sequence }, index) => (messages[index + 1]?.sequence ?? 0) > sequence + 1,
  );
}
