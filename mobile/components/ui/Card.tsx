import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

import { Touchable } from "./Touchable";

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** Replaces the text content as the accessibility label of a pressable card. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, label, style }: CardProps): ReactElement {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.gap,
    padding: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
