import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";

import { Card } from "./Card";
import { ClampedText } from "./ClampedText";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ActivityCardProps {
  leading: ReactNode;
  heading: string;
  /** The item that the activity concerns. */
  subject?: string;
  reason?: string;
  /** Precedes the time. */
  source?: string;
  createdAt: string;
  tag?: ReactNode;
  onPress?: () => void;
  /** Buttons, outside the pressable area. */
  children?: ReactNode;
}

/** One dated entry of an inbox or a log. */
export function ActivityCard({
  leading,
  heading,
  subject,
  reason,
  source,
  createdAt,
  tag,
  onPress,
  children,
}: ActivityCardProps): ReactElement {
  const { t } = useTranslation("common");
  const time = useFormat().formatRelativeTime(createdAt);
  const Container = onPress ? Touchable : View;

  return (
    <Card>
      <Container onPress={onPress} style={styles.row}>
        {leading}
        <View style={styles.texts}>
          <Text variant="bodyStrong">{heading}</Text>
          {subject ? (
            <ClampedText variant="label" color="textSecondary" numberOfLines={2}>
              {subject}
            </ClampedText>
          ) : null}
          {reason ? <Text variant="label">{t("notices.reason", { reason })}</Text> : null}
          <View style={styles.footer}>
            {tag}
            <Text variant="metadata" color="textSecondary" style={styles.time}>
              {source ? `${source} · ${time}` : time}
            </Text>
          </View>
        </View>
      </Container>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.gap },
  texts: { flex: 1, gap: 2 },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  time: { flexShrink: 1 },
});
