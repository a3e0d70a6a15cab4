import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { MonthSwitcher } from "@/components/ui/MonthSwitcher";
import { spacing } from "@/constants/theme";
import { getToday, toCalendarMonth } from "@/lib/format/calendarDate";

import type { CalendarScroll } from "./useCalendarScroll";
import type { EventCalendar } from "./useEventCalendar";

interface MonthBarProps {
  calendar: EventCalendar;
  scroll: CalendarScroll;
}

/** The part of the calendar that stays in the header while the list scrolls. */
export function MonthBar({ calendar, scroll }: MonthBarProps): ReactElement {
  const { t } = useTranslation("events");
  const { isCollapsed, visibleMonth, expandCalendar } = scroll;
  const currentMonth = toCalendarMonth(getToday());

  function renderAction(): ReactNode {
    if (isCollapsed) {
      return (
        <IconButton
          icon="calendar-outline"
          color="accent"
          label={t("calendar.expand")}
          onPress={expandCalendar}
        />
      );
    }
    if (calendar.month === currentMonth) return null;
    return (
      <Button
        isInBar
        label={t("calendar.today")}
        variant="ghost"
        size="small"
        onPress={() => calendar.setMonth(currentMonth)}
      />
    );
  }

  return (
    <View style={styles.bar}>
      <MonthSwitcher
        month={visibleMonth}
        minMonth={calendar.minDate && currentMonth}
        actions={renderAction()}
        onChange={(month) =>
          month === calendar.month ? expandCalendar() : calendar.setMonth(month)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.gap,
  },
});
