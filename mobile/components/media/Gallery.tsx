import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Touchable } from "@/components/ui/Touchable";
import { aspectRatios, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

import { PhotoCounter } from "./PhotoCounter";
import { PhotoPager } from "./PhotoPager";
import { PhotoViewer } from "./PhotoViewer";
import { RemoteImage } from "./RemoteImage";

interface GalleryProps {
  photoKeys: string[];
  /** The placeholder of the first photo. */
  blurhash?: string;
}

/** Shows card-size photos, so that the cover is already cached. The viewer loads the full size. */
export function Gallery({ photoKeys, blurhash }: GalleryProps): ReactElement {
  const { t } = useTranslation("common");
  const styles = useStyles();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [visibleIndex, setVisibleIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  return (
    // A covered screen can report a width of zero.
    <View
      style={styles.gallery}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <PhotoPager
        photoKeys={photoKeys}
        width={width}
        height={width / aspectRatios.gallery}
        onIndexChange={setVisibleIndex}
        renderPhoto={(photoKey, index) => (
          <Touchable
            aria-label={t("photos.position", { position: index + 1, total: photoKeys.length })}
            onPress={() => setViewerIndex(index)}
            style={styles.photo}
          >
            <RemoteImage
              mediaKey={photoKey}
              size="card"
              blurhash={index === 0 ? blurhash : undefined}
              style={styles.photo}
            />
          </Touchable>
        )}
      />
      <PhotoCounter index={visibleIndex} photoCount={photoKeys.length} style={styles.counter} />
      {viewerIndex !== null && (
        <PhotoViewer
          photoKeys={photoKeys}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  gallery: { backgroundColor: colors.border },
  photo: { flex: 1 },
  counter: { position: "absolute", right: spacing.gap, bottom: spacing.gap },
}));
