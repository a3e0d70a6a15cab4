import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import type { Schemas } from "@/lib/api/types";

interface ReportedMessagesProps {
  messages: Schemas["ReportedMessage"][];
  authorName: string | undefined;
}

export function ReportedMessages({ messages, authorName }: ReportedMessagesProps): ReactElement {
  const { t } = useTranslation("moderation");
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {messages.map(({ isFromReporter, body }, index) => (
        <View key={index} style={[styles.bubble, isFromReporter && styles.reporterBubble]}>
          <Text variant="metadataStrong" color={isFromReporter ? "textSecondary" : "accent"}>
            {isFromReporter ? t("reporter") : authorName}
          </Text>
          <Text variant="label" selectable>
            {body}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: spacing.sm, marginTop: spacing.xs },
  bubble: {
    alignSelf: "flex-start",
    maxWidth: "88%",
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  reporterBubble: { alignSelf: "flex-end" },
}));
