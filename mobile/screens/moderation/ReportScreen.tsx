import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod/mini";

import { Field } from "@/components/forms/Field";
import { FormCard } from "@/components/forms/FormCard";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { Notice } from "@/components/ui/Notice";
import { useApi } from "@/hooks/useApi";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useToast } from "@/hooks/useOverlays";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import { createReport } from "@/lib/api/moderation";
import { limits } from "@/lib/validation/limits.gen";
import { createChoiceSchema, createTextSchema } from "@/lib/validation/schemas";
import type { ScreenProps } from "@/navigation/types";

import { REPORT_REASONS, ReportReasonOptions } from "./ReportReasonOptions";

const reportFormSchema = z.object({
  reason: createChoiceSchema(REPORT_REASONS),
  note: createTextSchema(limits.ReportInput.note),
});

export function ReportScreen({ route, navigation }: ScreenProps<"Report">): ReactElement {
  const { t } = useTranslation("moderation");
  const api = useApi();
  const showToast = useToast();
  const form = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { reason: null, note: "" },
  });
  const allowLeaving = useUnsavedChangesGuard(form.formState.dirtyFields.note === true);
  // A retry needs no client id: the server keeps one open report per member and item.
  const submission = useFormSubmit(form, async (values) => {
    await createReport(api, { ...route.params, ...values });
    showToast({ message: t("report.sent") });
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <FormScreen
      title={t(`report.titles.${route.params.targetType}`)}
      submitLabel={t("report.submit")}
      {...submission}
    >
      <Notice
        icon="shield-checkmark-outline"
        message={route.params.conversationId ? t("report.conversationNotice") : t("report.notice")}
      />
      <FormCard>
        <Controller
          control={form.control}
          name="reason"
          render={({ field, fieldState }) => (
            <Field label={t("report.reason")} error={fieldState.error?.message}>
              <ReportReasonOptions value={field.value} onChange={field.onChange} />
            </Field>
          )}
        />
        <TextField
          control={form.control}
          name="note"
          label={t("report.note")}
          maxLength={limits.ReportInput.note.maxLength}
          multiline
        />
      </FormCard>
    </FormScreen>
  );
}
