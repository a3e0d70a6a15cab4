import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Text } from "@/components/ui/Text";
import { overlayColors, radii, spacing } from "@/constants/theme";

interface PhotoCounterProps {
  index: number;
  photoCount: number;
  style?: StyleProp<ViewStyle>;
}

export function PhotoCounter({ index, photoCount, style }: PhotoCounterProps): ReactElement | null {
  if (photoCount < 2) return null;
  return (
    <View aria-hidden style={[styles.counter, style]}>
      <Text
        variant="metadataStrong"
        color="onFill"
      >{`${Math.min(index + 1, photoCount)} / ${photoCount}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: overlayColors.backdrop,
  },
});
