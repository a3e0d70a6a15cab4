import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { DayMarkings } from "@/components/ui/CalendarDay";
import { MonthGrid } from "@/components/ui/MonthGrid";
import { Text } from "@/components/ui/Text";
import { overlayColors, radii, spacing } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";
import { getBarSegments } from "@/lib/events/calendarBars";
import { EVENT_KINDS } from "@/lib/events/kinds";
import { getMonthRange, listDates, type CalendarDate } from "@/lib/format/calendarDate";

import type { EventCalendar } from "./useEventCalendar";

export function EventMonthGrid({ calendar }: { calendar: EventCalendar }): ReactElement {
  const { t } = useTranslation("events");
  const { colors } = useTheme();
  const styles = useStyles();
  const { query, month, day, minDate, setDay } = calendar;

  function createMarking(date: CalendarDate): DayMarkings[string] {
    const segments = getBarSegments(query.firstPage?.spans ?? [], date);
    return {
      selected: date === day,
      accessibilityLabel: segments
        .flatMap((segment) => (segment ? t(`kinds.${segment.kind}`) : []))
        .join(", "),
      periods: segments.map((segment) => ({
        color: segment ? colors[segment.kind] : overlayColors.transparent,
        startingDay: segment?.isStart,
        endingDay: segment?.isEnd,
      })),
    };
  }

  return (
    <View style={styles.panel}>
      <MonthGrid
        month={month}
        minDate={minDate}
        markings={Object.fromEntries(
          listDates(getMonthRange(month)).map((date) => [date, createMarking(date)]),
        )}
        onDayPress={(date) => setDay(date === day ? undefined : date)}
      />
      <View aria-hidden style={styles.legend}>
        {EVENT_KINDS.map((kind) => (
          <View key={kind} style={styles.legendEntry}>
            <View style={[styles.swatch, { backgroundColor: colors[kind] }]} />
            <Text variant="metadata" color="textSecondary">
              {t(`kinds.${kind}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    paddingHorizontal: 6,
    paddingVertical: spacing.gap,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  legend: {
    flexDirection: "row",
    justifyContent: "center",
    gap: spacing.gutter,
    paddingTop: spacing.sm,
  },
  legendEntry: { flexDirection: "row", alignItems: "center", gap: 6 },
  swatch: { width: 16, height: 4, borderRadius: radii.round },
}));
