import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";
import type { ListingQuery } from "@/lib/api/listings";
import type { MarketFilters } from "@/lib/market/filters";
import { formatPrice } from "@/lib/market/price";

interface ActiveFilter {
  label: string;
  clearedValues: Partial<MarketFilters>;
}

/** Describes each filter that narrows `query`. A price sort is one: it matches a single currency. */
export function useActiveFilters(query: ListingQuery): ActiveFilter[] {
  const { t } = useTranslation("market");
  const { locale, formatCountry, formatDateRange } = useFormat();
  const { country, currency, min, max, from, to, sort = "newest" } = query;
  const filters: ActiveFilter[] = [];

  if (country) {
    filters.push({ label: formatCountry(country), clearedValues: { country: undefined } });
  }
  if (min !== undefined) {
    const label = t("filters.fromPrice", { price: formatPrice(min, locale, currency) });
    filters.push({ label, clearedValues: { minPriceText: "" } });
  }
  if (max !== undefined) {
    const label = t("filters.upToPrice", { price: formatPrice(max, locale, currency) });
    filters.push({ label, clearedValues: { maxPriceText: "" } });
  }
  if (from && to) {
    filters.push({ label: formatDateRange(from, to), clearedValues: { dates: null } });
  }
  if (sort !== "newest") {
    filters.push({
      label: `${t(`sorts.${sort}`)} (${currency})`,
      clearedValues: { sort: "newest" },
    });
  }
  return filters;
}
