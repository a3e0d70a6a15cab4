import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/IconButton";
import { overlayColors, spacing } from "@/constants/theme";

import { PhotoCounter } from "./PhotoCounter";
import { PhotoPager } from "./PhotoPager";
import { RemoteImage } from "./RemoteImage";
import { ZoomView } from "./ZoomView";

interface PhotoViewerProps {
  photoKeys: string[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({ photoKeys, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation("common");
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const [visibleIndex, setVisibleIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t("photos.title")}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.viewer}>
        <PhotoPager
          photoKeys={photoKeys}
          width={width}
          height={height}
          initialIndex={initialIndex}
          isScrollEnabled={!isZoomed}
          onIndexChange={setVisibleIndex}
          renderPhoto={(photoKey, index) => (
            <ZoomView width={width} height={height} isZoomed={isZoomed} onZoomChange={setIsZoomed}>
              {/* The cached card size stays visible until, or unless, the full size arrives. */}
              <RemoteImage
                mediaKey={photoKey}
                size="card"
                contentFit="contain"
                style={StyleSheet.absoluteFill}
              />
              {index === visibleIndex && (
                <RemoteImage
                  mediaKey={photoKey}
                  label={t("photos.position", { position: index + 1, total: photoKeys.length })}
                  contentFit="contain"
                  style={StyleSheet.absoluteFill}
                />
              )}
            </ZoomView>
          )}
        />
        <View style={[styles.bar, { top: top + spacing.sm }]}>
          <IconButton
            icon="close"
            label={t("actions.close")}
            color="onFill"
            onPress={onClose}
            style={styles.closeButton}
          />
          <PhotoCounter index={visibleIndex} photoCount={photoKeys.length} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: overlayColors.opaque },
  bar: {
    position: "absolute",
    left: spacing.gap,
    right: spacing.gap,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  closeButton: { backgroundColor: overlayColors.backdrop },
});
