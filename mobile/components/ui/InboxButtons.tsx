import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useMemberAction } from "@/hooks/useMemberAction";
import { useUnreadCounts } from "@/hooks/useUnreadCounts";

import { IconButton } from "./IconButton";

/** The bell and the chat icon, with their unread counts, at the top right of every tab. */
export function InboxButtons(): ReactElement {
  const { t } = useTranslation("common");
  const navigation = useNavigation();
  const openInbox = useMemberAction(
    (name: "Notifications" | "Conversations") => navigation.navigate(name),
    { isPrivate: true },
  );
  const { notificationCount, messageCount } = useUnreadCounts();

  function getLabel(label: string, count: number): string {
    return count > 0 ? t("header.unread", { label, count }) : label;
  }

  return (
    <>
      <IconButton
        icon="notifications-outline"
        label={getLabel(t("header.notifications"), notificationCount)}
        badgeCount={notificationCount}
        onPress={() => openInbox("Notifications")}
      />
      <IconButton
        icon="chatbubble-ellipses-outline"
        label={getLabel(t("header.messages"), messageCount)}
        badgeCount={messageCount}
        onPress={() => openInbox("Conversations")}
      />
    </>
  );
}
