import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";
import { useBottomInset } from "@/hooks/useBottomInset";
import { createThemedStyles } from "@/hooks/useTheme";

interface ActionBarProps {
  /** Laid out in a row, or stacked if they do not fit. */
  children?: ReactNode;
  /** Shown above the row, such as the reason that the action failed. */
  notice?: ReactNode;
}

/** The last child of a `Screen`: docks the main action above the bottom safe area. */
export function ActionBar({ children, notice }: ActionBarProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + spacing.gap;
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      {notice}
      {children ? <View style={styles.row}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: spacing.gap,
    paddingTop: spacing.gap,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.gap },
}));
