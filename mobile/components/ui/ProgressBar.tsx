import type { ReactElement } from "react";
import { View } from "react-native";

import { radii } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessibility label. */
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 6,
    overflow: "hidden",
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  fill: { flex: 1, borderRadius: radii.round, backgroundColor: colors.accent },
}));
