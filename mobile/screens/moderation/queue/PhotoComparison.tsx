import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PhotoViewer } from "@/components/media/PhotoViewer";
import { RemoteImage } from "@/components/media/RemoteImage";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { aspectRatios, radii, spacing } from "@/constants/theme";
import { useOpenTarget } from "@/hooks/useOpenTarget";
import { createThemedStyles } from "@/hooks/useTheme";
import type { Schemas } from "@/lib/api/types";

export function PhotoComparison({ match }: { match: Schemas["PhotoMatch"] }): ReactElement {
  const { t } = useTranslation("moderation");
  const styles = useStyles();
  const openTarget = useOpenTarget();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const photoKeys = [match.photoKey, match.originalPhotoKey];

  return (
    <>
      <View style={styles.photos}>
        {photoKeys.map((photoKey, index) => (
          <Touchable key={photoKey} onPress={() => setViewerIndex(index)} style={styles.column}>
            <RemoteImage mediaKey={photoKey} size="thumbnail" style={styles.photo} />
            <Text variant="metadata" color="textSecondary">
              {index === 0 ? t("photoMatch.listing") : t("photoMatch.original")}
            </Text>
          </Touchable>
        ))}
      </View>
      <Button
        variant="ghost"
        size="small"
        label={
          match.originalType === "post" ? t("photoMatch.openPost") : t("photoMatch.openListing")
        }
        onPress={() => openTarget({ targetType: match.originalType, targetId: match.originalId })}
        style={styles.link}
      />
      {viewerIndex !== null && (
        <PhotoViewer
          photoKeys={photoKeys}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photos: { flexDirection: "row", gap: spacing.sm, marginTop: spacing.xs },
  column: { flex: 1, gap: spacing.xs },
  photo: {
    aspectRatio: aspectRatios.gallery,
    borderRadius: radii.input,
    backgroundColor: colors.border,
  },
  link: { marginBottom: -spacing.sm },
}));
