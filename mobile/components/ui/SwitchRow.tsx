import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { ANIMATION_DURATION_MS, radii, sizes, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

const THUMB_SIZE = 24;
const THUMB_OFFSET = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is one switch, because the platform's control is smaller than a touch target. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  return (
    <Touchable
      accessibilityRole="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant={description ? "bodyStrong" : "body"}>{label}</Text>
        {description ? (
          <Text variant="label" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  track: {
    width: THUMB_SIZE + THUMB_OFFSET + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.round,
    backgroundColor: colors.inputBorder,
  },
  checkedTrack: { backgroundColor: colors.accentFill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.onFill,
  },
}));
