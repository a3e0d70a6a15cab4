import { useNavigation } from "@react-navigation/native";
import type { ListRenderItem } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import type { Schemas } from "@/lib/api/types";

import { QueueCard, QueueCardSkeleton } from "./queue/QueueCard";
import { QueueCounters } from "./queue/QueueCounters";
import { useModerationQueue } from "./queue/useModerationQueue";

function getItemKey({ targetType, targetId }: Schemas["ModerationItem"]): string {
  return `${targetType}:${targetId}`;
}

// The key resets the state of a card that the list recycles for another item.
const renderItem: ListRenderItem<Schemas["ModerationItem"]> = ({ item }) => (
  <QueueCard key={getItemKey(item)} item={item} />
);

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation("moderation");
  const navigation = useNavigation();
  const { queueName, setQueueName, query, counts } = useModerationQueue();
  const openLog = (): void => navigation.navigate("ModerationLog");

  return (
    <Screen>
      <ScreenHeader
        title={t("title")}
        actions={<IconButton icon="mci:history" label={t("log.title")} onPress={openLog} />}
      />
      <QueueCounters counts={counts} value={queueName} onChange={setQueueName} />
      <PagedList
        key={queueName}
        query={query}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        skeleton={<QueueCardSkeleton />}
        empty={
          <EmptyState
            icon="checkmark-done"
            title={t("emptyQueue.title")}
            message={t(`emptyQueue.${queueName}`)}
            action={{ label: t("emptyQueue.action"), onPress: openLog }}
          />
        }
      />
    </Screen>
  );
}
