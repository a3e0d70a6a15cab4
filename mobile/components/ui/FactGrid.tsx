import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing, type ColorName } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/useIsLargeText";

import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export interface Fact {
  icon: IconName;
  label: string;
  /** Shown as "Unknown" if undefined. */
  value: string | number | undefined;
  color?: ColorName;
  /** Takes a row of its own. */
  isWide?: boolean;
}

/** A detail screen's key facts, in two columns or, with large text, in one. */
export function FactGrid({ facts }: { facts: Fact[] }): ReactElement | null {
  const { t } = useTranslation("common");
  const isLargeText = useIsLargeText();
  if (facts.length === 0) return null;
  return (
    <Card style={styles.grid}>
      {facts.map(({ icon, label, value, color, isWide = isLargeText }) => (
        <View key={label} accessible style={[styles.fact, isWide && styles.wideFact]}>
          <View style={styles.labelRow}>
            <Icon name={icon} size={16} color="accent" />
            <Text variant="label" color="textSecondary" style={styles.label}>
              {label}
            </Text>
          </View>
          {value === undefined ? (
            <Text color="textSecondary">{t("unknown")}</Text>
          ) : (
            <Text variant="bodyStrong" color={color}>
              {value}
            </Text>
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.card, columnGap: 0 },
  fact: { width: "50%", gap: 2, paddingRight: spacing.xs },
  wideFact: { width: "100%" },
  labelRow: { flexDirection: "row", alignItems: "center", gap: 6 },
  label: { flexShrink: 1 },
});
