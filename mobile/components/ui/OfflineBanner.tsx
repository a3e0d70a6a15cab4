import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { spacing } from "@/constants/theme";
import { useIsOnline } from "@/hooks/useIsOnline";
import { createThemedStyles } from "@/hooks/useTheme";

import { Icon } from "./Icon";
import { Text } from "./Text";

/** Renders nothing while the API is reachable. */
export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation("common");
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <View role="status" aria-live="polite" style={[styles.banner, style]}>
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text variant="labelStrong" color="warning">
        {t("offline")}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gap,
    paddingVertical: 6,
    backgroundColor: colors.warningTint,
  },
}));
