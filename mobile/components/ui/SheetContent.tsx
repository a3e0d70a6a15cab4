import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "@/constants/theme";
import { useKeyboardInset } from "@/hooks/useKeyboardInset";
import { createThemedStyles } from "@/hooks/useTheme";

import { ClampedText } from "./ClampedText";
import { IconButton } from "./IconButton";

export interface SheetContentProps {
  title: string;
  onClose: () => void;
  /** A row of buttons below the scrolling content. */
  footer?: ReactNode;
  /** Set to false if `children` contain a list. */
  isScrollable?: boolean;
  /** Keeps the height while the content changes, as it does during a search. */
  isFullHeight?: boolean;
  children: ReactNode;
}

export function SheetContent({
  title,
  onClose,
  footer,
  isScrollable = true,
  isFullHeight = false,
  children,
}: SheetContentProps): ReactElement {
  const { t } = useTranslation("common");
  const styles = useStyles();
  const maxHeight = useSafeAreaFrame().height - useSafeAreaInsets().top - sizes.header;
  // The sheet takes the height of its content, so this padding lifts it above the keyboard.
  const paddingBottom = useKeyboardInset() + spacing.gap;

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[{ maxHeight, paddingBottom }, isFullHeight && { height: maxHeight }]}
    >
      <View style={styles.header}>
        <ClampedText role="heading" variant="section" numberOfLines={2} style={styles.title}>
          {title}
        </ClampedText>
        <IconButton
          icon="close"
          color="textSecondary"
          label={t("actions.close")}
          onPress={onClose}
        />
      </View>
      {isScrollable ? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, styles.fixedBody]}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  body: { gap: spacing.card, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  fixedBody: { flexGrow: 1, flexShrink: 1 },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
}));
