import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/useIsLargeText";

/** Lays out short fields in two columns or, with large text, in one. */
export function FieldGrid({ children }: { children: ReactNode }): ReactElement {
  const flexBasis = useIsLargeText() ? "100%" : "40%";
  return (
    <View style={styles.grid}>
      {Children.map(children, (field) => (
        <View style={[styles.cell, { flexBasis }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.gap, rowGap: spacing.card },
  cell: { flexGrow: 1 },
});
