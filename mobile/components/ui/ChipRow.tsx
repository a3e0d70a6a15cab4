import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto more lines. By default the row scrolls from edge to edge and contains the gutter. */
  isWrapped?: boolean;
}

export function ChipRow({ children, isWrapped = false }: ChipRowProps): ReactElement {
  if (isWrapped) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: "center", gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
