import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChipsField } from "@/components/forms/ChipsField";
import { DraftNotice } from "@/components/forms/DraftNotice";
import { FormCard } from "@/components/forms/FormCard";
import { FormScreen } from "@/components/forms/FormScreen";
import { SwitchField } from "@/components/forms/SwitchField";
import { TextField } from "@/components/forms/TextField";
import { PhotosField } from "@/components/media/PhotosField";
import type { BuildDetail } from "@/lib/builds/buildCache";
import { BUILD_CATEGORIES, BUILD_CATEGORY_ICONS } from "@/lib/builds/categories";
import { limits } from "@/lib/validation/limits.gen";

import { useBuildForm } from "./useBuildForm";

/** Edits `build`, or creates a post without it. */
export function BuildForm({ build }: { build?: BuildDetail }): ReactElement {
  const { t } = useTranslation(["builds", "common"]);
  const { control, uploader, submission, session } = useBuildForm(build);
  const categoryOptions = BUILD_CATEGORIES.map((value) => ({
    value,
    label: t(`categories.${value}`),
    icon: BUILD_CATEGORY_ICONS[value],
  }));

  return (
    <FormScreen
      title={build ? t("editor.editTitle") : t("editor.newTitle")}
      submitLabel={build ? t("common:actions.save") : t("editor.submit")}
      {...submission}
    >
      {session.isRestored && <DraftNotice onDiscard={session.discardDraft} />}
      <FormCard>
        <PhotosField
          control={control}
          name="photos"
          label={t("common:photos.title")}
          hint={t("editor.photosHint")}
          uploader={uploader}
          maxCount={limits.BuildInput.photoKeys.maxItems}
        />
      </FormCard>
      <FormCard>
        <TextField
          control={control}
          name="title"
          label={t("editor.title")}
          placeholder={t("editor.titlePlaceholder")}
          maxLength={limits.BuildInput.title.maxLength}
        />
        <ChipsField
          control={control}
          name="category"
          label={t("editor.category")}
          options={categoryOptions}
        />
      </FormCard>
      <FormCard>
        <TextField
          control={control}
          name="body"
          label={t("editor.body")}
          placeholder={t("editor.bodyPlaceholder")}
          maxLength={limits.BuildInput.body.maxLength}
          multiline
        />
        <SwitchField
          control={control}
          name="isQuestion"
          label={t("editor.isQuestion")}
          description={t("editor.isQuestionHint")}
        />
      </FormCard>
    </FormScreen>
  );
}
