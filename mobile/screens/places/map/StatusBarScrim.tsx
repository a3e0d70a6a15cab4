import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

/** Keeps the clock and the battery readable over labels and pins. */
export function StatusBarScrim(): ReactElement {
  const { surface } = useTheme().colors;
  const height = useSafeAreaInsets().top + sizes.control;
  return (
    <LinearGradient
      colors={[`${surface}F2`, `${surface}B3`, `${surface}00`]}
      style={[styles.scrim, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", top: 0, right: 0, left: 0, pointerEvents: "none" },
});
