import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Spinner } from "@/components/ui/Spinner";
import { Tag } from "@/components/ui/Tag";
import { Touchable } from "@/components/ui/Touchable";
import { overlayColors, radii, sizes, spacing } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { createThemedStyles } from "@/hooks/useTheme";
import { getPhotoStage, type DraftPhoto } from "@/lib/photos/draftPhoto";

import { RemoteImage } from "./RemoteImage";

interface PhotoThumbnailProps {
  photo: DraftPhoto;
  index: number;
  onPress: () => void;
  onRemove: () => void;
}

export function PhotoThumbnail({
  photo,
  index,
  onPress,
  onRemove,
}: PhotoThumbnailProps): ReactElement {
  const { t } = useTranslation("common");
  const { photos } = useServices();
  const styles = useStyles();
  const stage = getPhotoStage(photo);
  const position = index + 1;

  // The picked original is never drawn: decoding twelve of them would exhaust the memory.
  function renderImage(): ReactElement | null {
    if (photo.path) {
      return (
        <Image
          source={photos.getPhotoUri(photo.path)}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      );
    }
    return photo.key ? (
      <RemoteImage mediaKey={photo.key} size="thumbnail" style={StyleSheet.absoluteFill} />
    ) : null;
  }

  return (
    <View style={styles.thumbnail}>
      <Touchable
        aria-label={t(`photos.stages.${stage}`, { position })}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      >
        {renderImage()}
        {stage !== "uploaded" && (
          <View
            style={[StyleSheet.absoluteFill, styles.overlay, stage === "failed" && styles.failed]}
          >
            {stage === "failed" ? (
              <Icon name="alert-circle" size={28} color="onFill" />
            ) : (
              <Spinner color="onFill" />
            )}
          </View>
        )}
        {index === 0 && (
          <View style={styles.coverTag}>
            <Tag isOnPhoto tone="accent" label={t("photos.cover")} />
          </View>
        )}
      </Touchable>
      <Touchable
        aria-label={t("photos.remove", { position })}
        onPress={onRemove}
        style={styles.removeTarget}
      >
        <View style={styles.removeIcon}>
          <Icon name="close" size={16} color="onFill" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    aspectRatio: 1,
    overflow: "hidden",
    borderRadius: radii.input,
    backgroundColor: colors.border,
  },
  overlay: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: overlayColors.backdrop,
  },
  failed: { borderWidth: 2, borderColor: colors.danger, borderRadius: radii.input },
  coverTag: { position: "absolute", left: spacing.xs, right: spacing.xs, bottom: spacing.xs },
  removeTarget: {
    position: "absolute",
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
    padding: spacing.xs,
  },
  removeIcon: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: overlayColors.backdrop,
  },
}));
