import type { ReactElement, ReactNode } from "react";
import { SafeAreaView } from "react-native-safe-area-context";

import { createThemedStyles } from "@/hooks/useTheme";

/** Applies the side insets. The header takes the top inset, and the list or action bar the bottom one. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView edges={["left", "right"]} style={styles.screen}>
      {children}
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
