import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { addCalendarDays, getToday, toCalendarDate } from "@/lib/format/calendarDate";

export function DaySeparator({ time }: { time: number }): ReactElement {
  const { t } = useTranslation("messages");
  const { formatDate } = useFormat();
  const date = toCalendarDate(new Date(time));
  const today = getToday();
  const relativeLabels: Partial<Record<string, string>> = {
    [today]: t("days.today"),
    [addCalendarDays(today, -1)]: t("days.yesterday"),
  };
  return (
    <Text variant="metadataStrong" color="textSecondary" style={styles.label}>
      {relativeLabels[date] ?? formatDate(date)}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { paddingVertical: spacing.gap, textAlign: "center" } });
