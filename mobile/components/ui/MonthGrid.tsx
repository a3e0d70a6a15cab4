import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar } from "react-native-calendars";

import { MAX_BAR_FONT_SCALE, overlayColors, spacing } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { listDates, type CalendarDate, type CalendarMonth } from "@/lib/format/calendarDate";

import { CalendarDay, type DayMarkings } from "./CalendarDay";
import { Text } from "./Text";

const MONDAY = 1;
/** Any week from Monday to Sunday, for the names of its days. */
const REFERENCE_WEEK = listDates({ start: "2024-01-01", end: "2024-01-07" });

interface MonthGridProps {
  month: CalendarMonth;
  markings: DayMarkings;
  minDate?: CalendarDate;
  onDayPress: (date: CalendarDate) => void;
}

function WeekdayRow(): ReactElement {
  const { formatDate } = useFormat();
  return (
    <View aria-hidden style={styles.weekdays}>
      {REFERENCE_WEEK.map((date) => (
        <Text
          key={date}
          variant="metadata"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.weekday}
        >
          {formatDate(date, "weekday")}
        </Text>
      ))}
    </View>
  );
}

/** The days of `month` in weeks from Monday. `MonthSwitcher` is its header. */
export function MonthGrid({ month, markings, minDate, onDayPress }: MonthGridProps): ReactElement {
  const { colors } = useTheme();
  const calendarTheme = useMemo(
    () => ({
      calendarBackground: overlayColors.transparent,
      "stylesheet.calendar.main": {
        week: {
          flexDirection: "row",
          borderTopWidth: StyleSheet.hairlineWidth,
          borderTopColor: colors.border,
        },
      },
    }),
    [colors],
  );
  return (
    <Calendar
      // Calendar reads its theme once, and would announce a change of month in English.
      key={month + colors.border}
      current={`${month}-15`}
      firstDay={MONDAY}
      hideExtraDays
      minDate={minDate}
      markedDates={markings}
      customHeader={WeekdayRow}
      dayComponent={CalendarDay}
      onDayPress={({ dateString }) => onDayPress(dateString)}
      theme={calendarTheme}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: "row", paddingBottom: spacing.sm },
  weekday: { flex: 1, textAlign: "center" },
});
