import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAppStores } from "@/contexts/AppStoresContext";
import { signInEmailSchema } from "@/lib/account/schemas";
import type { ScreenProps } from "@/navigation/types";

import { AuthForm } from "./AuthForm";
import { EMAIL_INPUT_PROPS } from "./emailInputProps";
import { useCodeRequest } from "./useCodeRequest";

export function SignInEmailScreen({ navigation }: ScreenProps<"SignInEmail">): ReactElement {
  const { t } = useTranslation("auth");
  const { session } = useAppStores();
  const codeRequest = useCodeRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInEmailSchema),
    defaultValues: { email: session.state$.pendingEmail.peek() ?? "" },
  });
  const openCodeEntry = (): void => navigation.navigate("SignInCode");
  const submitEmail = handleSubmit(({ email }) => {
    if (!codeRequest.isPending) codeRequest.mutate(email, { onSuccess: openCodeEntry });
  });

  return (
    <Screen>
      <ScreenHeader title={t("signIn")} />
      <AuthForm
        icon="mail-outline"
        title={t("email.title")}
        message={t("email.message")}
        submitLabel={t("email.submit")}
        onSubmit={submitEmail}
        isSubmitting={codeRequest.isPending}
        error={codeRequest.error}
        footer={<Button variant="ghost" label={t("email.enterCode")} onPress={openCodeEntry} />}
      >
        <TextField
          {...EMAIL_INPUT_PROPS}
          control={control}
          name="email"
          label={t("email.label")}
          autoFocus
          enterKeyHint="send"
          onSubmitEditing={submitEmail}
        />
      </AuthForm>
    </Screen>
  );
}
