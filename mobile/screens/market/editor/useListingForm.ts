import { zodResolver } from "@hookform/resolvers/zod";
import { useQueryClient } from "@tanstack/react-query";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useApi } from "@/hooks/useApi";
import { useEditorSession, type EditorSession } from "@/hooks/useEditorSession";
import { useFormSubmit, type FormSubmission } from "@/hooks/useFormSubmit";
import { usePhotoUploader } from "@/hooks/usePhotoUploader";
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
  session: EditorSession;
  submission: FormSubmission;
}

/** Creates a listing, with a stored draft, or edits the listing with `id`. */
export function useListingForm(
  id: string | undefined,
  defaultValues: ListingFormValues,
  priceCap: number | undefined,
): ListingFormState {
  const api = useApi();
  const queryClient = useQueryClient();
  const form = useForm<ListingFormValues, unknown, ListingFields>({
    defaultValues,
    resolver: (values, ...rest) =>
      zodResolver(createListingSchema(values, priceCap))(values, ...rest),
  });
  const uploader = usePhotoUploader(form);
  const session = useEditorSession(form, {
    draftName: id ? null : "listing",
    defaultValues,
    detailRoute: "ListingDetail",
    onDiscard: () => uploader.deleteFiles(),
  });

  async function saveListing(fields: ListingFields): Promise<void> {
    const listing = await uploader.submitPhotos((photoKeys) =>
      id
        ? updateListing(api, id, { ...fields, photoKeys })
        : createListing(api, { ...fields, photoKeys, id: session.draftId }),
    );
    storeListing(queryClient, listing);
    session.finishEditing(listing.id);
  }

  return {
    form,
    uploader,
    session,
    submission: useFormSubmit(form, saveListing, FORM_FIELD_NAMES),
  };
}
