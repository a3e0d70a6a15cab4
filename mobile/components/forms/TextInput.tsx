import { useState, type ReactElement, type Ref } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";

import { radii, sizes, spacing, typography } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";

export interface TextInputProps extends NativeTextInputProps {
  hasError?: boolean;
  ref?: Ref<NativeTextInput>;
}

export function TextInput({
  hasError = false,
  style,
  onFocus,
  onBlur,
  ...props
}: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      keyboardAppearance={isDark ? "dark" : "light"}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.frame,
        styles.text,
        props.multiline && styles.multiline,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

export const useInputStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: sizes.control,
    padding: spacing.gap,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  // The border colour shows the focus.
  text: {
    minWidth: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 132, maxHeight: 240, textAlignVertical: "top" },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
