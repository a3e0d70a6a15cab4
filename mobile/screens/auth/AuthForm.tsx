import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { FormCard } from "@/components/forms/FormCard";
import { FormScrollView } from "@/components/forms/FormScrollView";
import { Button } from "@/components/ui/Button";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { radii, spacing } from "@/constants/theme";
import { useErrorText } from "@/hooks/useErrorText";
import { createThemedStyles } from "@/hooks/useTheme";

interface AuthFormProps {
  icon: IconName;
  title: string;
  message: string;
  submitLabel: string;
  onSubmit: () => unknown;
  isSubmitting: boolean;
  error: unknown;
  footer?: ReactNode;
}

/** One step of signing in. Its button follows the fields, so the keyboard does not cover it. */
export function AuthForm({
  icon,
  title,
  message,
  submitLabel,
  onSubmit,
  isSubmitting,
  error,
  footer,
  children,
}: PropsWithChildren<AuthFormProps>): ReactElement {
  const styles = useStyles();
  const getErrorText = useErrorText();
  return (
    <FormScrollView>
      <View style={styles.introduction}>
        <View style={styles.iconCircle}>
          <Icon name={icon} size={28} color="accent" />
        </View>
        <Text role="heading" variant="title" style={styles.text}>
          {title}
        </Text>
        <Text color="textSecondary" style={styles.text}>
          {message}
        </Text>
      </View>
      <FormCard>{children}</FormCard>
      {error ? <Notice tone="danger" message={getErrorText(error)} /> : null}
      <Button label={submitLabel} isLoading={isSubmitting} onPress={onSubmit} />
      {footer}
    </FormScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  introduction: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.sm },
  iconCircle: {
    width: 64,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
  text: { maxWidth: "100%", textAlign: "center" },
}));
