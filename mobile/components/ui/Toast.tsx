import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";

import { floatingShadow, radii, spacing } from "@/constants/theme";
import type { ToastOptions } from "@/contexts/OverlayContext";
import { useKeyboardInset } from "@/hooks/useKeyboardInset";
import { createThemedStyles } from "@/hooks/useTheme";

import { Button } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
/** Clears the tab bar and the action bar. */
const BOTTOM_OFFSET = 88;

interface ToastProps {
  options: ToastOptions;
  onHide: () => void;
}

export function Toast({ options, onHide }: ToastProps): ReactElement {
  const { t } = useTranslation("common");
  const styles = useStyles();
  const bottom = useKeyboardInset() + BOTTOM_OFFSET;
  const { message, tone, onUndo } = options;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(options.message);
    const timer = setTimeout(
      onHide,
      options.onUndo || options.tone ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [options, onHide]);

  function handleUndo(): void {
    onHide();
    onUndo?.();
  }

  return (
    <View role="alert" style={[styles.toast, tone === "danger" && styles.danger, { bottom }]}>
      <View style={styles.content}>
        <Icon
          name={tone === "danger" ? "alert-circle" : "information-circle"}
          color={tone ?? "accent"}
        />
        <Text variant="label" style={styles.message}>
          {message}
        </Text>
      </View>
      {onUndo && (
        <Button label={t("actions.undo")} variant="ghost" size="small" onPress={handleUndo} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: "absolute",
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.gap,
    borderWidth: 1,
    borderColor: colors.accentFill,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
    pointerEvents: "box-none",
    ...floatingShadow,
  },
  danger: { borderColor: colors.dangerFill, backgroundColor: colors.dangerTint },
  content: {
    flex: 1,
    flexDirection: "row",
    gap: spacing.sm,
    paddingVertical: 14,
    pointerEvents: "none",
  },
  message: { flex: 1 },
}));
