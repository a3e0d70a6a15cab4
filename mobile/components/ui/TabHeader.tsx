import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_BAR_FONT_SCALE, sizes, spacing } from "@/constants/theme";
import { useMemberAction } from "@/hooks/useMemberAction";
import { useUnreadCounts } from "@/hooks/useUnreadCounts";

import { HeaderSurface } from "./HeaderSurface";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface TabHeaderProps {
  title: string;
  /** Icon buttons before the bell. */
  actions?: ReactNode;
  /** The band below the title: `HeaderRow` and `ChipRow` elements. */
  children?: ReactNode;
}

export function TabHeader({ title, actions, children }: TabHeaderProps): ReactElement {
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
    <HeaderSurface>
      <View style={styles.bar}>
        <Text
          role="heading"
          variant="screenTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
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
      </View>
      {children ? <View style={styles.band}>{children}</View> : null}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.gutter,
    paddingRight: spacing.gap,
  },
  title: { flex: 1 },
  band: { gap: spacing.sm, paddingBottom: spacing.gap },
});
