import { type ReactElement, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useMapAppearance } from "@/components/map/useMapAppearance";
import { Screen } from "@/components/ui/Screen";
import type { Schemas } from "@/lib/api/types";
import { getDetailZoom, zoomLevels } from "@/lib/geo/camera";
import type { MapViewHandle } from "@/lib/geo/mapView";

import { MapControls } from "./MapControls";
import { MapStatus } from "./MapStatus";
import { MapToolbar } from "./MapToolbar";
import { getCollapsedSheetHeight, NearbySheet } from "./NearbySheet";
import { PlacesMap } from "./PlacesMap";
import { SelectionCard } from "./SelectionCard";
import { useMapCamera } from "./useMapCamera";
import { useMapFilters } from "./useMapFilters";
import { useMapSelection } from "./useMapSelection";
import { useNearbyOrigin } from "./useNearbyOrigin";
import { useNearbyPlaces } from "./useNearbyPlaces";
import { usePlaceMarkers } from "./usePlaceMarkers";

export function MapScreen(): ReactElement {
  const mapRef = useRef<MapViewHandle>(null);
  const {
    initialCamera,
    viewport,
    device,
    isAwaitingPosition,
    handleViewportChange,
    centerOnDevice,
  } = useMapCamera(mapRef);
  const mapFilters = useMapFilters();
  const { markers, status, retry } = usePlaceMarkers(viewport, mapFilters);
  const origin = useNearbyOrigin(viewport, device.position);
  // After the markers, so that Nearby shares their request instead of starting a smaller one.
  const nearby = useNearbyPlaces(origin.position, mapFilters, !isAwaitingPosition);
  const { selection, setSelectedLocation } = useMapSelection();
  const { streetTiles } = useMapAppearance();
  const sheetHeight = getCollapsedSheetHeight(useWindowDimensions().fontScale);
  const [cardHeight, setCardHeight] = useState(sheetHeight);
  const [toolbarHeight, setToolbarHeight] = useState(0);
  const bottomInset = selection ? cardHeight : sheetHeight;

  function showLocation(location: Schemas["Location"]): void {
    const isTown = location.kind === "town";
    setSelectedLocation(isTown ? undefined : location);
    mapRef.current?.moveCamera({
      center: location,
      zoom: isTown ? zoomLevels.area : getDetailZoom(location, streetTiles),
    });
  }

  return (
    <Screen>
      <PlacesMap
        mapRef={mapRef}
        initialCamera={initialCamera}
        zoom={viewport.zoom}
        placeMarkers={markers}
        selection={selection}
        devicePosition={device.position}
        bottomInset={bottomInset}
        onSelect={setSelectedLocation}
        onViewportChange={handleViewportChange}
      />
      <View style={[styles.overlay, { bottom: bottomInset }]}>
        <MapToolbar
          mapCenter={viewport.center}
          mapFilters={mapFilters}
          onSelectLocation={showLocation}
          onHeightChange={setToolbarHeight}
        />
        <MapStatus status={status} onRetry={retry} />
        <MapControls
          mapCenter={viewport.center}
          isLocating={device.isLocating}
          onCenterOnDevice={centerOnDevice}
        />
      </View>
      {selection ? (
        <SelectionCard
          selection={selection}
          devicePosition={device.position}
          onClose={() => setSelectedLocation(undefined)}
          onHeightChange={setCardHeight}
        />
      ) : (
        <NearbySheet
          nearby={nearby}
          origin={origin}
          locationFailure={device.failure}
          mapFilters={mapFilters}
          topInset={toolbarHeight}
          onRequestPosition={centerOnDevice}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", top: 0, right: 0, left: 0, pointerEvents: "box-none" },
});
