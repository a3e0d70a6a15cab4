import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { GuestState } from "@/components/account/GuestState";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { RowSkeleton } from "@/components/ui/Skeletons";
import { useAccountScope } from "@/hooks/useAccountScope";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { conversationKeys, listConversations } from "@/lib/api/conversations";
import type { Schemas } from "@/lib/api/types";
import type { ScreenProps } from "@/navigation/types";

import { ConversationRow } from "./ConversationRow";

function renderRow({ item }: { item: Schemas["Conversation"] }): ReactElement {
  return <ConversationRow conversation={item} />;
}

export function ConversationsScreen({ navigation }: ScreenProps<"Conversations">): ReactElement {
  const { t } = useTranslation("messages");
  const { api, accountId } = useAccountScope();
  const query = usePagedQuery({
    queryKey: conversationKeys.list,
    fetchPage: (cursor, signal) => listConversations(api, cursor, signal),
    enabled: accountId !== null,
  });

  return (
    <Screen>
      <ScreenHeader title={t("title")} />
      {accountId ? (
        <PagedList
          query={query}
          renderItem={renderRow}
          skeleton={<RowSkeleton />}
          empty={
            <EmptyState
              icon="chatbubbles-outline"
              title={t("empty.title")}
              message={t("empty.message")}
              action={{
                label: t("empty.action"),
                onPress: () => navigation.popTo("Tabs", { screen: "Market" }),
              }}
            />
          }
        />
      ) : (
        <GuestState icon="chatbubbles-outline" title={t("guestTitle")} />
      )}
    </Screen>
  );
}
