import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useApi } from "@/hooks/useApi";
import { useDraft } from "@/hooks/useDraft";
import { useFormSubmit, type FormSubmission } from "@/hooks/useFormSubmit";
import { usePhotoUploader } from "@/hooks/usePhotoUploader";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import { createListing, updateListing } from "@/lib/api/listings";
import { storeListing } from "@/lib/market/listingCache";
import {
  createListingSchema,
  type ListingFields,
  type ListingFormValues,
} from "@/lib/market/listingForm";
import type { PhotoUploader } from "@/lib/photos/photoUploader";

const FORM_FIELD_NAMES = {
  photoKeys: "photos",
  availableFrom: "availability",
  availableTo: "availability",
} as const;

export type ListingFormHandle = UseFormReturn<ListingFormValues, unknown, ListingFields>;

interface ListingFormState {
  form: ListingFormHandle;
  uploader: PhotoUploader;
  /** Set while the form shows a restored draft. */
  discardDraft: (() => void) | undefined;
  submission: FormSubmission;
}

/** Creates a listing, with a stored draft, or edits the listing with `id`. */
export function useListingForm(
  id: string | undefined,
  initialValues: ListingFormValues,
  priceCap: number | undefined,
): ListingFormState {
  const api = useApi();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const form = useForm<ListingFormValues, unknown, ListingFields>({
    defaultValues: initialValues,
    resolver: (values, ...rest) =>
      zodResolver(createListingSchema(values, priceCap))(values, ...rest),
  });
  const draft = useDraft(id ? null : "listing", form, initialValues);
  const uploader = usePhotoUploader(form);
  const allowLeaving = useUnsavedChangesGuard(id !== undefined && form.formState.isDirty, () =>
    uploader.deleteFiles(),
  );

  async function saveListing(fields: ListingFields): Promise<void> {
    const listing = await uploader.submitPhotos((photoKeys) =>
      id
        ? updateListing(api, id, { ...fields, photoKeys })
        : createListing(api, { ...fields, photoKeys, id: draft.draftId }),
    );
    draft.clearDraft();
    storeListing(queryClient, listing);

    // The member can leave while a slow request is under way.
    if (!navigation.isFocused()) return;
    allowLeaving();
    if (id) navigation.goBack();
    else navigation.dispatch(StackActions.replace("ListingDetail", { id: listing.id }));
  }

  function discardDraft(): void {
    uploader.deleteFiles();
    draft.discardDraft();
  }

  return {
    form,
    uploader,
    discardDraft: draft.isRestored ? discardDraft : undefined,
    submission: useFormSubmit(form, saveListing, FORM_FIELD_NAMES),
  };
}
