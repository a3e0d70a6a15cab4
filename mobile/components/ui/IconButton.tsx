import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { floatingShadow, radii, sizes, type ColorName } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

import { Badge } from "./Badge";
import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Touchable } from "./Touchable";
import type { Action } from "./types";

interface IconButtonProps extends Action {
  icon: IconName;
  color?: ColorName;
  variant?: "plain" | "floating" | "filled";
  /** Screen readers announce only `label`, so include the count there. */
  badgeCount?: number;
  isSelected?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  color = variant === "filled" ? "onFill" : "text",
  badgeCount = 0,
  isSelected,
  isLoading = false,
  disabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: isSelected, busy: isLoading }}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, variant !== "plain" && styles[variant], style]}
    >
      {isLoading ? <Spinner color={color} /> : <Icon name={icon} size={24} color={color} />}
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
  floating: { backgroundColor: colors.surface, ...floatingShadow },
  filled: { backgroundColor: colors.accentFill },
  badge: { position: "absolute", top: 2, right: 0 },
}));
