import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_BAR_FONT_SCALE, radii, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { solidToneColors, toneColors, type Tone } from "./tones";

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Uses a solid fill, which stands out on any photo. */
  isOnPhoto?: boolean;
}

export function Tag({ label, tone = "neutral", icon, isOnPhoto = false }: TagProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = (isOnPhoto ? solidToneColors : toneColors)[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text
        variant="metadataStrong"
        color={foreground}
        maxFontSizeMultiplier={isOnPhoto ? MAX_BAR_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
  },
  label: { flexShrink: 1 },
});
