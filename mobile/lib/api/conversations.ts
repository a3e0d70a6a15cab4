import { readData, type ApiClient } from "./client";
import type { operations } from "./schema.gen";
import type { Schemas } from "./types";

export type MessageQuery = NonNullable<operations["listMessages"]["parameters"]["query"]>;

export const conversationKeys = {
  all: ["conversations"],
  list: ["conversations", "list"],
  detail: (id: string) => ["conversations", "detail", id] as const,
  messages: (id: string) => ["conversations", "messages", id] as const,
} as const;

export function listConversations(
  api: ApiClient,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Schemas["ConversationPage"]> {
  return readData(api.GET("/conversations", { params: { query: { cursor } }, signal }));
}

export function openConversation(
  api: ApiClient,
  body: Schemas["ConversationInput"],
): Promise<Schemas["Conversation"]> {
  return readData(api.POST("/conversations", { body }));
}

export function getConversation(
  api: ApiClient,
  id: string,
  signal: AbortSignal,
): Promise<Schemas["Conversation"]> {
  return readData(api.GET("/conversations/{id}", { params: { path: { id } }, signal }));
}

export function listMessages(
  api: ApiClient,
  id: string,
  query: MessageQuery,
  signal?: AbortSignal,
): Promise<Schemas["MessagePage"]> {
  return readData(
    api.GET("/conversations/{id}/messages", { params: { path: { id }, query }, signal }),
  );
}

export async function markConversationRead(
  api: ApiClient,
  id: string,
  sequence: number,
): Promise<void> {
  await api.PUT("/conversations/{id}/read", { params: { path: { id } }, body: { sequence } });
}
