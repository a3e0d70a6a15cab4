import { useMemo, useState } from "react";

import { useApi } from "@/hooks/useApi";
import { usePagedQuery, type PagedQuery } from "@/hooks/usePagedQuery";
import { eventKeys, listEvents } from "@/lib/api/events";
import type { Schemas } from "@/lib/api/types";
import { toEventQuery, type EventFilters, type EventSelection } from "@/lib/events/selection";
import {
  getToday,
  toCalendarMonth,
  type CalendarDate,
  type CalendarMonth,
} from "@/lib/format/calendarDate";

export interface EventCalendar extends EventSelection {
  query: PagedQuery<Schemas["EventSummary"], Schemas["EventPage"]>;
  month: CalendarMonth;
  /** Today, unless past events are included. */
  minDate: CalendarDate | undefined;
  /** Changes with the list's content. */
  listKey: string;
  setSearchText: (text: string) => void;
  setFilters: (filters: EventFilters) => void;
  setMonth: (month: CalendarMonth) => void;
  setDay: (day: CalendarDate | undefined) => void;
  clearSelection: () => void;
}

export function useEventCalendar(): EventCalendar {
  const api = useApi();
  const [selection, setSelection] = useState<EventSelection>({ filters: {} });
  const query = usePagedQuery({
    queryKey: eventKeys.list(selection),
    fetchPage: (cursor, signal) =>
      listEvents(api, { ...toEventQuery(selection, getToday()), cursor }, signal),
  });
  const today = getToday();
  const currentMonth = toCalendarMonth(today);
  const month = selection.month ?? currentMonth;
  const minDate = selection.filters.past ? undefined : today;
  // A cached list can be weeks old.
  const items = useMemo(
    () => query.items.filter(({ endDate }) => !minDate || endDate >= minDate),
    [query.items, minDate],
  );

  function updateSelection(changes: Partial<EventSelection>): void {
    setSelection((current) => ({ ...current, ...changes }));
  }

  function setFilters(filters: EventFilters): void {
    const isPastOpen = month < currentMonth || (selection.day ?? today) < today;
    updateSelection(
      isPastOpen && !filters.past ? { filters, month: undefined, day: undefined } : { filters },
    );
  }

  return {
    ...selection,
    query: { ...query, items },
    month,
    minDate,
    listKey: JSON.stringify(selection),
    setSearchText: (text) => updateSelection({ searchText: text || undefined }),
    setFilters,
    setMonth: (nextMonth) =>
      updateSelection({
        month: nextMonth === currentMonth ? undefined : nextMonth,
        day: undefined,
      }),
    setDay: (day) => updateSelection({ day }),
    clearSelection: () => setSelection({ filters: {} }),
  };
}
