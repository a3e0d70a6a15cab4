import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { useErrorText } from "@/hooks/useErrorText";
import { ApiError } from "@/lib/api/errors";
import type { DraftPhoto } from "@/lib/photos/draftPhoto";
import type { PhotoUploader } from "@/lib/photos/photoUploader";

interface UploadStatusProps {
  photos: DraftPhoto[];
  uploader: PhotoUploader;
}

/** Shows a failure with Retry, else the progress, and nothing once every photo is uploaded. */
export function UploadStatus({ photos, uploader }: UploadStatusProps): ReactElement | null {
  const { t } = useTranslation("common");
  const getErrorText = useErrorText();
  const failedPhotos = photos.filter((photo) => photo.hasFailed);
  const uploadedCount = photos.filter((photo) => photo.key).length;

  if (failedPhotos.length > 0) {
    const error = uploader.getError(failedPhotos[0].id);
    const isFileError = error !== undefined && !(error instanceof ApiError);
    return (
      <Notice
        tone="danger"
        title={t("photos.failed", { count: failedPhotos.length })}
        message={isFileError ? t("photos.unreadable") : getErrorText(error)}
        action={{ label: t("actions.retry"), onPress: () => void uploader.uploadMissingPhotos() }}
      />
    );
  }
  if (uploadedCount === photos.length) return null;

  const label = t("photos.progress", { position: uploadedCount + 1, total: photos.length });
  return (
    <>
      <ProgressBar progress={uploadedCount / photos.length} label={label} />
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
    </>
  );
}
