import { type ReactElement, type RefObject, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { AppMap } from "@/components/map/AppMap";
import { useSyncState } from "@/contexts/SyncContext";
import type { Schemas } from "@/lib/api/types";
import type { CameraPosition, MapMarker, MapViewHandle, MapViewport } from "@/lib/geo/mapView";
import type { Position } from "@/lib/geo/position";
import { getExpansionCamera, type PlaceMarker } from "@/lib/places/markers";
import { convertToLocation } from "@/lib/places/locations";

import type { MapSelection } from "./useMapSelection";

interface PlacesMapProps {
  mapRef: RefObject<MapViewHandle | null>;
  initialCamera: CameraPosition;
  zoom: number;
  placeMarkers: PlaceMarker[];
  selection: MapSelection | undefined;
  devicePosition: Position | undefined;
  bottomInset: number;
  onSelect: (location: Schemas["Location"] | undefined) => void;
  onViewportChange: (viewport: MapViewport) => void;
}

/** Draws the places with their hearts, the selection and the device, and handles taps on them. */
export function PlacesMap({
  mapRef,
  zoom,
  placeMarkers,
  selection,
  devicePosition,
  onSelect,
  ...mapProps
}: PlacesMapProps): ReactElement {
  const { t } = useTranslation("places");
  const favouriteIds = useSyncState((state) => state.favouriteIds);

  const markers = useMemo(() => {
    const selectedId = selection?.location.refId ?? "selection";
    const items: MapMarker[] = placeMarkers.filter(({ id }) => id !== selectedId);
    if (selection) {
      // It has its own pin even while its place is inside a cluster or filtered out.
      items.push({
        ...selection.location,
        kind: "pin",
        id: selectedId,
        icon: selection.place?.type ?? "position",
        isSelected: true,
      });
    }
    if (devicePosition) items.push({ ...devicePosition, kind: "device", id: "device" });
    return items.map((marker) =>
      favouriteIds.has(marker.id) ? { ...marker, isFavourite: true } : marker,
    );
  }, [placeMarkers, selection, devicePosition, favouriteIds]);

  function handleMarkerPress(markerId: string): void {
    const marker = placeMarkers.find(({ id }) => id === markerId);
    if (marker?.place) onSelect(convertToLocation(marker.place));
    else if (marker) mapRef.current?.moveCamera(getExpansionCamera(marker, zoom));
  }

  return (
    <AppMap
      {...mapProps}
      ref={mapRef}
      accessibilityLabel={t("map.label")}
      markers={markers}
      onPress={() => onSelect(undefined)}
      onMarkerPress={handleMarkerPress}
    />
  );
}
