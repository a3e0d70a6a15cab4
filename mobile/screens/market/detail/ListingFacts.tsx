import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FactGrid, type Fact } from "@/components/ui/FactGrid";
import { useFormat } from "@/hooks/useFormat";
import type { Schemas } from "@/lib/api/types";

/** Shows the facts that the seller gave. */
export function ListingFacts({ listing }: { listing: Schemas["Listing"] }): ReactElement {
  const { t } = useTranslation("market");
  const { formatDateRange, formatNumber } = useFormat();
  const { availableFrom, availableTo, mileageKm } = listing;
  const availability = availableFrom && availableTo && formatDateRange(availableFrom, availableTo);
  const condition = listing.condition === "na" ? undefined : t(`conditions.${listing.condition}`);
  const mileage = mileageKm === undefined ? undefined : `${formatNumber(mileageKm)} km`;

  const facts: Fact[] = [
    {
      icon: "calendar-outline",
      label: t("fields.availability"),
      value: availability,
      isWide: true,
    },
    { icon: "time-outline", label: t("fields.year"), value: listing.year },
    { icon: "speedometer-outline", label: t("fields.mileage"), value: mileage },
    { icon: "mci:car-seat", label: t("fields.seats"), value: listing.seatCount },
    { icon: "bed-outline", label: t("fields.berths"), value: listing.berthCount },
    { icon: "pricetag-outline", label: t("fields.condition"), value: condition },
  ];
  return <FactGrid facts={facts.filter(({ value }) => value !== undefined)} />;
}
