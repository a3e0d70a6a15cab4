import { zodResolver } from "@hookform/resolvers/zod";
import { useQueryClient } from "@tanstack/react-query";
import { useForm, type Control } from "react-hook-form";

import { useApi } from "@/hooks/useApi";
import { useEditorSession, type EditorSession } from "@/hooks/useEditorSession";
import { useFormSubmit, type FormSubmission } from "@/hooks/useFormSubmit";
import { usePhotoUploader } from "@/hooks/usePhotoUploader";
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
  session: EditorSession;
}

export function useBuildForm(build: BuildDetail | undefined): BuildFormState {
  const api = useApi();
  const queryClient = useQueryClient();
  const defaultValues = toBuildFormValues(build);
  const form = useForm({ resolver: zodResolver(buildFormSchema), defaultValues });
  const uploader = usePhotoUploader(form);
  const session = useEditorSession(form, {
    draftName: build ? null : "build",
    defaultValues,
    detailRoute: "BuildDetail",
    onDiscard: () => uploader.deleteFiles(),
  });

  async function saveBuild({ title, body, category, isQuestion }: BuildFormOutput): Promise<void> {
    const savedBuild = await uploader.submitPhotos((photoKeys) => {
      const fields = { title, body, category, isQuestion, photoKeys };
      return build
        ? updateBuild(api, build.id, fields)
        : createBuild(api, { id: session.draftId, ...fields });
    });
    storeBuild(queryClient, savedBuild);
    if (savedBuild.category !== build?.category) reloadLists(queryClient, buildKeys.lists);
    session.finishEditing(savedBuild.id);
  }

  return {
    control: form.control,
    uploader,
    submission: useFormSubmit(form, saveBuild, { photoKeys: "photos" }),
    session,
  };
}
