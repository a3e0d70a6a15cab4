import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/constants/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface FactRowProps {
  label: string;
  /** Shown as "Unknown" if undefined. */
  value: string | undefined;
  icon?: IconName;
  onPress?: () => void;
  actionIcon?: IconName;
}

export function FactRow({ label, value, icon, onPress, actionIcon }: FactRowProps): ReactElement {
  const { t } = useTranslation("common");
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible onPress={onPress} style={styles.row}>
      {icon && <Icon name={icon} color="textSecondary" />}
      <View style={styles.texts}>
        <Text color="textSecondary">{label}</Text>
        {value === undefined ? (
          <Text color="textSecondary">{t("unknown")}</Text>
        ) : (
          <Text variant="bodyStrong" color={onPress ? "accent" : "text"} style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {actionIcon && <Icon name={actionIcon} size={18} color="accent" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    paddingVertical: spacing.gap,
  },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.gap,
  },
  value: { maxWidth: "100%" },
});
