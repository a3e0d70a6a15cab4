import type { ListingQuery } from "@/lib/api/listings";
import type { Schemas } from "@/lib/api/types";
import type { DateRange } from "@/lib/format/calendarDate";

import { getDefaultCurrency, type Currency } from "./currencies";
import type { ListingKind } from "./kinds";
import { parsePrice, validatePrice } from "./price";

export interface MarketFilters {
  sort: Schemas["ListingSort"];
  country?: string;
  /** Set once the member chooses one or types a price; see `resolveCurrency`. */
  currency?: Currency;
  minPriceText: string;
  maxPriceText: string;
  dates: DateRange | null;
}

export const DEFAULT_FILTERS: MarketFilters = {
  sort: "newest",
  minPriceText: "",
  maxPriceText: "",
  dates: null,
};

export function resolveCurrency(filters: MarketFilters, homeCountry: string | undefined): Currency {
  return filters.currency ?? getDefaultCurrency(filters.country ?? homeCountry);
}

/** Returns the translation key of each bound's error. An empty bound is valid. */
export function validatePriceRange(
  { minPriceText, maxPriceText }: MarketFilters,
  currency: Currency,
): { minError?: string; maxError?: string } {
  const [minError, maxError] = [minPriceText, maxPriceText].map((text) =>
    text.trim() ? validatePrice(text, currency) : undefined,
  );
  const min = parsePrice(minPriceText, currency) ?? 0;
  const max = parsePrice(maxPriceText, currency) ?? Infinity;
  return { minError, maxError: max < min ? "market:errors.priceRange" : maxError };
}

export function buildListingQuery(
  kind: ListingKind,
  searchText: string,
  filters: MarketFilters,
  homeCountry: string | undefined,
): ListingQuery {
  const currency = resolveCurrency(filters, homeCountry);
  const min = parsePrice(filters.minPriceText, currency) ?? undefined;
  const max = parsePrice(filters.maxPriceText, currency) ?? undefined;
  const comparesPrices = min !== undefined || max !== undefined || filters.sort !== "newest";
  const dates = kind === "rental" ? filters.dates : null;
  return {
    kind,
    q: searchText || undefined,
    country: filters.country,
    sort: filters.sort,
    currency: comparesPrices ? currency : undefined,
    min,
    max,
    from: dates?.start,
    to: dates?.end,
  };
}
