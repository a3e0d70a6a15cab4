import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui/Text";
import type { ColorName, TextVariant } from "@/constants/theme";
import { useLocale } from "@/contexts/LocaleContext";
import type { Schemas } from "@/lib/api/types";
import { formatPrice } from "@/lib/market/price";

interface ListingPriceProps {
  listing: Pick<Schemas["ListingSummary"], "price" | "currency" | "pricePer">;
  variant?: TextVariant;
  color?: ColorName;
}

export function ListingPrice({
  listing,
  variant = "bodyStrong",
  color,
}: ListingPriceProps): ReactElement {
  const { t } = useTranslation("market");
  const { locale } = useLocale();
  const isFree = listing.price === 0;
  return (
    <Text variant={variant} color={color}>
      {isFree ? t("price.free") : formatPrice(listing.price, locale, listing.currency)}
      {listing.pricePer === "day" && !isFree && (
        <Text variant="label" color="textSecondary">{` ${t("price.perDay")}`}</Text>
      )}
    </Text>
  );
}
