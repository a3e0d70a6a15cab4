import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles } from "@/hooks/useTheme";

import { OfflineBanner } from "./OfflineBanner";

/** The background of a header, which extends under the status bar, followed by the offline banner. */
export function HeaderSurface({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.surface, { paddingTop: top }]}>
      {children}
      <OfflineBanner />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
