import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { MAX_BAR_FONT_SCALE, radii, spacing } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";
import type { Schemas } from "@/lib/api/types";

/** The event's first day, coloured by its kind. The text beside it repeats both for screen readers. */
export function DateBlock({ event }: { event: Schemas["EventSummary"] }): ReactElement {
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.block}>
      <Text
        variant="metadataStrong"
        color="surface"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[styles.month, { backgroundColor: colors[event.kind] }]}
      >
        {formatDate(event.startDate, "shortMonth")}
      </Text>
      <Text variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.day}>
        {Number(event.startDate.slice(-2))}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: {
    minWidth: 54,
    overflow: "hidden",
    borderRadius: radii.tag,
    backgroundColor: colors.background,
  },
  month: {
    paddingVertical: 3,
    textAlign: "center",
    textTransform: "uppercase",
    letterSpacing: 0.5,
  },
  day: { paddingVertical: spacing.xs, textAlign: "center" },
}));
