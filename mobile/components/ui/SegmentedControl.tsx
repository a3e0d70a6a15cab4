import type { ReactElement } from "react";
import { View } from "react-native";

import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

import { Text } from "./Text";
import { Touchable } from "./Touchable";
import type { Option } from "./types";

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            accessibilityRole="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="labelStrong"
                color={isSelected ? "onFill" : "chipText"}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: "100%",
    flexDirection: "row",
    borderRadius: radii.button,
    backgroundColor: colors.border,
  },
  target: { flexGrow: 1, flexShrink: 1, height: sizes.touchTarget, padding: SEGMENT_INSET },
  segment: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button - SEGMENT_INSET,
  },
  selected: { backgroundColor: colors.accentFill },
}));
