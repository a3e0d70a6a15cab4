import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { useFormat } from "@/hooks/useFormat";
import type { Schemas } from "@/lib/api/types";
import type { Currency } from "@/lib/market/currencies";
import { formatPrice } from "@/lib/market/price";

interface LimitNoticesProps {
  limits: Schemas["ListingLimits"];
  currency: Currency;
  isNewListing: boolean;
}

/** Names the limits that would refuse the listing, before the member puts work into it. */
export function LimitNotices({ limits, currency, isNewListing }: LimitNoticesProps): ReactElement {
  const { t } = useTranslation("market");
  const { locale, formatDateTime } = useFormat();
  const { remainingDailyCount, priceCap, priceCapEndsAt } = limits;
  return (
    <>
      {isNewListing && remainingDailyCount === 0 && (
        <Notice tone="warning" icon="time-outline" message={t("limits.daily")} />
      )}
      {priceCap !== undefined && priceCapEndsAt !== undefined && (
        <Notice
          icon="shield-checkmark-outline"
          title={t("limits.priceCapTitle", { price: formatPrice(priceCap, locale, currency) })}
          message={t("limits.priceCapMessage", { time: formatDateTime(priceCapEndsAt) })}
        />
      )}
    </>
  );
}
