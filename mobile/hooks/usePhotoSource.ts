import { useTranslation } from "react-i18next";

import { useServices } from "@/contexts/ServicesContext";
import type { PhotoSource, PickedPhoto } from "@/lib/services";

import { useActionSheet, useConfirm, useErrorToast } from "./useOverlays";

/**
 * Returns a function that picks photos from the library or the camera, as the member chooses.
 * It resolves to no photos after a cancel, and after a denial or failure, which it reports.
 */
export function usePhotoSource(): (maxCount: number) => Promise<PickedPhoto[]> {
  const { t } = useTranslation("common");
  const { photos, links } = useServices();
  const showActionSheet = useActionSheet();
  const showErrorToast = useErrorToast();
  const confirm = useConfirm();

  function chooseSource(): Promise<PhotoSource | null> {
    return new Promise((resolve) =>
      showActionSheet({
        title: t("photos.sourceTitle"),
        actions: [
          { label: t("photos.library"), icon: "images-outline", onPress: () => resolve("library") },
          { label: t("photos.camera"), icon: "camera-outline", onPress: () => resolve("camera") },
        ],
        onCancel: () => resolve(null),
      }),
    );
  }

  async function offerSettings(source: PhotoSource): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`photos.denied.${source}`),
      message: t("photos.denied.message"),
      confirmLabel: t("actions.openSettings"),
    });
    if (isConfirmed) await links.openSettings();
  }

  return async (maxCount) => {
    const source = await chooseSource();
    if (!source) return [];
    try {
      const result = await photos.pickPhotos(source, maxCount);
      if (result.status === "picked") return result.photos;
      if (result.status === "denied") await offerSettings(source);
    } catch (error) {
      showErrorToast(error);
    }
    return [];
  };
}
