import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { type ColorName, spacing } from "@/constants/theme";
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

  return (
    <>
      <Card style={styles.grid}>
        {hasDetails(place) && (
          <Fact
            icon="moon-outline"
            label={t("facts.overnight")}
            value={
              isOvernightAllowed === undefined
                ? undefined
                : t(isOvernightAllowed ? "facts.allowed" : "facts.notAllowed")
            }
            color={isOvernightAllowed ? "success" : "danger"}
          />
        )}
        <Fact
          icon="wallet-outline"
          label={t("facts.price")}
          value={formatPrice()}
          color={isFree ? "success" : "text"}
        />
        <Fact
          icon="mci:arrow-collapse-vertical"
          label={t("facts.maxHeight")}
          value={formatLimit(maxHeightM, "m")}
        />
        {hasDetails(place) && (
          <Fact icon="time-outline" label={t("facts.maxStay")} value={formatStay()} />
        )}
        {maxWidthM !== undefined && (
          <Fact
            icon="mci:arrow-collapse-horizontal"
            label={t("facts.maxWidth")}
            value={formatLimit(maxWidthM, "m")}
          />
        )}
        {maxLengthM !== undefined && (
          <Fact
            icon="mci:arrow-expand-horizontal"
            label={t("facts.maxLength")}
            value={formatLimit(maxLengthM, "m")}
          />
        )}
        {maxWeightT !== undefined && (
          <Fact
            icon="mci:weight"
            label={t("facts.maxWeight")}
            value={formatLimit(maxWeightT, "t")}
          />
        )}
      </Card>
      {!admitsVehicle(place, vehicleDimensions) && (
        <Notice tone="warning" icon="warning-outline" message={t("detail.vehicleTooLarge")} />
      )}
    </>
  );
}

interface FactProps {
  icon: IconName;
  label: string;
  value: string | undefined;
  color?: ColorName;
}

function Fact({ icon, label, value, color = "text" }: FactProps): ReactElement {
  const { t } = useTranslation("common");
  return (
    <View accessible style={styles.fact}>
      <View style={styles.labelRow}>
        <Icon name={icon} size={15} color="textSecondary" />
        <Text variant="label" color="textSecondary" style={styles.label}>
          {label}
        </Text>
      </View>
      <Text variant={value ? "bodyStrong" : "body"} color={value ? color : "textSecondary"}>
        {value ?? t("unknown")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.card, columnGap: 0 },
  fact: { width: "50%", gap: 2, paddingRight: spacing.xs },
  labelRow: { flexDirection: "row", alignItems: "center", gap: 6 },
  label: { flexShrink: 1 },
});
