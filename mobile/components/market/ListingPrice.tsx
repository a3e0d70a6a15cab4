import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui/Text";
import type { ColorName, TextVariant } from "@/constants/theme";
import { useLocale } from "@/contexts/LocaleContext";
import type { Schemas } from "@/lib/api/types";
import { formatPrice } from "@/lib/market/price";

interface ListingPriceProps {
  listing: Pick<Schemas["ListingSummary"], "price" | "currency" | "pricePer">;
  variant: TextVariant;
  color?: ColorName;
}

/** `unit` is empty, or follows `amount` with its own leading space. */
export function usePriceText({ price, currency, pricePer }: ListingPriceProps["listing"]): {
  amount: string;
  unit: string;
} {
  const { t } = useTranslation("market");
  const { locale } = useLocale();
  if (price === 0) return { amount: t("price.free"), unit: "" };
  return {
    amount: formatPrice(price, locale, currency),
    unit: pricePer === "day" ? ` ${t("price.perDay")}` : "",
  };
}

export function ListingPrice({ listing, variant, color }: ListingPriceProps): ReactElement {
  const { amount, unit } = usePriceText(listing);
  return (
    <Text variant={variant} color={color}>
      {amount}
      <Text variant="label" color="textSecondary">
        {unit}
      </Text>
    </Text>
  );
}
