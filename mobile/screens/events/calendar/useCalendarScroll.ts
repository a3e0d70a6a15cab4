import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type RefObject } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

import type { Schemas } from "@/lib/api/types";
import { getListMonth } from "@/lib/events/selection";
import type { CalendarMonth } from "@/lib/format/calendarDate";

import type { EventCalendar } from "./useEventCalendar";

/** The scroll offset from which most of the month grid is under the header. */
const COLLAPSE_OFFSET = 180;

export interface CalendarScroll {
  listRef: RefObject<FlashListRef<Schemas["EventSummary"]> | null>;
  isCollapsed: boolean;
  /** The open month, or while the grid is collapsed, the month of the first visible event. */
  visibleMonth: CalendarMonth;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  expandCalendar: () => void;
}

/** The month grid is the list's header, so it collapses with the finger and needs no layout pass. */
export function useCalendarScroll({ query, month, listKey }: EventCalendar): CalendarScroll {
  const listRef = useRef<FlashListRef<Schemas["EventSummary"]>>(null);
  const [collapse, setCollapse] = useState<{ listKey: string; month: CalendarMonth }>();
  const collapsedMonth = collapse?.listKey === listKey ? collapse.month : undefined;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listKey]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const isCollapsed = nativeEvent.contentOffset.y > COLLAPSE_OFFSET && query.items.length > 0;
    const topEvent = isCollapsed
      ? query.items[listRef.current?.getFirstVisibleIndex() ?? 0]
      : undefined;
    const topMonth = topEvent && getListMonth(topEvent, month);
    if (!topMonth) setCollapse(undefined);
    else if (topMonth !== collapsedMonth) setCollapse({ listKey, month: topMonth });
  }

  return {
    listRef,
    isCollapsed: collapsedMonth !== undefined,
    visibleMonth: collapsedMonth ?? month,
    handleScroll,
    expandCalendar: () => listRef.current?.scrollToOffset({ offset: 0, animated: true }),
  };
}
