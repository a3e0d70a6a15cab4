import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";

import { Icon } from "./Icon";
import { STAR_VALUES } from "./RatingStars";
import { Touchable } from "./Touchable";

interface RatingInputProps {
  /** Zero until a rating is chosen. */
  value: number;
  onChange: (value: number) => void;
}

export function RatingInput({ value, onChange }: RatingInputProps): ReactElement {
  const { t } = useTranslation("common");
  return (
    <View role="radiogroup" style={styles.row}>
      {STAR_VALUES.map((starValue) => (
        <Touchable
          key={starValue}
          accessibilityRole="radio"
          aria-label={t("rating.stars", { count: starValue })}
          aria-checked={starValue === value}
          onPress={() => onChange(starValue)}
          style={styles.star}
        >
          <Icon name={starValue <= value ? "star" : "star-outline"} size={32} color="star" />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  star: { padding: spacing.sm },
});
