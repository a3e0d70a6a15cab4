import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { spacing } from "@/constants/theme";
import { useBottomInset } from "@/hooks/useBottomInset";

/** The distance between the caret and the keyboard: the rest of the input, and its error. */
const KEYBOARD_OFFSET = 48;

interface FormScrollViewProps {
  children: ReactNode;
  /** The height of a bar that stays on top of the keyboard. */
  keyboardBarHeight?: number;
}

/** Keeps the focused field above the keyboard. */
export function FormScrollView({
  children,
  keyboardBarHeight = 0,
}: FormScrollViewProps): ReactElement {
  const paddingBottom = useBottomInset() + spacing.gutter;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET + keyboardBarHeight}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingTop: spacing.card },
});
