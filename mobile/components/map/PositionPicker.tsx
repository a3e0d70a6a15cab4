import { type ReactElement, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { radii } from "@/constants/theme";
import { useApi } from "@/hooks/useApi";
import { useDevicePosition } from "@/hooks/useDevicePosition";
import { describePosition } from "@/lib/api/geocoding";
import type { Schemas } from "@/lib/api/types";
import { EUROPE_CAMERA, getDetailZoom, zoomLevels } from "@/lib/geo/camera";
import type { CameraPosition, MapMarker, MapViewHandle } from "@/lib/geo/mapView";
import { formatPosition, type Position } from "@/lib/geo/position";

import { AppMap } from "./AppMap";
import { LocationNotice } from "./LocationNotice";
import { LocationSearch } from "./LocationSearch";
import { useMapAppearance } from "./useMapAppearance";

interface PositionPickerProps {
  isOpen: boolean;
  /** Where the map opens. */
  initialPosition?: Position;
  onPick: (location: Schemas["Location"]) => void;
  /** Also called after `onPick`. */
  onClose: () => void;
}

/** Picks a position by search, pasted coordinates, the device's position or a tap on the map. */
export function PositionPicker({
  isOpen,
  initialPosition,
  onPick,
  onClose,
}: PositionPickerProps): ReactElement {
  const { t } = useTranslation("places");

  function pickLocation(location: Schemas["Location"]): void {
    onPick(location);
    onClose();
  }

  return (
    <Sheet
      isFullHeight
      isScrollable={false}
      isOpen={isOpen}
      title={t("picker.title")}
      onClose={onClose}
    >
      <PickerContent initialPosition={initialPosition} onPick={pickLocation} />
    </Sheet>
  );
}

function PickerContent({
  initialPosition,
  onPick,
}: Pick<PositionPickerProps, "initialPosition" | "onPick">): ReactElement {
  const { t } = useTranslation("places");
  const api = useApi();
  const { streetTiles } = useMapAppearance();
  const { failure, isLocating, requestPosition } = useDevicePosition();
  const mapRef = useRef<MapViewHandle>(null);
  const [location, setLocation] = useState<Schemas["Location"]>();
  // Search results replace the map, which then mounts again with this camera.
  const [camera, setCamera] = useState<CameraPosition>(
    initialPosition ? { center: initialPosition, zoom: zoomLevels.town } : EUROPE_CAMERA,
  );
  const markers = useMemo(
    (): MapMarker[] =>
      location
        ? [{ ...location, kind: "pin", id: "position", icon: "position", isSelected: true }]
        : [],
    [location],
  );

  function centerMap({ lat, lon }: Position): void {
    const nextCamera = { center: { lat, lon }, zoom: getDetailZoom({ lat, lon }, streetTiles) };
    setCamera(nextCamera);
    mapRef.current?.moveCamera(nextCamera);
  }

  function selectSearchResult(result: Schemas["Location"]): void {
    centerMap(result);
    setLocation(result);
  }

  async function selectPosition(position: Position): Promise<void> {
    const unlabelled: Schemas["Location"] = {
      ...position,
      kind: "coordinates",
      label: formatPosition(position),
    };
    setLocation(unlabelled);
    const labelled = await describePosition(api, position);
    setLocation((current) => (current === unlabelled ? labelled : current));
  }

  async function selectDevicePosition(): Promise<void> {
    const result = await requestPosition();
    if (result.status !== "located") return;
    centerMap(result.position);
    await selectPosition(result.position);
  }

  const mapContent = (
    <>
      <Button
        isInBar
        variant="secondary"
        icon="locate"
        label={t("picker.useDevice")}
        isLoading={isLocating}
        onPress={selectDevicePosition}
      />
      {failure && !location && <LocationNotice failure={failure} />}
      <View style={styles.map}>
        <AppMap
          ref={mapRef}
          accessibilityLabel={t("map.label")}
          initialCamera={camera}
          markers={markers}
          onPress={(position) => void selectPosition(position)}
          onViewportChange={({ center, zoom }) => setCamera({ center, zoom })}
        />
      </View>
      <ListRow
        icon={location ? "location" : "hand-left-outline"}
        title={location?.label ?? t("picker.tapHint")}
        subtitle={location ? formatPosition(location) : t("picker.pasteHint")}
      />
      <Button
        label={t("picker.confirm")}
        disabled={!location}
        onPress={() => location && onPick(location)}
      />
    </>
  );
  return (
    <LocationSearch near={camera.center} idleContent={mapContent} onSelect={selectSearchResult} />
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden", borderRadius: radii.card },
});
