import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_BAR_FONT_SCALE, spacing } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { addCalendarMonths, type CalendarMonth } from "@/lib/format/calendarDate";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface MonthSwitcherProps {
  month: CalendarMonth;
  minMonth?: CalendarMonth;
  maxMonth?: CalendarMonth;
  onChange: (month: CalendarMonth) => void;
  /** Icon buttons before the arrows. */
  actions?: ReactNode;
}

export function MonthSwitcher({
  month,
  minMonth,
  maxMonth,
  onChange,
  actions,
}: MonthSwitcherProps): ReactElement {
  const { t } = useTranslation("common");
  const { formatMonth } = useFormat();
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        aria-live="polite"
        variant="bodyStrong"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.month}
      >
        {formatMonth(month)}
      </Text>
      {actions}
      <IconButton
        icon="chevron-back"
        label={t("calendar.previousMonth")}
        disabled={minMonth !== undefined && month <= minMonth}
        onPress={() => onChange(addCalendarMonths(month, -1))}
      />
      <IconButton
        icon="chevron-forward"
        label={t("calendar.nextMonth")}
        disabled={maxMonth !== undefined && month >= maxMonth}
        onPress={() => onChange(addCalendarMonths(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  month: { flex: 1, paddingLeft: spacing.gap },
});
