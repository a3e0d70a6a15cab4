import type { AreaRoutes } from "@/navigation/types";

import { ConversationScreen } from "./conversation/ConversationScreen";
import { ConversationsScreen } from "./list/ConversationsScreen";

export type MessagesParams = {
  Conversations: undefined;
  Conversation: { id: string };
};

export const messagesRoutes: AreaRoutes<keyof MessagesParams> = {
  Conversations: { component: ConversationsScreen, path: "conversations" },
  Conversation: { component: ConversationScreen, path: "conversations/:id" },
};
