import { zodResolver } from "@hookform/resolvers/zod";
import { type Control, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useApi } from "@/hooks/useApi";
import { type EditorSession, useEditorSession } from "@/hooks/useEditorSession";
import { type FormSubmission, useFormSubmit } from "@/hooks/useFormSubmit";
import { useToast } from "@/hooks/useOverlays";
import { usePhotoUploader } from "@/hooks/usePhotoUploader";
import { ApiError } from "@/lib/api/errors";
import { createPlace, updatePlace } from "@/lib/api/places";
import type { PhotoUploader } from "@/lib/photos/photoUploader";
import {
  type PlaceFormOutput,
  placeFormSchema,
  type PlaceFormValues,
  toPlaceFormValues,
  toPlaceInput,
} from "@/lib/places/placeForm";
import type { Place } from "@/lib/places/types";

import { usePlaceChange } from "../usePlaceChange";

export type PlaceFormControl = Control<PlaceFormValues, unknown, PlaceFormOutput>;

interface PlaceFormState {
  control: PlaceFormControl;
  uploader: PhotoUploader;
  submission: FormSubmission;
  session: EditorSession;
}

export function usePlaceForm(place: Place | undefined): PlaceFormState {
  const { t } = useTranslation("places");
  const api = useApi();
  const showToast = useToast();
  const applyPlaceChange = usePlaceChange();
  const defaultValues = toPlaceFormValues(place);
  const form = useForm({ resolver: zodResolver(placeFormSchema), defaultValues });
  const uploader = usePhotoUploader(form);
  const session = useEditorSession(form, {
    draftName: place ? null : "place",
    defaultValues,
    detailRoute: "PlaceDetail",
    onDiscard: () => uploader.deleteFiles(),
  });

  async function savePlace(output: PlaceFormOutput): Promise<void> {
    try {
      const savedPlace = await uploader.submitPhotos((photoKeys) => {
        const input = toPlaceInput(output, photoKeys);
        return place
          ? updatePlace(api, place.id, input)
          : createPlace(api, { ...input, id: session.draftId });
      });
      applyPlaceChange({ before: place, after: savedPlace });
      if (!place) showToast({ message: t("editor.submitted") });
      session.finishEditing(savedPlace.id);
    } catch (error) {
      if (error instanceof ApiError && error.fieldErrors.some(({ field }) => field === "lat")) {
        form.setError("position", { message: "places:editor.positionInvalid" });
      }
      throw error;
    }
  }

  const submission = useFormSubmit(form, savePlace, { photoKeys: "photos" });
  return { control: form.control, uploader, submission, session };
}
