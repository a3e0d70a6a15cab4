import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { createThemedStyles } from "@/hooks/useTheme";
import { hasPaymentRisk } from "@/lib/chat/paymentRisk";
import type { TimelineMessage } from "@/lib/chat/timeline";

import { SendFailure } from "./SendFailure";

export const BUBBLE_RADIUS = 18;
const TAIL_RADIUS = 4;
const STATE_ICONS = { sending: "time-outline", sent: "checkmark", failed: "alert-circle" } as const;

interface MessageBubbleProps extends Omit<TimelineMessage, "_id" | "user"> {
  id: string;
  isLastOfGroup: boolean;
}

export const MessageBubble = memo(function MessageBubble({
  id,
  text,
  createdAt,
  state,
  problem,
  isLastOfGroup,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation("messages");
  const styles = useStyles();
  const time = useFormat().formatTime(new Date(createdAt).toISOString());
  const isOwn = state !== "received";
  const tailStyle = isOwn ? styles.ownTail : styles.receivedTail;

  return (
    <View style={[styles.row, isOwn && styles.ownRow, isLastOfGroup && styles.groupEnd]}>
      <View style={[styles.bubble, isOwn && styles.ownBubble, isLastOfGroup && tailStyle]}>
        <Text selectable color={isOwn ? "onFill" : "text"} style={styles.body}>
          {text}
        </Text>
        <View
          accessible
          role="img"
          aria-label={`${t(`states.${state}`)}, ${time}`}
          style={styles.status}
        >
          <Text variant="metadata" color={isOwn ? "onFill" : "textSecondary"}>
            {time}
          </Text>
          {isOwn && <Icon name={STATE_ICONS[state]} size={14} color="onFill" />}
        </View>
      </View>
      {problem && <SendFailure clientId={id} problem={problem} />}
      {!isOwn && hasPaymentRisk(text) && (
        <View style={styles.safetyNote}>
          <Notice tone="warning" icon="shield-outline" message={t("safetyNote")} />
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: "flex-start", paddingBottom: 3 },
  ownRow: { alignItems: "flex-end" },
  groupEnd: { paddingBottom: spacing.gap },
  bubble: {
    maxWidth: "80%",
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: BUBBLE_RADIUS,
    backgroundColor: colors.surface,
  },
  ownBubble: { backgroundColor: colors.accentFill },
  ownTail: { borderBottomRightRadius: TAIL_RADIUS },
  receivedTail: { borderBottomLeftRadius: TAIL_RADIUS },
  body: { flexShrink: 1 },
  status: { alignSelf: "flex-end", flexDirection: "row", alignItems: "center", gap: spacing.xs },
  safetyNote: { alignSelf: "stretch", paddingTop: spacing.sm },
}));
