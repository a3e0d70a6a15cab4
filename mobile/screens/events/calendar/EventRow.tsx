import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { ClampedText } from "@/components/ui/ClampedText";
import { StatusTag } from "@/components/ui/StatusTag";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import type { Schemas } from "@/lib/api/types";

import { DateBlock } from "../DateBlock";

export const EventRow = memo(function EventRow({
  event,
}: {
  event: Schemas["EventSummary"];
}): ReactElement {
  const { t } = useTranslation("events");
  const { formatDateRange, formatCountry } = useFormat();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate("EventDetail", { id: event.id })} style={styles.row}>
      <DateBlock event={event} />
      <View style={styles.texts}>
        <ClampedText variant="bodyStrong" numberOfLines={2}>
          {event.name}
        </ClampedText>
        <ClampedText variant="label" color="textSecondary" numberOfLines={2}>
          {`${event.venue}, ${formatCountry(event.country)}`}
        </ClampedText>
        <Text variant="metadata" color="textSecondary">
          <Text variant="metadataStrong" color={event.kind}>
            {t(`kinds.${event.kind}`)}
          </Text>
          {` · ${formatDateRange(event.startDate, event.endDate)}`}
          {event.attendeeCount > 0 && ` · ${t("attendance.count", { count: event.attendeeCount })}`}
        </Text>
        <StatusTag status={event.status} />
        {event.ownAttendance && (
          <Tag label={t("attendance.going")} tone="success" icon="checkmark" />
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", padding: spacing.gap },
  texts: { flex: 1, gap: 3 },
});
