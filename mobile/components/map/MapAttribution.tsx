import type { ReactElement } from "react";

import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

export function MapAttribution({ bottom }: { bottom: number }): ReactElement {
  const styles = useStyles();
  return (
    <Text color="textSecondary" allowFontScaling={false} style={[styles.text, { bottom }]}>
      © OpenStreetMap · GeoNames · Natural Earth
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  text: {
    position: "absolute",
    left: spacing.sm,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.xs,
    overflow: "hidden",
    borderRadius: spacing.xs,
    fontSize: 9,
    lineHeight: 14,
    backgroundColor: colors.surface,
    pointerEvents: "none",
  },
}));
