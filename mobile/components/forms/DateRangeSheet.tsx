import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import type { DayMarkings } from "@/components/ui/CalendarDay";
import { MonthGrid } from "@/components/ui/MonthGrid";
import { MonthSwitcher } from "@/components/ui/MonthSwitcher";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useFormat } from "@/hooks/useFormat";
import {
  getToday,
  listDates,
  toCalendarMonth,
  type CalendarDate,
  type DateRange,
} from "@/lib/format/calendarDate";

/** The switcher and six weeks, so that the arrows do not move between months. */
const CALENDAR_HEIGHT = 332;

interface DateRangeSheetProps {
  title: string;
  initialRange: DateRange | null;
  minDate?: CalendarDate;
  onSelect: (range: DateRange | null) => void;
  onClose: () => void;
}

function createMarkings(range: DateRange): DayMarkings {
  return Object.fromEntries(
    listDates(range).map((date) => {
      const startingDay = date === range.start;
      const endingDay = date === range.end;
      return [date, { marked: true, selected: startingDay || endingDay, startingDay, endingDay }];
    }),
  );
}

/** A later day extends a one-day range; any other day starts a new range. */
function selectDate(range: DateRange | null, date: CalendarDate): DateRange {
  const isExtension = range !== null && range.start === range.end && date > range.start;
  return { start: isExtension ? range.start : date, end: date };
}

export function DateRangeSheet({
  title,
  initialRange,
  minDate,
  onSelect,
  onClose,
}: DateRangeSheetProps): ReactElement {
  const { t } = useTranslation("common");
  const { formatDateRange } = useFormat();
  const [range, setRange] = useState(initialRange);
  const [month, setMonth] = useState(() => toCalendarMonth(initialRange?.start ?? getToday()));

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            isExpanded
            label={t("actions.clear")}
            variant="secondary"
            onPress={() => onSelect(null)}
          />
          <Button
            isExpanded
            label={t("actions.done")}
            disabled={!range}
            onPress={() => onSelect(range)}
          />
        </>
      }
    >
      <Text aria-live="polite" color={range ? "accent" : "textSecondary"}>
        {range ? formatDateRange(range.start, range.end) : t("calendar.rangeHint")}
      </Text>
      <View style={styles.calendar}>
        <MonthSwitcher
          month={month}
          minMonth={minDate && toCalendarMonth(minDate)}
          onChange={setMonth}
        />
        <MonthGrid
          month={month}
          minDate={minDate}
          markings={range ? createMarkings(range) : {}}
          onDayPress={(date) => setRange((current) => selectDate(current, date))}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The margin leaves room for seven touch targets on a screen of 320 points.
  calendar: { minHeight: CALENDAR_HEIGHT, marginHorizontal: -14 },
});
