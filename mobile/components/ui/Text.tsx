import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { typography, type ColorName, type TextVariant } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({
  variant = "body",
  color = "text",
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      // Unlike View, React Native's Text does not map `aria-live`.
      accessibilityLiveRegion={props["aria-live"] === "polite" ? "polite" : undefined}
      style={[typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
