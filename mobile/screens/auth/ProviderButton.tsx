import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { lightTheme, radii, sizes, spacing } from "@/constants/theme";
import type { Schemas } from "@/lib/api/types";

import { GoogleLogo } from "./GoogleLogo";

// Apple's and Google's guidelines both allow a white button with an outline on any background.
const { colors } = lightTheme;

const LOGOS = {
  apple: <Ionicons aria-hidden name="logo-apple" size={20} color={colors.text} />,
  google: <GoogleLogo size={20} />,
};

interface ProviderButtonProps {
  provider: Schemas["SignInProvider"];
  isLoading: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ProviderButton({
  provider,
  isLoading,
  ...props
}: ProviderButtonProps): ReactElement {
  const { t } = useTranslation("auth");
  return (
    <Touchable aria-busy={isLoading} style={styles.button} {...props}>
      {isLoading ? <ActivityIndicator aria-hidden color={colors.text} /> : LOGOS[provider]}
      <Text variant="bodyStrong" style={styles.label}>
        {t(`choices.${provider}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.button,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1, textAlign: "center", color: colors.text },
});
