import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import type { Schemas } from "@/lib/api/types";

interface Fact {
  icon: IconName;
  label: string;
  value: string | number | undefined;
  isWide?: boolean;
}

/** Shows the facts that the seller gave, in two columns. */
export function ListingFacts({ listing }: { listing: Schemas["Listing"] }): ReactElement | null {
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
  const givenFacts = facts.filter(({ value }) => value !== undefined);
  if (givenFacts.length === 0) return null;

  return (
    <Card style={styles.card}>
      {givenFacts.map(({ icon, label, value, isWide }) => (
        <View key={label} accessible style={[styles.fact, isWide && styles.wideFact]}>
          <Icon name={icon} size={22} color="accent" />
          <View style={styles.texts}>
            <Text variant="metadata" color="textSecondary">
              {label}
            </Text>
            <Text variant="bodyStrong">{value}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.card },
  fact: { minWidth: "46%", flexDirection: "row", alignItems: "center", gap: spacing.gap },
  wideFact: { width: "100%" },
  texts: { flexShrink: 1 },
});
