import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod/mini";

import { FormCard } from "@/components/forms/FormCard";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import { limits } from "@/lib/validation/limits.gen";
import { createTextSchema } from "@/lib/validation/schemas";
import type { ScreenProps } from "@/navigation/types";

import { targetIcons } from "./targetIcons";
import { useModerationAction } from "./useModerationAction";

const { maxLength } = limits.ModerationActionInput.reason;
const reasonFormSchema = z.object({ reason: createTextSchema({ minLength: 1, maxLength }) });

const suggestionsByAction = {
  reject: ["duplicate", "incomplete", "location", "spam"],
  hide: ["spam", "fake", "offensive", "copiedPhoto"],
  suspend: ["spam", "fake", "offensive", "dealer"],
} as const;

export function ActionReasonScreen({
  route,
  navigation,
}: ScreenProps<"ModerationReason">): ReactElement {
  const { t } = useTranslation("moderation");
  const { title, ...input } = route.params;
  const applyAction = useModerationAction();
  const form = useForm({ resolver: zodResolver(reasonFormSchema), defaultValues: { reason: "" } });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, async ({ reason }) => {
    await applyAction({ ...input, reason });
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  });

  function appendSentence(text: string): void {
    const reason = `${form.getValues("reason").trim()} ${text}.`.trim();
    form.setValue("reason", reason, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormScreen
      title={t(`reasonForm.titles.${input.action}`)}
      submitLabel={t(`reasonForm.submit.${input.action}`)}
      {...submission}
    >
      <RowGroup>
        <ListRow
          leading={<IconTile icon={targetIcons[input.targetType]} />}
          title={title}
          subtitle={t(`targets.${input.targetType}`)}
        />
      </RowGroup>
      <FormCard>
        <TextField
          control={form.control}
          name="reason"
          label={t("reasonForm.label")}
          hint={t("reasonForm.hint")}
          maxLength={maxLength}
          multiline
        />
        <ChipRow isWrapped>
          {suggestionsByAction[input.action].map((name) => {
            const label = t(`reasonForm.suggestions.${name}`);
            return (
              <Chip key={name} icon="add" label={label} onPress={() => appendSentence(label)} />
            );
          })}
        </ChipRow>
      </FormCard>
    </FormScreen>
  );
}
