import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import {
  ANIMATION_DURATION_MS,
  floatingShadow,
  overlayColors,
  radii,
  spacing,
} from "@/constants/theme";
import type { ConfirmOptions } from "@/contexts/OverlayContext";
import { useAndroidBack } from "@/hooks/useAndroidBack";

import { Button } from "./Button";
import { Card } from "./Card";
import { Portal } from "./Portal";
import { Text } from "./Text";

const FADE_IN = FadeIn.duration(ANIMATION_DURATION_MS);

interface DialogProps extends ConfirmOptions {
  onResolve: (isConfirmed: boolean) => void;
}

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onResolve,
}: DialogProps): ReactElement {
  const { t } = useTranslation("common");
  const cancelDialog = (): void => onResolve(false);
  useAndroidBack(cancelDialog);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        entering={FADE_IN}
        onAccessibilityEscape={cancelDialog}
        style={styles.backdrop}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Card style={styles.dialog}>
            <Text role="heading" variant="section">
              {title}
            </Text>
            {message ? <Text color="textSecondary">{message}</Text> : null}
            <Button
              label={confirmLabel}
              variant={isDestructive ? "danger" : "primary"}
              onPress={() => onResolve(true)}
              style={styles.confirmButton}
            />
            <Button
              label={cancelLabel ?? t("actions.cancel")}
              variant="ghost"
              onPress={cancelDialog}
            />
          </Card>
        </ScrollView>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: overlayColors.backdrop },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.section,
    paddingVertical: 3 * spacing.gutter,
  },
  dialog: {
    width: "100%",
    maxWidth: 340,
    gap: spacing.sm,
    padding: spacing.gutter,
    paddingBottom: spacing.sm,
    borderRadius: radii.sheet,
    ...floatingShadow,
  },
  confirmButton: { marginTop: spacing.gap },
});
