import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppMap } from "@/components/map/AppMap";
import { groupNearbyPoints } from "@/lib/geo/clustering";
import { buildPlacePin } from "@/lib/places/markers";
import type { CorridorPlace } from "@/lib/places/routeCorridor";
import { buildStopMarkers, buildTripLines, fitTripCamera } from "@/lib/trips/mapFeatures";
import type { Trip } from "@/lib/trips/trip";

/** In screen points. Wider than a pin, so that the route stays visible between the pins. */
const PIN_SPACING = 48;

interface CorridorMapProps {
  trip: Trip;
  items: CorridorPlace[];
  selectedId: string | undefined;
  onSelect: (item: CorridorPlace) => void;
}

/**
 * An index to the list: each pin is the first place of its section of the route. Cluster counts
 * would be mistaken for stop numbers.
 */
export function CorridorMap({
  trip: { stops, route },
  items,
  selectedId,
  onSelect,
}: CorridorMapProps): ReactElement {
  const { t } = useTranslation("trips");
  const [initialCamera] = useState(() => fitTripCamera(stops, route));
  const [zoom, setZoom] = useState(0);

  const lines = useMemo(() => buildTripLines(stops, route), [stops, route]);
  const groups = useMemo(
    () =>
      groupNearbyPoints(
        items.map(({ place }) => place),
        zoom,
        PIN_SPACING,
      ),
    [items, zoom],
  );
  const markers = useMemo(() => {
    const pins = groups.map((places) => {
      const selectedPlace = places.find(({ id }) => id === selectedId);
      return { ...buildPlacePin(selectedPlace ?? places[0]), isSelected: Boolean(selectedPlace) };
    });
    return [...pins, ...buildStopMarkers(stops)];
  }, [groups, selectedId, stops]);

  function handleMarkerPress(markerId: string): void {
    const item = items.find(({ place }) => place.id === markerId);
    if (item) onSelect(item);
  }

  return (
    <View style={styles.container}>
      <AppMap
        accessibilityLabel={t("editor.map")}
        initialCamera={initialCamera}
        markers={markers}
        lines={lines}
        onMarkerPress={handleMarkerPress}
        onViewportChange={(viewport) => setZoom(Math.round(viewport.zoom))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { height: "28%" } });
