import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FactGrid, type Fact } from "@/components/ui/FactGrid";
import { Notice } from "@/components/ui/Notice";
import { useAccount } from "@/hooks/useAccount";
import { useFormat } from "@/hooks/useFormat";
import { admitsVehicle } from "@/lib/places/filters";
import { hasDetails, type Place, type PlaceSummary } from "@/lib/places/types";

const HOURS_PER_DAY = 24;

/** The facts that decide whether a van can stay. A summary has only the price and the limits. */
export function PlaceFacts({ place }: { place: PlaceSummary & Partial<Place> }): ReactElement {
  const { t } = useTranslation("places");
  const { formatNumber } = useFormat();
  const vehicleDimensions = useAccount()?.vehicleDimensions ?? {};
  const {
    isOvernightAllowed,
    isFree,
    priceText,
    maxStayHours,
    maxHeightM,
    maxWidthM,
    maxLengthM,
    maxWeightT,
  } = place;

  function formatLimit(value: number | undefined, unit: "m" | "t"): string | undefined {
    return value === undefined ? undefined : `${formatNumber(value)} ${unit}`;
  }

  function formatPrice(): string | undefined {
    if (isFree) return t("facts.free");
    return priceText ?? (isFree === false ? t("facts.paid") : undefined);
  }

  function formatStay(): string | undefined {
    if (maxStayHours === undefined) return undefined;
    const dayCount = maxStayHours / HOURS_PER_DAY;
    return Number.isInteger(dayCount) && dayCount > 1
      ? t("facts.days", { count: dayCount })
      : t("facts.hours", { count: maxStayHours });
  }

  function formatOvernightRule(): string | undefined {
    if (isOvernightAllowed === undefined) return undefined;
    return t(isOvernightAllowed ? "facts.allowed" : "facts.notAllowed");
  }

  const overnightFact: Fact = {
    icon: "moon-outline",
    label: t("facts.overnight"),
    value: formatOvernightRule(),
    color: isOvernightAllowed ? "success" : "danger",
  };
  const stayFact: Fact = { icon: "time-outline", label: t("facts.maxStay"), value: formatStay() };
  const summaryFacts: Fact[] = [
    {
      icon: "wallet-outline",
      label: t("facts.price"),
      value: formatPrice(),
      color: isFree ? "success" : "text",
    },
    {
      icon: "mci:arrow-expand-vertical",
      label: t("facts.maxHeight"),
      value: formatLimit(maxHeightM, "m"),
    },
  ];
  const optionalFacts: Fact[] = [
    {
      icon: "mci:arrow-collapse-horizontal",
      label: t("facts.maxWidth"),
      value: formatLimit(maxWidthM, "m"),
    },
    {
      icon: "mci:arrow-expand-horizontal",
      label: t("facts.maxLength"),
      value: formatLimit(maxLengthM, "m"),
    },
    { icon: "mci:weight", label: t("facts.maxWeight"), value: formatLimit(maxWeightT, "t") },
  ];
  const facts = [
    ...(hasDetails(place) ? [overnightFact, ...summaryFacts, stayFact] : summaryFacts),
    ...optionalFacts.filter(({ value }) => value !== undefined),
  ];

  return (
    <>
      <FactGrid facts={facts} />
      {!admitsVehicle(place, vehicleDimensions) && (
        <Notice tone="warning" icon="warning-outline" message={t("detail.vehicleTooLarge")} />
      )}
    </>
  );
}
