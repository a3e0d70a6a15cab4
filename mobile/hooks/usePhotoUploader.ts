import { useMemo } from "react";
import type { UseFormReturn } from "react-hook-form";

import { useServices } from "@/contexts/ServicesContext";
import { uploadMedia } from "@/lib/api/media";
import type { DraftPhoto } from "@/lib/photos/draftPhoto";
import { PhotoUploader } from "@/lib/photos/photoUploader";

import { useAccountScope } from "./useAccountScope";

interface PhotoValues {
  photos: DraftPhoto[];
}

/** Returns the uploader of the form's `photos` field, for `PhotosField` and for the submit handler. */
export function usePhotoUploader<Values extends PhotoValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
): PhotoUploader {
  const services = useServices();
  const { api, directory } = useAccountScope();
  // TypeScript cannot resolve a field path of the generic `Values`.
  const { getValues, setValue, getFieldState } = form as unknown as UseFormReturn<PhotoValues>;

  return useMemo(
    () =>
      new PhotoUploader({
        services,
        directory: `${directory}/photos`,
        uploadMedia: (body) => uploadMedia(api, body),
        getPhotos: () => getValues("photos"),
        setPhotos: (photos) =>
          setValue("photos", photos, {
            shouldDirty: true,
            shouldValidate: getFieldState("photos").invalid,
          }),
      }),
    [services, api, directory, getValues, setValue, getFieldState],
  );
}
