import { useEffect, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Field } from "@/components/forms/Field";
import type { ControlledFieldProps } from "@/components/forms/types";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radii, spacing } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useActionSheet } from "@/hooks/useOverlays";
import { usePhotoSource } from "@/hooks/usePhotoSource";
import { createThemedStyles } from "@/hooks/useTheme";
import type { DraftPhoto } from "@/lib/photos/draftPhoto";
import type { PhotoUploader } from "@/lib/photos/photoUploader";

import { PhotoThumbnail } from "./PhotoThumbnail";
import { UploadStatus } from "./UploadStatus";

interface PhotosFieldProps<Values extends FieldValues, Output> extends ControlledFieldProps<
  Values,
  Output
> {
  /** From `usePhotoUploader`. */
  uploader: PhotoUploader;
  maxCount: number;
}

export function PhotosField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  uploader,
  maxCount,
}: PhotosFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation("common");
  const { playHaptic } = useServices();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const pickPhotos = usePhotoSource();
  const showActionSheet = useActionSheet();
  const { field, fieldState } = useController({ control, name });
  const photos: DraftPhoto[] = field.value;
  const isEmpty = photos.length === 0;

  // Resumes a restored draft, and retries when the connection returns.
  useEffect(() => {
    if (isOnline) void uploader.uploadMissingPhotos();
  }, [isOnline, uploader]);

  async function addPhotos(): Promise<void> {
    uploader.addPhotos(await pickPhotos(maxCount - photos.length));
  }

  function movePhoto(id: string, index: number): void {
    uploader.movePhoto(id, index);
    playHaptic("selection");
  }

  function showPhotoActions(id: string, index: number): void {
    const moves = [
      { label: t("photos.makeCover"), icon: "star-outline", targetIndex: 0 },
      { label: t("photos.moveEarlier"), icon: "arrow-back", targetIndex: index - 1 },
      { label: t("photos.moveLater"), icon: "arrow-forward", targetIndex: index + 1 },
    ] as const;
    showActionSheet({
      title: t("photos.position", { position: index + 1, total: photos.length }),
      actions: [
        ...moves
          .filter(({ targetIndex }) => targetIndex !== index && targetIndex in photos)
          .map(({ targetIndex, ...action }) => ({
            ...action,
            onPress: () => movePhoto(id, targetIndex),
          })),
        {
          label: t("actions.remove"),
          icon: "trash-outline",
          isDestructive: true,
          onPress: () => uploader.removePhoto(id),
        },
      ],
    });
  }

  return (
    <Field
      label={label}
      accessory={
        <Text variant="metadata" color="textSecondary">{`${photos.length} / ${maxCount}`}</Text>
      }
      hint={photos.length > 1 ? t("photos.reorderHint") : hint}
      error={fieldState.error?.message}
    >
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <View key={photo.id} style={styles.cell}>
            <PhotoThumbnail
              photo={photo}
              index={index}
              onPress={() => showPhotoActions(photo.id, index)}
              onRemove={() => uploader.removePhoto(photo.id)}
            />
          </View>
        ))}
        {photos.length < maxCount && (
          <View style={[styles.cell, isEmpty && styles.fullWidthCell]}>
            <Touchable
              aria-label={t("photos.add")}
              onPress={() => void addPhotos()}
              style={[
                styles.addButton,
                isEmpty ? styles.wide : styles.square,
                fieldState.invalid && styles.invalid,
              ]}
            >
              <Icon name={isEmpty ? "camera" : "add"} size={28} color="accent" />
              {isEmpty && (
                <Text variant="bodyStrong" color="accent">
                  {t("photos.add")}
                </Text>
              )}
            </Touchable>
          </View>
        )}
      </View>
      <UploadStatus photos={photos} uploader={uploader} />
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -spacing.xs },
  cell: { width: "33.33%", padding: spacing.xs },
  fullWidthCell: { width: "100%" },
  addButton: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.accent,
    borderRadius: radii.input,
  },
  wide: { padding: spacing.gutter },
  square: { aspectRatio: 1 },
  invalid: { borderColor: colors.danger },
}));
