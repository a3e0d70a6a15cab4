import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView, StyleSheet } from "react-native";

import { floatingShadow, overlayColors, radii, spacing } from "@/constants/theme";
import type { ConfirmOptions } from "@/contexts/OverlayContext";

import { Button } from "./Button";
import { Card } from "./Card";
import { Text } from "./Text";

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
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => onResolve(false)}
    >
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="always"
        style={styles.backdrop}
        contentContainerStyle={styles.content}
      >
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
            onPress={() => onResolve(false)}
          />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: overlayColors.backdrop },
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
