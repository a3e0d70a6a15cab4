import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { FilterButton } from "@/components/ui/FilterButton";
import { HeaderRow } from "@/components/ui/HeaderRow";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { TabHeader } from "@/components/ui/TabHeader";
import { useAccount } from "@/hooks/useAccount";
import { useMemberAction } from "@/hooks/useMemberAction";
import { buildListingQuery, DEFAULT_FILTERS } from "@/lib/market/filters";
import { LISTING_KINDS, type ListingKind } from "@/lib/market/kinds";

import { ListingGrid } from "./ListingGrid";
import { MarketFilterSheet } from "./MarketFilterSheet";
import { useActiveFilters } from "./useActiveFilters";

export function MarketScreen(): ReactElement {
  const { t } = useTranslation("market");
  const navigation = useNavigation();
  const homeCountry = useAccount()?.country;
  const [kind, setKind] = useState<ListingKind>("van");
  const [searchText, setSearchText] = useState("");
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const listingQuery = buildListingQuery(kind, searchText, filters, homeCountry);
  const activeFilters = useActiveFilters(listingQuery);
  const openEditor = useMemberAction(() => navigation.navigate("ListingEditor", { kind }));

  /** A price range for vans would hide every part, so it ends with its kind. */
  function changeKind(nextKind: ListingKind): void {
    if (nextKind === kind) return;
    setKind(nextKind);
    setFilters({ ...filters, minPriceText: "", maxPriceText: "" });
  }

  function clearFilters(): void {
    setSearchText("");
    setFilters(DEFAULT_FILTERS);
  }

  return (
    <Screen>
      <TabHeader title={t("title")}>
        <HeaderRow>
          <SearchField
            placeholder={t(`search.${kind}`)}
            value={searchText}
            onSearch={setSearchText}
          />
          <FilterButton activeCount={activeFilters.length} onPress={() => setIsSheetOpen(true)} />
        </HeaderRow>
        <HeaderRow>
          <SegmentedControl
            options={LISTING_KINDS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
            value={kind}
            onChange={changeKind}
          />
        </HeaderRow>
        {activeFilters.length > 0 && (
          <ChipRow>
            {activeFilters.map(({ label, clearedValues }) => (
              <Chip
                key={label}
                isSelected
                icon="close"
                label={label}
                onPress={() => setFilters({ ...filters, ...clearedValues })}
              />
            ))}
          </ChipRow>
        )}
      </TabHeader>
      <ListingGrid
        key={JSON.stringify(listingQuery)}
        kind={kind}
        listingQuery={listingQuery}
        onCreate={openEditor}
        onClearFilters={searchText || activeFilters.length > 0 ? clearFilters : undefined}
      />
      <MarketFilterSheet
        isOpen={isSheetOpen}
        hasDates={kind === "rental"}
        filters={filters}
        onApply={setFilters}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
