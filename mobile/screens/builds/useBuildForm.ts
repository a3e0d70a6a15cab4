import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useForm, type Control } from "react-hook-form";

import { useApi } from "@/hooks/useApi";
import { useDraft } from "@/hooks/useDraft";
import { useFormSubmit, type FormSubmission } from "@/hooks/useFormSubmit";
import { usePhotoUploader } from "@/hooks/usePhotoUploader";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import { buildKeys, createBuild, updateBuild } from "@/lib/api/builds";
import { storeBuild, type BuildDetail } from "@/lib/builds/buildCache";
import {
  buildFormSchema,
  toBuildFormValues,
  type BuildFormOutput,
  type BuildFormValues,
} from "@/lib/builds/buildForm";
import type { PhotoUploader } from "@/lib/photos/photoUploader";
import { reloadLists } from "@/lib/query/pages";

interface BuildFormState {
  control: Control<BuildFormValues, unknown, BuildFormOutput>;
  uploader: PhotoUploader;
  submission: FormSubmission;
  isDraftRestored: boolean;
  discardDraft: () => void;
}

/** A new post is kept as a draft. An edit of `build` asks before it is discarded. */
export function useBuildForm(build: BuildDetail | undefined): BuildFormState {
  const api = useApi();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const defaultValues = toBuildFormValues(build);
  const form = useForm({ resolver: zodResolver(buildFormSchema), defaultValues });
  const uploader = usePhotoUploader(form);
  const draft = useDraft(build ? null : "build", form, defaultValues);
  const allowLeaving = useUnsavedChangesGuard(Boolean(build) && form.formState.isDirty, () =>
    uploader.deleteFiles(),
  );

  async function saveBuild({ title, body, category, isQuestion }: BuildFormOutput): Promise<void> {
    const savedBuild = await uploader.submitPhotos((photoKeys) => {
      const fields = { title, body, category, isQuestion, photoKeys };
      return build
        ? updateBuild(api, build.id, fields)
        : createBuild(api, { id: draft.draftId, ...fields });
    });
    draft.clearDraft();
    storeBuild(queryClient, savedBuild);
    if (savedBuild.category !== build?.category) reloadLists(queryClient, buildKeys.lists);

    // The member can leave while a slow request is under way.
    if (!navigation.isFocused()) return;
    allowLeaving();
    if (build) navigation.goBack();
    else navigation.dispatch(StackActions.replace("BuildDetail", { id: savedBuild.id }));
  }

  return {
    control: form.control,
    uploader,
    submission: useFormSubmit(form, saveBuild, { photoKeys: "photos" }),
    isDraftRestored: draft.isRestored,
    discardDraft: () => {
      uploader.deleteFiles();
      draft.discardDraft();
    },
  };
}
