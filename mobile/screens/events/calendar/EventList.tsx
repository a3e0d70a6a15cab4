import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { PagedList } from "@/components/ui/PagedList";
import { Section } from "@/components/ui/Section";
import { RowSkeleton } from "@/components/ui/Skeletons";
import { spacing } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { Schemas } from "@/lib/api/types";
import { getListMonth } from "@/lib/events/selection";

import { EventMonthGrid } from "./EventMonthGrid";
import { EventRow } from "./EventRow";
import type { CalendarScroll } from "./useCalendarScroll";
import type { EventCalendar } from "./useEventCalendar";

interface EventListProps {
  calendar: EventCalendar;
  scroll: CalendarScroll;
  isFiltered: boolean;
  onSubmitEvent: () => void;
}

export function EventList({
  calendar,
  scroll: { listRef, handleScroll },
  isFiltered,
  onSubmitEvent,
}: EventListProps): ReactElement {
  const { t } = useTranslation("events");
  const { formatDate, formatMonth } = useFormat();
  const { query, searchText, setDay, clearSelection } = calendar;
  const month = searchText ? undefined : calendar.month;
  const day = searchText ? undefined : calendar.day;
  const isOnline = useIsOnline();
  const isLoading = isOnline && query.isFetching && !query.firstPage;
  // A grid without bars would push the empty, error or offline state out of view.
  const hasGrid = month !== undefined && (query.items.length > 0 || day !== undefined || isLoading);
  const addAction = { label: t("submit"), onPress: onSubmitEvent };
  const allDaysAction = { label: t("calendar.allDays"), onPress: () => setDay(undefined) };

  function renderEvent(event: Schemas["EventSummary"], index: number): ReactElement {
    const row = <EventRow event={event} />;
    if (day) {
      return index === 0 ? (
        <Section title={formatDate(day)} action={allDaysAction}>
          {row}
        </Section>
      ) : (
        row
      );
    }
    // The header already names the open month.
    const previousMonth = index === 0 ? month : getListMonth(query.items[index - 1], month);
    const eventMonth = getListMonth(event, month);
    return eventMonth === previousMonth ? (
      row
    ) : (
      <Section title={formatMonth(eventMonth)}>{row}</Section>
    );
  }

  const empty = day ? (
    <Notice icon="calendar-clear-outline" title={t("empty.day")} action={allDaysAction} />
  ) : (
    <EmptyState
      icon="calendar-clear-outline"
      title={t("empty.title")}
      message={t("empty.message")}
      action={addAction}
    />
  );

  return (
    <PagedList
      listRef={listRef}
      addAction={addAction}
      query={query}
      renderItem={({ item, index }) => renderEvent(item, index)}
      isHeaderFullBleed
      header={
        hasGrid && (
          <View style={styles.header}>
            <EventMonthGrid calendar={calendar} />
          </View>
        )
      }
      skeleton={<RowSkeleton />}
      empty={empty}
      onClearFilters={isFiltered ? clearSelection : undefined}
      onScroll={handleScroll}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
