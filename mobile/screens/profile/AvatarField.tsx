import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { spacing } from "@/constants/theme";
import { useErrorText } from "@/hooks/useErrorText";
import { usePhotoSource } from "@/hooks/usePhotoSource";
import type { ProfileInput } from "@/lib/account/schemas";
import { getMediaUrl } from "@/lib/api/media";
import type { PhotoUploader } from "@/lib/photos/photoUploader";

import { AVATAR_SIZE } from "./ProfileSummary";

export function AvatarField({ uploader }: { uploader: PhotoUploader }): ReactElement {
  const { t } = useTranslation(["profile", "common"]);
  const pickPhotos = usePhotoSource();
  const getErrorText = useErrorText();
  const displayName = useWatch<ProfileInput, "displayName">({ name: "displayName" });
  const photo = useWatch<ProfileInput, "photos">({ name: "photos" }).at(0);
  const avatarUrl = photo?.key && getMediaUrl("", photo.key);

  async function replacePhoto(): Promise<void> {
    const pickedPhotos = await pickPhotos(1);
    if (pickedPhotos.length === 0) return;
    if (photo) uploader.removePhoto(photo.id);
    uploader.addPhotos(pickedPhotos);
  }

  return (
    <>
      <View style={styles.field}>
        <Avatar user={{ displayName, avatarUrl }} size={AVATAR_SIZE} />
        <View style={styles.actions}>
          <Button
            variant="ghost"
            size="small"
            icon="camera-outline"
            label={photo ? t("avatar.change") : t("avatar.add")}
            isLoading={photo && !photo.key && !photo.hasFailed}
            onPress={replacePhoto}
          />
          {photo && (
            <Button
              variant="ghost"
              size="small"
              icon="trash-outline"
              label={t("common:actions.remove")}
              onPress={() => uploader.removePhoto(photo.id)}
            />
          )}
        </View>
      </View>
      {photo?.hasFailed && (
        <Notice
          tone="danger"
          message={getErrorText(uploader.getError(photo.id))}
          action={{
            label: t("common:actions.retry"),
            onPress: () => uploader.uploadMissingPhotos(),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: "center", gap: spacing.xs, marginBottom: -spacing.sm },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.sm,
  },
});
