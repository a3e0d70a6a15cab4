import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { sizes, spacing } from "@/constants/theme";

import { TextInput, type TextInputProps } from "./TextInput";

interface ComposerInputProps extends TextInputProps {
  value: string;
  sendLabel: string;
  canSend: boolean;
  isSending?: boolean;
  onSend: () => void;
}

/** An input that grows with its text, and a round send button. */
export function ComposerInput({
  sendLabel,
  canSend,
  isSending = false,
  onSend,
  ...inputProps
}: ComposerInputProps): ReactElement {
  return (
    <View style={styles.row}>
      <TextInput
        multiline
        // An empty input is one line high on every platform.
        numberOfLines={inputProps.value === "" ? 1 : undefined}
        readOnly={isSending}
        style={styles.input}
        {...inputProps}
      />
      <IconButton
        variant="filled"
        icon="arrow-up"
        label={sendLabel}
        isLoading={isSending}
        disabled={!canSend}
        onPress={onSend}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: "100%", flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.card,
    // iOS ignores `paddingVertical` on a multiline input.
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: sizes.touchTarget / 2,
  },
});
