import type { ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { MAX_BAR_FONT_SCALE, radii } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

import { Text } from "./Text";

const MAX_COUNT = 99;

interface BadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ count, style }: BadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="metadataStrong" color="onFill" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 18,
    alignItems: "center",
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.round,
    backgroundColor: colors.accentFill,
  },
}));
