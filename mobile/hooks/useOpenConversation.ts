import { useNavigation } from "@react-navigation/native";
import { useMutation, useQueryClient } from "@tanstack/react-query";

import { conversationKeys, openConversation } from "@/lib/api/conversations";
import type { Schemas } from "@/lib/api/types";

import { useApi } from "./useApi";
import { useMemberAction } from "./useMemberAction";
import { useErrorToast } from "./useOverlays";

interface ConversationOpener {
  /** Shows the conversation about a listing or with a member. A guest signs in first. */
  openConversation: (target: Schemas["ConversationInput"]) => void;
  isOpening: boolean;
}

export function useOpenConversation(): ConversationOpener {
  const api = useApi();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const showErrorToast = useErrorToast();

  const { mutate, isPending } = useMutation({
    mutationFn: (target: Schemas["ConversationInput"]) => openConversation(api, target),
    onError: (error) => showErrorToast(error),
  });

  function showConversation(conversation: Schemas["Conversation"]): void {
    queryClient.setQueryData(conversationKeys.detail(conversation.id), conversation);
    if (navigation.isFocused()) navigation.navigate("Conversation", { id: conversation.id });
  }

  return {
    openConversation: useMemberAction((target: Schemas["ConversationInput"]) =>
      mutate(target, { onSuccess: showConversation }),
    ),
    isOpening: isPending,
  };
}
