import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { createThemedStyles } from "@/hooks/useTheme";

import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import type { Action } from "./types";

const contentColors = {
  primary: "onFill",
  secondary: "accent",
  ghost: "accent",
  danger: "onFill",
} as const;

export interface ButtonProps extends Action {
  variant?: keyof typeof contentColors;
  size?: "regular" | "small";
  icon?: IconName;
  isLoading?: boolean;
  /** Takes the free width of a row. */
  isExpanded?: boolean;
  /** Limits the text size to what a bar of fixed height holds. */
  isInBar?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isLoading = false,
  isExpanded = false,
  isInBar = false,
  disabled = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = contentColors[variant];
  // Large text needs the whole width, and a wrapped label would leave the icon at the edge.
  const visibleIcon = useIsLargeText() && size === "regular" && !isInBar ? undefined : icon;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], isExpanded && styles.expanded, style]}
    >
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        visibleIcon && <Icon name={visibleIcon} color={color} />
      )}
      <Text
        variant={size === "small" ? "labelStrong" : "bodyStrong"}
        color={color}
        maxFontSizeMultiplier={isInBar ? MAX_BAR_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    maxWidth: "100%",
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.gutter },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.card },
  primary: { backgroundColor: colors.accentFill },
  secondary: { borderWidth: 1.5, borderColor: colors.accent },
  ghost: { minWidth: sizes.touchTarget, paddingHorizontal: spacing.sm },
  danger: { backgroundColor: colors.dangerFill },
  expanded: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1, textAlign: "center" },
}));
