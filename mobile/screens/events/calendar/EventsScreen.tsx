import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FilterButton } from "@/components/ui/FilterButton";
import { HeaderRow } from "@/components/ui/HeaderRow";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { TabHeader } from "@/components/ui/TabHeader";
import { useMemberAction } from "@/hooks/useMemberAction";

import { EventFilterSheet } from "./EventFilterSheet";
import { EventList } from "./EventList";
import { MonthBar } from "./MonthBar";
import { useCalendarScroll } from "./useCalendarScroll";
import { useEventCalendar } from "./useEventCalendar";

export function EventsScreen(): ReactElement {
  const { t } = useTranslation("events");
  const navigation = useNavigation();
  const calendar = useEventCalendar();
  const scroll = useCalendarScroll(calendar);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const openEditor = useMemberAction(() => navigation.navigate("EventEditor"));
  const activeFilterCount = Object.values(calendar.filters).filter(Boolean).length;

  return (
    <Screen>
      <TabHeader title={t("title")}>
        <HeaderRow>
          <SearchField
            placeholder={t("search")}
            value={calendar.searchText ?? ""}
            onSearch={calendar.setSearchText}
          />
          <FilterButton
            activeCount={activeFilterCount}
            onPress={() => setIsFilterSheetOpen(true)}
          />
        </HeaderRow>
        {!calendar.searchText && <MonthBar calendar={calendar} scroll={scroll} />}
      </TabHeader>
      <EventList
        calendar={calendar}
        scroll={scroll}
        isFiltered={activeFilterCount > 0 || Boolean(calendar.searchText)}
        onSubmitEvent={openEditor}
      />
      <EventFilterSheet
        isOpen={isFilterSheetOpen}
        value={calendar.filters}
        onApply={calendar.setFilters}
        onClose={() => setIsFilterSheetOpen(false)}
      />
    </Screen>
  );
}
