import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import { type Control, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useApi } from "@/hooks/useApi";
import { useDraft } from "@/hooks/useDraft";
import { type FormSubmission, useFormSubmit } from "@/hooks/useFormSubmit";
import { useToast } from "@/hooks/useOverlays";
import { usePhotoUploader } from "@/hooks/usePhotoUploader";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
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

import { usePlaceChange } from "../usePlace";

export type PlaceFormControl = Control<PlaceFormValues, unknown, PlaceFormOutput>;

interface PlaceFormState {
  control: PlaceFormControl;
  uploader: PhotoUploader;
  submission: FormSubmission;
  isDraftRestored: boolean;
  discardDraft: () => void;
}

export function usePlaceForm(place: Place | undefined): PlaceFormState {
  const { t } = useTranslation("places");
  const api = useApi();
  const navigation = useNavigation();
  const showToast = useToast();
  const applyPlaceChange = usePlaceChange();
  const defaultValues = toPlaceFormValues(place);
  const form = useForm({ resolver: zodResolver(placeFormSchema), defaultValues });
  const uploader = usePhotoUploader(form);
  const draft = useDraft(place ? null : "place", form, defaultValues);
  const allowLeaving = useUnsavedChangesGuard(Boolean(place) && form.formState.isDirty, () =>
    uploader.deleteFiles(),
  );

  async function savePlace(output: PlaceFormOutput): Promise<void> {
    const savedPlace = await uploader.submitPhotos((photoKeys) => {
      const input = toPlaceInput(output, photoKeys);
      return place
        ? updatePlace(api, place.id, input)
        : createPlace(api, { ...input, id: draft.draftId });
    });
    draft.clearDraft();
    applyPlaceChange({ before: place, after: savedPlace });
    if (!place) showToast({ message: t("editor.submitted") });
    if (!navigation.isFocused()) return;
    allowLeaving();
    navigation.dispatch(
      place ? StackActions.pop() : StackActions.replace("PlaceDetail", { id: savedPlace.id }),
    );
  }

  function discardDraft(): void {
    uploader.deleteFiles();
    draft.discardDraft();
  }

  const submission = useFormSubmit(form, savePlace, {
    photoKeys: "photos",
    lat: "position",
    lon: "position",
  });
  return {
    control: form.control,
    uploader,
    submission,
    isDraftRestored: draft.isRestored,
    discardDraft,
  };
}
