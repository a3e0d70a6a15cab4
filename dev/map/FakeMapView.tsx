import { type ReactElement, useEffect, useEffectEvent } from "react";
import { Pressable, View } from "react-native";

import type { MapMarker, MapViewProps } from "@/lib/geo/mapView";

/**
 * Renders markers and lines as plain views. A test taps the map with
 * `fireEvent(getByTestId("map"), "press", position)` and pans it with `"cameraChange"`.
 */
export function FakeMapView({
  camera,
  markers,
  lines,
  onMarkerPress,
  onCameraChange,
}: MapViewProps): ReactElement {
  const reportCamera = useEffectEvent(onCameraChange);
  useEffect(() => reportCamera({ center: camera.center, zoom: camera.zoom }), [camera]);

  return (
    <View testID="map">
      {lines.map((line, index) => (
        <View key={index} testID={line.isDashed ? "map-dashed-line" : "map-line"} />
      ))}
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          testID={`map-marker-${marker.id}`}
          accessibilityLabel={describeMarker(marker)}
          onPress={() => onMarkerPress?.(marker.id)}
        />
      ))}
    </View>
  );
}

function describeMarker(marker: MapMarker): string {
  switch (marker.kind) {
    case "pin":
      return `${marker.isSelected ? "selected " : ""}${marker.icon} pin`;
    case "cluster":
      return `cluster of ${marker.count}`;
    case "stop":
      return `stop marker ${marker.number}`;
    case "device":
      return "device marker";
  }
}
