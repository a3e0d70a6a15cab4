import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import type { Schemas } from "@/lib/api/types";
import { countDays, getToday } from "@/lib/format/calendarDate";

import { DateBlock } from "../DateBlock";

export function DatesCard({ event }: { event: Schemas["EventSummary"] }): ReactElement {
  const { t } = useTranslation("events");
  const { formatDate, formatDateRange } = useFormat();
  const { startDate, endDate } = event;
  const weekdays = [...new Set([startDate, endDate])]
    .map((date) => formatDate(date, "weekday"))
    .join("–");

  function describeTiming(): string {
    const today = getToday();
    if (today > endDate) return t("detail.ended");
    if (today >= startDate) return t("detail.ongoing");
    return t("detail.startsIn", { count: countDays({ start: today, end: startDate }) - 1 });
  }

  return (
    <Card style={styles.card}>
      <DateBlock event={event} />
      <View style={styles.texts}>
        <Text variant="section">{formatDateRange(startDate, endDate)}</Text>
        <Text variant="label" color="textSecondary">{`${weekdays} · ${describeTiming()}`}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: spacing.gap },
  texts: { flex: 1, gap: 2 },
});
