import { BlurView } from "expo-blur";
import { Image, type ImageContentFit } from "expo-image";
import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { ANIMATION_DURATION_MS } from "@/constants/theme";
import { useAppStores } from "@/contexts/AppStoresContext";
import { useCachedPhoto } from "@/hooks/useCachedPhoto";
import type { Schemas } from "@/lib/api/types";

interface RemoteImageProps {
  mediaKey: string;
  /** Omit for the full size. */
  size?: Schemas["MediaSize"];
  blurhash?: string;
  /** Omit for an image that the text beside it describes. */
  label?: string;
  contentFit?: ImageContentFit;
  style?: StyleProp<ViewStyle>;
}

export function RemoteImage({
  mediaKey,
  size,
  blurhash,
  label = "",
  contentFit = "cover",
  style,
}: RemoteImageProps): ReactElement {
  const { photoCache } = useAppStores();
  const uri = useCachedPhoto({ key: mediaKey, size });
  // A list recycles this component, so its state names the photo that it applies to.
  const [loadedKey, setLoadedKey] = useState<string>();
  const placeholder = useMemo(() => (blurhash ? { blurhash } : undefined), [blurhash]);

  return (
    <View style={[styles.frame, style]}>
      <Image
        source={uri}
        recyclingKey={mediaKey}
        placeholder={placeholder}
        placeholderContentFit="cover"
        contentFit={contentFit}
        cachePolicy="memory"
        transition={ANIMATION_DURATION_MS}
        accessible={label !== ""}
        accessibilityLabel={label}
        onLoad={() => setLoadedKey(mediaKey)}
        // A missing or corrupt file is downloaded again when the photo next appears.
        onError={() => void photoCache.removePhoto(mediaKey)}
        style={StyleSheet.absoluteFill}
      />
      {placeholder && loadedKey !== mediaKey && (
        <BlurView intensity={20} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: "hidden" } });
