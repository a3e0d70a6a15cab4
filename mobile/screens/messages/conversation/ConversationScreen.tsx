import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { GuestState } from "@/components/account/GuestState";
import { DetailView } from "@/components/ui/DetailView";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useChatClient } from "@/contexts/ChatContext";
import { useAccountScope } from "@/hooks/useAccountScope";
import { conversationKeys, getConversation } from "@/lib/api/conversations";
import type { Schemas } from "@/lib/api/types";
import { findListItem } from "@/lib/query/pages";
import type { ScreenProps } from "@/navigation/types";

import { ConversationMenu } from "./ConversationMenu";
import { MessageThread } from "./MessageThread";
import { PinnedListing } from "./PinnedListing";
import { ThreadSkeleton } from "./ThreadSkeleton";

const NO_MESSAGES: Schemas["Message"][] = [];

export function ConversationScreen({ route }: ScreenProps<"Conversation">): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation(["messages", "common"]);
  const { api, accountId } = useAccountScope();
  const { history } = useChatClient();
  const queryClient = useQueryClient();

  const conversationQuery = useQuery({
    queryKey: conversationKeys.detail(id),
    queryFn: ({ signal }) => getConversation(api, id, signal),
    initialData: () =>
      findListItem<Schemas["Conversation"]>(queryClient, conversationKeys.list, id),
    enabled: accountId !== null,
    staleTime: 0,
  });
  const messagesQuery = useQuery({
    queryKey: conversationKeys.messages(id),
    queryFn: ({ signal }) => history.syncMessages(id, signal),
    enabled: accountId !== null,
    staleTime: 0,
  });
  const otherMember = conversationQuery.data?.otherMember;
  const memberName = otherMember?.displayName ?? t("common:deletedMember");

  function renderConversation(conversation: Schemas["Conversation"]): ReactElement {
    return (
      <>
        <PinnedListing conversation={conversation} />
        <DetailView
          query={messagesQuery}
          fallbackData={conversation.lastMessage ? undefined : NO_MESSAGES}
          skeleton={<ThreadSkeleton />}
        >
          {(messages) => <MessageThread key={id} conversation={conversation} messages={messages} />}
        </DetailView>
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={conversationQuery.data ? memberName : t("title")}
        actions={otherMember && <ConversationMenu conversationId={id} member={otherMember} />}
      />
      {accountId ? (
        <DetailView query={conversationQuery} skeleton={<ThreadSkeleton />}>
          {renderConversation}
        </DetailView>
      ) : (
        <GuestState icon="chatbubbles-outline" title={t("guestTitle")} />
      )}
    </Screen>
  );
}
