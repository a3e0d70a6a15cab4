import type { ListRenderItem } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { AvatarRowSkeleton } from "@/components/ui/Skeletons";
import type { Schemas } from "@/lib/api/types";
import type { ScreenProps } from "@/navigation/types";

import { NotificationCard } from "./NotificationCard";
import { useInbox } from "./useInbox";

const renderNotification: ListRenderItem<Schemas["Notification"]> = ({ item }) => (
  <NotificationCard notification={item} />
);

export function NotificationsScreen({ navigation }: ScreenProps<"Notifications">): ReactElement {
  const { t } = useTranslation("notifications");
  const query = useInbox();

  return (
    <Screen>
      <ScreenHeader title={t("title")} />
      <PagedList
        query={query}
        renderItem={renderNotification}
        skeleton={<AvatarRowSkeleton />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t("empty.title")}
            message={t("empty.message")}
            action={{
              label: t("empty.action"),
              onPress: () => navigation.popTo("Tabs", { screen: "Builds" }),
            }}
          />
        }
      />
    </Screen>
  );
}
