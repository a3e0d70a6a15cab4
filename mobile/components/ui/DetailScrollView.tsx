import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useRefreshControl, type Refresh } from "@/hooks/useRefreshControl";

interface DetailScrollViewProps {
  children: ReactNode;
  /** Enables pull to refresh; usually a query's `refetch`. */
  onRefresh?: Refresh;
}

export function DetailScrollView({ children, onRefresh }: DetailScrollViewProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomInset();
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
    >
      {children}
    </ScrollView>
  );
}

/** Applies the gutter and the gaps to the content below a full-bleed gallery or map. */
export function DetailBody({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.body}>{children}</View>;
}

const styles = StyleSheet.create({ body: { gap: spacing.card, padding: spacing.gutter } });
