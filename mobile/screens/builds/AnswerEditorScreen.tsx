import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { EditorLoader } from "@/components/forms/EditorLoader";
import { FormCard } from "@/components/forms/FormCard";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { useApi } from "@/hooks/useApi";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import { updateAnswer } from "@/lib/api/answers";
import type { Schemas } from "@/lib/api/types";
import { storeAnswer } from "@/lib/builds/buildCache";
import { answerFormSchema } from "@/lib/builds/answerForm";
import { limits } from "@/lib/validation/limits.gen";
import type { ScreenProps } from "@/navigation/types";

import { useBuildThread } from "./useBuildThread";

export function AnswerEditorScreen({ route }: ScreenProps<"AnswerEditor">): ReactElement {
  const { t } = useTranslation("builds");
  const thread = useBuildThread(route.params.postId);
  const data = thread.items.find(({ id }) => id === route.params.id);
  return (
    <EditorLoader title={t("answers.editTitle")} query={{ ...thread, data }}>
      {(answer) => <AnswerForm answer={answer} />}
    </EditorLoader>
  );
}

function AnswerForm({ answer }: { answer: Schemas["Answer"] }): ReactElement {
  const { t } = useTranslation(["builds", "common"]);
  const api = useApi();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const form = useForm({
    resolver: zodResolver(answerFormSchema),
    defaultValues: { body: answer.body },
  });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, async ({ body }) => {
    storeAnswer(queryClient, await updateAnswer(api, answer.id, body));
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <FormScreen
      title={t("answers.editTitle")}
      submitLabel={t("common:actions.save")}
      {...submission}
    >
      <FormCard>
        <TextField
          control={form.control}
          name="body"
          label={t("answers.label")}
          maxLength={limits.AnswerInput.body.maxLength}
          multiline
          autoFocus
        />
      </FormCard>
    </FormScreen>
  );
}
