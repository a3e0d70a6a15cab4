import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Icon, type IconName } from "./Icon";
import { toneColors, type Tone } from "./tones";

export interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

/** A tinted icon that leads a row. */
export function IconTile({ icon, tone = "accent" }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={22} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.card,
  },
});
