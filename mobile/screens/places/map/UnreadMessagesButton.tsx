import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { useUnreadCounts } from "@/hooks/useUnreadCounts";

/** The map has no header, so the chat icon appears only while there are unread messages. */
export function UnreadMessagesButton(): ReactElement | null {
  const { t } = useTranslation("common");
  const navigation = useNavigation();
  const { messageCount } = useUnreadCounts();
  if (messageCount === 0) return null;
  return (
    <IconButton
      variant="floating"
      icon="chatbubble-ellipses-outline"
      label={t("header.unread", { label: t("header.messages"), count: messageCount })}
      badgeCount={messageCount}
      onPress={() => navigation.navigate("Conversations")}
    />
  );
}
