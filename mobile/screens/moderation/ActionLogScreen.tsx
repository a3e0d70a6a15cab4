import type { ListRenderItem } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { RowSkeleton } from "@/components/ui/Skeletons";
import { useApi } from "@/hooks/useApi";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { useRefetchOnFocus } from "@/hooks/useRefetchOnFocus";
import { listModerationActions, moderationKeys } from "@/lib/api/moderation";
import type { Schemas } from "@/lib/api/types";
import type { ScreenProps } from "@/navigation/types";

import { ActionLogCard } from "./ActionLogCard";

const renderEntry: ListRenderItem<Schemas["ModerationAction"]> = ({ item }) => (
  <ActionLogCard entry={item} />
);

export function ActionLogScreen({ navigation }: ScreenProps<"ModerationLog">): ReactElement {
  const { t } = useTranslation("moderation");
  const api = useApi();
  const query = usePagedQuery({
    queryKey: moderationKeys.log,
    fetchPage: (cursor, signal) => listModerationActions(api, cursor, signal),
    isPersisted: false,
  });
  useRefetchOnFocus(moderationKeys.log);

  return (
    <Screen>
      <ScreenHeader title={t("log.title")} />
      <PagedList
        query={query}
        renderItem={renderEntry}
        skeleton={<RowSkeleton />}
        empty={
          <EmptyState
            icon="mci:history"
            title={t("log.empty.title")}
            message={t("log.empty.message")}
            action={{ label: t("log.empty.action"), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
