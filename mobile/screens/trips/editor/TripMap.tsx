import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppMap } from "@/components/map/AppMap";
import { IconButton } from "@/components/ui/IconButton";
import { spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import type { MapMarker, MapViewHandle } from "@/lib/geo/mapView";
import type { Position } from "@/lib/geo/position";
import { buildStopMarkers, buildTripLines, fitTripCamera } from "@/lib/trips/mapFeatures";
import { getRouteKey } from "@/lib/trips/stops";
import type { Stop, Trip } from "@/lib/trips/trip";

import { TAPPED_POSITION_CARD_INSET, TappedPositionCard } from "./TappedPositionCard";

interface TripMapProps extends Pick<Trip, "stops" | "route"> {
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  onAddStop: (stop: Stop) => void;
  onStopPress: (index: number) => void;
}

export function TripMap({
  stops,
  route,
  isExpanded,
  onExpandedChange,
  onAddStop,
  onStopPress,
}: TripMapProps): ReactElement {
  const { t } = useTranslation("trips");
  const isLargeText = useIsLargeText();
  const mapRef = useRef<MapViewHandle>(null);
  const [initialCamera] = useState(() => fitTripCamera(stops, route));
  const [mapHeight, setMapHeight] = useState(0);
  const [tappedPosition, setTappedPosition] = useState<Position>();

  const lines = useMemo(() => buildTripLines(stops, route), [stops, route]);
  const markers = useMemo((): MapMarker[] => {
    const stopMarkers = buildStopMarkers(stops);
    if (!tappedPosition) return stopMarkers;
    return [
      ...stopMarkers,
      { ...tappedPosition, kind: "pin", id: "position", icon: "position", isSelected: true },
    ];
  }, [stops, tappedPosition]);

  // Keyed by value: a sync replaces the trip's objects, and that must not undo the member's panning.
  const routeKey = getRouteKey(stops);
  const showWholeTrip = useEffectEvent(() =>
    mapRef.current?.moveCamera(fitTripCamera(stops, route)),
  );
  useEffect(() => showWholeTrip(), [routeKey, route?.distanceM, mapHeight]);

  function handleMarkerPress(markerId: string): void {
    const marker = markers.find(({ id }) => id === markerId);
    if (marker?.kind === "stop") onStopPress(marker.number - 1);
  }

  return (
    <View
      // The stop list has a flex of 3.
      style={{ flex: isLargeText ? 1 : 2, minHeight: 180 }}
      onLayout={({ nativeEvent }) => setMapHeight(nativeEvent.layout.height)}
    >
      <AppMap
        ref={mapRef}
        accessibilityLabel={t(lines.at(0)?.isDashed ? "editor.straightLineMap" : "editor.map")}
        initialCamera={initialCamera}
        markers={markers}
        lines={lines}
        bottomInset={tappedPosition ? TAPPED_POSITION_CARD_INSET : 0}
        onPress={setTappedPosition}
        onMarkerPress={handleMarkerPress}
      />
      <IconButton
        variant="floating"
        icon={isExpanded ? "list" : "expand-outline"}
        label={t(isExpanded ? "editor.collapseMap" : "editor.expandMap")}
        onPress={() => onExpandedChange(!isExpanded)}
        style={styles.expandButton}
      />
      {tappedPosition && (
        <TappedPositionCard
          position={tappedPosition}
          onAdd={onAddStop}
          onClose={() => setTappedPosition(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  expandButton: { position: "absolute", top: spacing.gap, right: spacing.gap },
});
