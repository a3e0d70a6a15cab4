import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_BAR_FONT_SCALE, sizes, spacing } from "@/constants/theme";

import { HeaderSurface } from "./HeaderSurface";
import { InboxButtons } from "./InboxButtons";
import { Text } from "./Text";

interface TabHeaderProps {
  title: string;
  /** The band below the title: `HeaderRow` and `ChipRow` elements. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  return (
    <HeaderSurface>
      <View style={styles.bar}>
        <Text
          role="heading"
          variant="screenTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <InboxButtons />
      </View>
      {children ? <View style={styles.band}>{children}</View> : null}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.gutter,
    paddingRight: spacing.gap,
  },
  title: { flex: 1 },
  band: { gap: spacing.sm, paddingBottom: spacing.gap },
});
