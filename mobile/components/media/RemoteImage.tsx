import { BlurView } from "expo-blur";
import { Image, type ImageContentFit } from "expo-image";
import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { ANIMATION_DURATION_MS } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useAccountScope } from "@/hooks/useAccountScope";
import { useIsOnline } from "@/hooks/useIsOnline";
import { getMediaUrl } from "@/lib/api/media";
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
  const { apiUrl } = useServices();
  const { token } = useAccountScope();
  const isOnline = useIsOnline();
  const uri = getMediaUrl(apiUrl, mediaKey, size);
  // A list recycles this component, so its state names the address that it applies to.
  const [loadedUri, setLoadedUri] = useState<string>();
  const [offlineFailureUri, setOfflineFailureUri] = useState<string>();
  // The photos of hidden content are served only to their owner and to moderators.
  const source = useMemo(
    () => ({
      uri,
      cacheKey: uri,
      headers: token ? { Authorization: `Bearer ${token}` } : undefined,
    }),
    [uri, token],
  );
  const placeholder = useMemo(() => (blurhash ? { blurhash } : undefined), [blurhash]);
  const isRetry = isOnline && offlineFailureUri === uri;

  return (
    <View style={[styles.frame, style]}>
      <Image
        key={isRetry ? "retry" : "first"}
        source={source}
        recyclingKey={uri}
        placeholder={placeholder}
        placeholderContentFit="cover"
        contentFit={contentFit}
        cachePolicy="memory-disk"
        transition={ANIMATION_DURATION_MS}
        accessible={label !== ""}
        accessibilityLabel={label}
        onLoad={() => setLoadedUri(uri)}
        onError={() => setOfflineFailureUri((current) => (isOnline ? current : uri))}
        style={StyleSheet.absoluteFill}
      />
      {placeholder && loadedUri !== uri && (
        <BlurView intensity={20} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: "hidden" } });
