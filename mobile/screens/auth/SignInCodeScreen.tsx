import { zodResolver } from "@hookform/resolvers/zod";
import { useSelector } from "@legendapp/state/react";
import { useMutation } from "@tanstack/react-query";
import { useEffect, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAppStores } from "@/contexts/AppStoresContext";
import { useApi } from "@/hooks/useApi";
import { useErrorToast, useToast } from "@/hooks/useOverlays";
import { signInCodeSchema, signInEmailSchema } from "@/lib/account/schemas";
import { verifySignInCode } from "@/lib/api/auth";
import { hasErrorCode } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";
import type { ScreenProps } from "@/navigation/types";

import { AuthForm } from "./AuthForm";
import { EMAIL_INPUT_PROPS } from "./emailInputProps";
import { useCodeRequest } from "./useCodeRequest";

function isInvalidCodeError(error: unknown): boolean {
  return hasErrorCode(error, "invalid_sign_in_code");
}

export function SignInCodeScreen({ route }: ScreenProps<"SignInCode">): ReactElement {
  const { t } = useTranslation("auth");
  const api = useApi();
  const { session } = useAppStores();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const linkCode = route.params?.code;
  const pendingEmail = useSelector(() => session.state$.pendingEmail.get());
  const codeRequest = useCodeRequest();
  const { control, handleSubmit, getValues, setValue, setError, resetField, trigger } = useForm({
    resolver: zodResolver(signInCodeSchema),
    defaultValues: { email: pendingEmail ?? "", code: "" },
  });
  const { mutate: verifyCode, ...verification } = useMutation({
    mutationFn: (body: Schemas["SignInCodeVerification"]) => verifySignInCode(api, body),
    onSuccess: session.startSession,
    onError: (error) => {
      if (isInvalidCodeError(error))
        setError("code", { message: "errors:problems.invalid_sign_in_code" });
    },
  });
  const submitCode = handleSubmit((values) => verifyCode(values));

  useEffect(() => {
    if (!linkCode) return;
    setValue("code", linkCode);
    const email = session.state$.pendingEmail.peek();
    if (email) verifyCode({ email, code: linkCode });
  }, [linkCode, session, setValue, verifyCode]);

  async function resendCode(): Promise<void> {
    if (!(await trigger("email"))) return;
    verification.reset();
    resetField("code");
    codeRequest.mutate(signInEmailSchema.parse(getValues()).email, {
      onSuccess: () => showToast({ message: t("code.resent") }),
      onError: showErrorToast,
    });
  }

  return (
    <Screen>
      <ScreenHeader title={t("signIn")} />
      <AuthForm
        icon="mail-unread-outline"
        title={pendingEmail ? t("code.title") : t("code.unknownEmailTitle")}
        message={
          pendingEmail ? t("code.message", { email: pendingEmail }) : t("code.unknownEmailMessage")
        }
        submitLabel={t("signIn")}
        onSubmit={submitCode}
        isSubmitting={verification.isPending}
        error={isInvalidCodeError(verification.error) ? null : verification.error}
        footer={
          <Button
            variant="ghost"
            label={t("code.resend")}
            isLoading={codeRequest.isPending}
            onPress={resendCode}
          />
        }
      >
        {/* A link may have been requested on another device, for another address. */}
        {!pendingEmail || linkCode ? (
          <TextField
            {...EMAIL_INPUT_PROPS}
            control={control}
            name="email"
            label={t("email.label")}
          />
        ) : null}
        <TextField
          control={control}
          name="code"
          label={t("code.label")}
          placeholder="XXXXX-XXXXX"
          autoCapitalize="characters"
          autoComplete="one-time-code"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={submitCode}
        />
      </AuthForm>
    </Screen>
  );
}
