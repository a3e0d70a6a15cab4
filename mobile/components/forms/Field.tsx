import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/theme";
import { parseMessage } from "@/lib/validation/messages";

interface FieldProps {
  label: string;
  /** Shown at the right of the label. */
  accessory?: ReactNode;
  hint?: string;
  /** A message of `lib/validation`, or a translation key with its namespace. Replaces `hint`. */
  error?: string;
  children: ReactNode;
}

export function Field({ label, accessory, hint, error, children }: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <Text variant="labelStrong" color={error ? "danger" : "textSecondary"} style={styles.label}>
          {label}
        </Text>
        {accessory}
      </View>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="label" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  const { t } = useTranslation("errors");
  const { key, count } = parseMessage(message);
  return (
    <Text role="alert" aria-live="polite" variant="label" color="danger">
      {t(key, { count, defaultValue: t("fields.invalid") })}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { flex: 1 },
});
