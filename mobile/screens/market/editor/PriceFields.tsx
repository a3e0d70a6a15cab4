import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FieldGrid } from "@/components/forms/FieldGrid";
import { NumberField } from "@/components/forms/NumberField";
import { useLocale } from "@/contexts/LocaleContext";
import { formatPrice, parsePrice } from "@/lib/market/price";

import { CurrencyPicker } from "../CurrencyPicker";
import type { ListingFormHandle } from "./useListingForm";

interface PriceFieldsProps {
  control: ListingFormHandle["control"];
  isDaily: boolean;
}

/** Shows the parsed price under the field, since `18.500` and `18,50` are easily confused. */
export function PriceFields({ control, isDaily }: PriceFieldsProps): ReactElement {
  const { t } = useTranslation("market");
  const { locale } = useLocale();
  const { value: currency, onChange } = useController({ control, name: "currency" }).field;
  const price = parsePrice(useWatch({ control, name: "price" }), currency);
  return (
    <FieldGrid>
      <NumberField
        control={control}
        name="price"
        label={isDaily ? t("fields.dailyPrice") : t("fields.price")}
        hint={price === null ? undefined : formatPrice(price, locale, currency)}
      />
      <CurrencyPicker value={currency} onChange={onChange} />
    </FieldGrid>
  );
}
