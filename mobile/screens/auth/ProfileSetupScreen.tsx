import { zodResolver } from "@hookform/resolvers/zod";
import { usePreventRemove } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ProfileFields } from "@/components/account/ProfileFields";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useOpenLegalPage } from "@/hooks/useOpenLegalPage";
import { useSignOut } from "@/hooks/useSignOut";
import { useUpdateAccount } from "@/hooks/useUpdateAccount";
import { profileSetupSchema, toAccountPatch } from "@/lib/account/schemas";

import { AuthForm } from "./AuthForm";

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation("auth");
  const signOut = useSignOut();
  const openLegalPage = useOpenLegalPage();
  const setup = useMutation({ mutationFn: useUpdateAccount() });
  const form = useForm({
    resolver: zodResolver(profileSetupSchema),
    defaultValues: { displayName: "", country: null, vanType: null },
  });
  // An account without a profile can do nothing, so going back means signing out.
  usePreventRemove(true, signOut);

  return (
    <Screen>
      <ScreenHeader isModal title={t("setup.header")} onBack={signOut} />
      <AuthForm
        icon="person-outline"
        title={t("setup.title")}
        message={t("setup.message")}
        submitLabel={t("setup.submit")}
        onSubmit={form.handleSubmit((values) => setup.mutate(toAccountPatch(values)))}
        isSubmitting={setup.isPending}
        error={setup.error}
      >
        <FormProvider {...form}>
          <ProfileFields />
        </FormProvider>
        <Notice
          icon="shield-checkmark-outline"
          message={t("setup.rulesNotice")}
          action={{ label: t("setup.readRules"), onPress: () => openLegalPage("rules") }}
        />
      </AuthForm>
    </Screen>
  );
}
