import type { AreaRoutes } from "@/navigation/types";

export type MessagesParams = {
  Conversations: undefined;
  Conversation: { id: string };
};

export const messagesRoutes: AreaRoutes = {};
