import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { CharacterCounter } from "@/components/forms/CharacterCounter";
import { ComposerInput } from "@/components/forms/ComposerInput";
import { FieldError } from "@/components/forms/Field";
import { ActionBar } from "@/components/ui/ActionBar";
import { Notice } from "@/components/ui/Notice";
import { useServices } from "@/contexts/ServicesContext";
import { useApi } from "@/hooks/useApi";
import { useDraft } from "@/hooks/useDraft";
import { useErrorText } from "@/hooks/useErrorText";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useLatestCallback } from "@/hooks/useLatestCallback";
import { createAnswer } from "@/lib/api/answers";
import { storeAnswer } from "@/lib/builds/buildCache";
import { answerFormSchema } from "@/lib/builds/answerForm";
import { limits } from "@/lib/validation/limits.gen";

const EMPTY_VALUES = { body: "" };

interface AnswerComposerProps {
  postId: string;
  isFocusRequested: boolean;
  /** Called once the list has rendered the new answer. */
  onSent: () => void;
}

export function AnswerComposer({
  postId,
  isFocusRequested,
  onSent,
}: AnswerComposerProps): ReactElement {
  const { t } = useTranslation("builds");
  const { playHaptic } = useServices();
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const getErrorText = useErrorText();
  const form = useForm({ resolver: zodResolver(answerFormSchema), defaultValues: EMPTY_VALUES });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: "body" });
  const { draftId, discardDraft } = useDraft(`answer:${postId}`, form, EMPTY_VALUES);
  const isEmpty = value.trim() === "";

  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (body: string) => createAnswer(api, { id: draftId, postId, body }),
    onSuccess: (answer) => {
      storeAnswer(queryClient, answer);
      discardDraft();
      playHaptic("success");
      Keyboard.dismiss();
    },
  });

  const notifySent = useLatestCallback(onSent);
  useEffect(() => {
    if (isSuccess) notifySent();
  }, [isSuccess, notifySent]);

  const { setFocus } = form;
  useEffect(() => {
    if (isFocusRequested) setFocus("body");
  }, [isFocusRequested, setFocus]);

  function renderNotice(): ReactNode {
    if (fieldState.error?.message && !isEmpty)
      return <FieldError message={fieldState.error.message} />;
    if (error) return <Notice tone="danger" message={getErrorText(error)} />;
    return <CharacterCounter text={value} maxLength={limits.AnswerInput.body.maxLength} />;
  }

  return (
    <ActionBar notice={renderNotice()}>
      <ComposerInput
        ref={ref}
        aria-label={t("answers.label")}
        placeholder={t("answers.write")}
        value={value}
        onChangeText={onChange}
        sendLabel={t("answers.send")}
        canSend={!isEmpty && isOnline}
        isSending={isPending}
        onSend={form.handleSubmit(({ body }) => mutate(body))}
      />
    </ActionBar>
  );
}
