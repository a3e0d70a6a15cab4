import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { spacing } from "@/constants/theme";
import { useAppStores } from "@/contexts/AppStoresContext";
import { useServices } from "@/contexts/ServicesContext";

import { ProviderButton } from "./ProviderButton";
import { useProviderSignIn } from "./useProviderSignIn";

/** The ways to sign in, followed by `children`. */
export function SignInChoices({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation("auth");
  const navigation = useNavigation();
  const { memberPrompt$ } = useAppStores();
  const { ExtraSignInOptions } = useServices();
  const { providers, pendingProvider, signIn } = useProviderSignIn();

  function openEmailSignIn(): void {
    memberPrompt$.openSheet.set(null);
    navigation.navigate("SignInEmail");
  }

  return (
    <View style={styles.choices}>
      <Button icon="mail" label={t("choices.email")} onPress={openEmailSignIn} />
      {providers.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          isLoading={provider === pendingProvider}
          disabled={pendingProvider !== undefined}
          onPress={() => signIn(provider)}
        />
      ))}
      {children}
      {ExtraSignInOptions && <ExtraSignInOptions />}
    </View>
  );
}

const styles = StyleSheet.create({ choices: { gap: spacing.gap } });
