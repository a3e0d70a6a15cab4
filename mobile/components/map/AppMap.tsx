import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { EmptyState } from "@/components/ui/EmptyState";
import { useServices } from "@/contexts/ServicesContext";
import { getViewport, type MapSize, resolveCamera } from "@/lib/geo/camera";
import type { MapCamera, MapViewHandle, MapViewport, MapViewProps } from "@/lib/geo/mapView";
import { mapPalettes } from "@/lib/geo/style/palette";

import { MapAttribution } from "./MapAttribution";
import { useMapAppearance } from "./useMapAppearance";

const CAMERA_DURATION_MS = 500;
const NO_ITEMS = [] as const;

interface AppMapProps extends Partial<
  Pick<MapViewProps, "markers" | "lines" | "onPress" | "onMarkerPress">
> {
  ref?: Ref<MapViewHandle>;
  accessibilityLabel: string;
  initialCamera: MapCamera;
  /** The height of what covers the map's lower edge; the attribution is drawn above it. */
  bottomInset?: number;
  /** Called with the destination of each camera move, and whenever the camera stops. */
  onViewportChange?: (viewport: MapViewport) => void;
}

/** The device's map in the app's theme and language. It fills its parent. */
export function AppMap({
  ref,
  accessibilityLabel,
  initialCamera,
  markers = NO_ITEMS,
  lines = NO_ITEMS,
  bottomInset = 0,
  onViewportChange,
  ...handlers
}: AppMapProps): ReactElement {
  const { t } = useTranslation(["places", "common"]);
  const { MapView } = useServices();
  const appearance = useMapAppearance();
  const isMotionReduced = useReducedMotion();
  const windowSize = useWindowDimensions();
  const sizeRef = useRef<MapSize>(undefined);
  const targetRef = useRef(initialCamera);
  const [camera, setCamera] = useState(() => ({
    ...resolveCamera(initialCamera, windowSize),
    durationMs: 0,
  }));
  const [error, setError] = useState<unknown>();

  function moveCamera(target: MapCamera, durationMs: number): void {
    const size = sizeRef.current ?? windowSize;
    const position = resolveCamera(target, size);
    targetRef.current = target;
    setCamera({ ...position, durationMs });
    onViewportChange?.(getViewport(position, size));
  }

  useImperativeHandle(ref, () => ({
    moveCamera: (target) => moveCamera(target, isMotionReduced ? 0 : CAMERA_DURATION_MS),
  }));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width === 0 || layout.height === 0) return;
    const isFirstLayout = !sizeRef.current;
    sizeRef.current = layout;
    // Until now the camera was fitted to the window's size.
    if (isFirstLayout) moveCamera(targetRef.current, 0);
  }

  return (
    <View
      role="group"
      aria-label={accessibilityLabel}
      onLayout={handleLayout}
      style={[styles.map, { backgroundColor: mapPalettes[appearance.colorScheme].land }]}
    >
      {error ? (
        <EmptyState
          icon="map-outline"
          title={t("map.failure.title")}
          message={t("map.failure.message")}
          action={{ label: t("common:actions.retry"), onPress: () => setError(undefined) }}
        />
      ) : (
        <MapView
          {...handlers}
          appearance={appearance}
          camera={camera}
          markers={markers}
          lines={lines}
          onCameraChange={(position) =>
            onViewportChange?.(getViewport(position, sizeRef.current ?? windowSize))
          }
          onError={setError}
        />
      )}
      <MapAttribution bottom={bottomInset} />
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, overflow: "hidden" } });
