import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { spacing } from "@/constants/theme";

import { useInputStyles } from "./TextInput";

interface SelectButtonProps {
  /** The accessibility label; the surrounding `Field` shows it. */
  label: string;
  value: string | undefined;
  placeholder: string;
  icon?: IconName;
  hasError?: boolean;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function SelectButton({
  label,
  value,
  placeholder,
  icon = "chevron-down",
  hasError = false,
  onPress,
}: SelectButtonProps): ReactElement {
  const inputStyles = useInputStyles();
  return (
    <Touchable
      aria-label={`${label}: ${value ?? placeholder}`}
      onPress={onPress}
      style={[inputStyles.frame, hasError && inputStyles.invalid, styles.button]}
    >
      <Text color={value ? "text" : "textSecondary"} style={styles.value}>
        {value ?? placeholder}
      </Text>
      <Icon name={icon} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  value: { flex: 1 },
});
