import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "@/hooks/useFormat";

import { Icon, type IconName } from "./Icon";

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

function getStarIcon(starValue: number, rating: number): IconName {
  if (rating >= starValue - 0.25) return "star";
  return rating >= starValue - 0.75 ? "star-half" : "star-outline";
}

export function RatingStars({
  rating,
  size = 16,
}: {
  rating: number;
  size?: number;
}): ReactElement {
  const { t } = useTranslation("common");
  const { formatNumber } = useFormat();
  const label = t("rating.summary", { rating: formatNumber(rating, { maximumFractionDigits: 1 }) });
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {STAR_VALUES.map((starValue) => (
        <Icon key={starValue} name={getStarIcon(starValue, rating)} size={size} color="star" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: 1 } });
