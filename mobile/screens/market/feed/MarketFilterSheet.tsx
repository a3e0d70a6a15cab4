import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CountryPicker } from "@/components/forms/CountryPicker";
import { DateRangePicker } from "@/components/forms/DateRangePicker";
import { Field } from "@/components/forms/Field";
import { FieldGrid } from "@/components/forms/FieldGrid";
import { TextInput } from "@/components/forms/TextInput";
import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { FilterSheet } from "@/components/ui/FilterSheet";
import { useAccount } from "@/hooks/useAccount";
import { getToday } from "@/lib/format/calendarDate";
import {
  DEFAULT_FILTERS,
  resolveCurrency,
  validatePriceRange,
  type MarketFilters,
} from "@/lib/market/filters";

import { CurrencyPicker } from "../CurrencyPicker";

const SORTS = ["newest", "price_asc", "price_desc"] as const;

interface MarketFilterSheetProps {
  isOpen: boolean;
  hasDates: boolean;
  filters: MarketFilters;
  onApply: (filters: MarketFilters) => void;
  onClose: () => void;
}

export function MarketFilterSheet({
  hasDates,
  filters,
  ...sheetProps
}: MarketFilterSheetProps): ReactElement {
  const { t } = useTranslation("market");
  const homeCountry = useAccount()?.country;

  function renderFields(
    draft: MarketFilters,
    updateDraft: (changes: Partial<MarketFilters>) => void,
  ): ReactElement {
    const currency = resolveCurrency(draft, homeCountry);
    const { minError, maxError } = validatePriceRange(draft, currency);
    return (
      <>
        <Field label={t("filters.sort")}>
          <ChipRow isWrapped>
            {SORTS.map((sort) => (
              <Chip
                key={sort}
                label={t(`sorts.${sort}`)}
                isSelected={draft.sort === sort}
                onPress={() => updateDraft({ sort })}
              />
            ))}
          </ChipRow>
        </Field>
        <CountryPicker
          label={t("fields.country")}
          anyLabel={t("filters.anyCountry")}
          value={draft.country}
          onChange={(country) => updateDraft({ country, currency: undefined })}
        />
        {hasDates && (
          <DateRangePicker
            label={t("filters.dates")}
            value={draft.dates}
            minDate={getToday()}
            onChange={(dates) => updateDraft({ dates })}
          />
        )}
        <FieldGrid>
          <PriceBound
            label={t("filters.minPrice")}
            initialText={draft.minPriceText}
            error={minError}
            onChange={(minPriceText) => updateDraft({ minPriceText, currency })}
          />
          <PriceBound
            label={t("filters.maxPrice")}
            initialText={draft.maxPriceText}
            error={maxError}
            onChange={(maxPriceText) => updateDraft({ maxPriceText, currency })}
          />
        </FieldGrid>
        <CurrencyPicker
          value={currency}
          hint={t("filters.currencyHint")}
          onChange={(nextCurrency) => updateDraft({ currency: nextCurrency })}
        />
      </>
    );
  }

  function isValid(draft: MarketFilters): boolean {
    const { minError, maxError } = validatePriceRange(draft, resolveCurrency(draft, homeCountry));
    return !minError && !maxError;
  }

  return (
    <FilterSheet {...sheetProps} value={filters} defaultValue={DEFAULT_FILTERS} isValid={isValid}>
      {renderFields}
    </FilterSheet>
  );
}

interface PriceBoundProps {
  label: string;
  initialText: string;
  error: string | undefined;
  onChange: (text: string) => void;
}

/** Holds its text: a value passed through the sheet's portal arrives late and moves the cursor. */
function PriceBound({ label, initialText, error, onChange }: PriceBoundProps): ReactElement {
  const { t } = useTranslation("market");
  const [text, setText] = useState(initialText);
  return (
    <Field label={label} error={error}>
      <TextInput
        aria-label={label}
        placeholder={t("filters.anyPrice")}
        inputMode="decimal"
        enterKeyHint="done"
        value={text}
        hasError={Boolean(error)}
        onChangeText={(nextText) => {
          setText(nextText);
          onChange(nextText);
        }}
      />
    </Field>
  );
}
