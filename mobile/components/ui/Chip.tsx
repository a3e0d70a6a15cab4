import type { ReactElement } from "react";
import { View } from "react-native";

import { floatingShadow, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import type { Action } from "./types";

interface ChipProps extends Action {
  isSelected?: boolean;
  icon?: IconName;
  /** For a chip over the map. */
  isFloating?: boolean;
  /** Limits the text size to what a bar of fixed height holds. */
  isInBar?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  isFloating = false,
  isInBar = isFloating,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? "onFill" : "chipText";
  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isFloating && styles.floating, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant="labelStrong"
          color={color}
          maxFontSizeMultiplier={isInBar ? MAX_BAR_FONT_SCALE : undefined}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minWidth: sizes.touchTarget, maxWidth: "100%", paddingVertical: spacing.xs },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.chip,
    backgroundColor: colors.border,
  },
  floating: { backgroundColor: colors.surface, ...floatingShadow },
  selected: { backgroundColor: colors.accentFill },
  label: { flexShrink: 1 },
}));
