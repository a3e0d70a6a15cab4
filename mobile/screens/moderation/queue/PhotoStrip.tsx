import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { PhotoViewer } from "@/components/media/PhotoViewer";
import { RemoteImage } from "@/components/media/RemoteImage";
import { Touchable } from "@/components/ui/Touchable";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

export function PhotoStrip({ photoKeys }: { photoKeys: string[] }): ReactElement {
  const { t } = useTranslation("common");
  const styles = useStyles();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {photoKeys.map((photoKey, index) => (
        <Touchable
          key={photoKey}
          aria-label={t("photos.position", { position: index + 1, total: photoKeys.length })}
          onPress={() => setViewerIndex(index)}
        >
          <RemoteImage mediaKey={photoKey} size="thumbnail" style={styles.photo} />
        </Touchable>
      ))}
      {viewerIndex !== null && (
        <PhotoViewer
          photoKeys={photoKeys}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { gap: spacing.sm },
  photo: { width: 128, height: 96, borderRadius: radii.input, backgroundColor: colors.border },
}));
