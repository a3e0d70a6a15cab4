import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { radii } from "@/constants/theme";
import { zoomLevels } from "@/lib/geo/camera";
import type { MapMarker, PinIcon } from "@/lib/geo/mapView";
import type { Position } from "@/lib/geo/position";

import { AppMap } from "./AppMap";

/** Centres the pin itself, which stands above its position. */
const PIN_PADDING = { top: 40, right: 0, bottom: 0, left: 0 };

interface StaticMapProps {
  position: Position;
  /** What the pin marks, for screen readers. */
  name: string;
  icon?: PinIcon;
  zoom?: number;
  style?: StyleProp<ViewStyle>;
}

/** A small map with one pin. It ignores touches, so it can be inside a scroll view or a button. */
export function StaticMap({
  position: { lat, lon },
  name,
  icon = "position",
  zoom = zoomLevels.region,
  style,
}: StaticMapProps): ReactElement {
  const { t } = useTranslation("places");
  const markers = useMemo(
    (): MapMarker[] => [{ kind: "pin", id: "position", lat, lon, icon, isSelected: true }],
    [lat, lon, icon],
  );
  return (
    <View style={[styles.frame, style]}>
      <AppMap
        key={`${lat},${lon}`}
        accessibilityLabel={t("map.labelOf", { name })}
        initialCamera={{ center: { lat, lon }, zoom, padding: PIN_PADDING }}
        markers={markers}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 180, overflow: "hidden", borderRadius: radii.card, pointerEvents: "none" },
});
