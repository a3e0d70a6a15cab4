import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppMap } from "@/components/map/AppMap";
import { groupNearbyPoints } from "@/lib/geo/clustering";
import type { MapMarker } from "@/lib/geo/mapView";
import { summarizePlaces } from "@/lib/places/cells";
import { buildPlacePin } from "@/lib/places/markers";
import type { CorridorPlace } from "@/lib/places/routeCorridor";
import type { PlaceSummary } from "@/lib/places/types";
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

/** The selected place has a pin of its own. The other places share a marker with the first one's id. */
function buildGroupMarkers(places: PlaceSummary[], selectedId: string | undefined): MapMarker[] {
  const selectedPins = places
    .filter(({ id }) => id === selectedId)
    .map((place) => ({ ...buildPlacePin(place), isSelected: true }));
  const otherPlaces = places.filter(({ id }) => id !== selectedId);
  if (otherPlaces.length < 2) return [...otherPlaces.map(buildPlacePin), ...selectedPins];
  const { lat, lon } = summarizePlaces(otherPlaces);
  return [
    { kind: "cluster", id: otherPlaces[0].id, lat, lon, count: otherPlaces.length },
    ...selectedPins,
  ];
}

/** An index to the list: a tap on a marker scrolls to its first place. */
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
    const groupMarkers = groups.flatMap((places) => buildGroupMarkers(places, selectedId));
    return [...groupMarkers, ...buildStopMarkers(stops)];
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
