import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { toneColors, type Tone } from "./tones";
import { Touchable } from "./Touchable";
import type { Action } from "./types";

export interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
}

export function Notice({
  tone = "accent",
  icon = tone === "danger" ? "alert-circle-outline" : "information-circle-outline",
  title,
  message,
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="labelStrong" color={foreground}>
            {title}
          </Text>
        ) : null}
        {message ? <Text variant="label">{message}</Text> : null}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="labelStrong" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: spacing.sm, padding: spacing.gap, borderRadius: radii.card },
  texts: { flex: 1, gap: 2 },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  actionLabel: { textDecorationLine: "underline" },
});
