import { useFocusEffect } from "@react-navigation/native";
import { type RefObject, useCallback, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { useServices } from "@/contexts/ServicesContext";
import { useAccountScope } from "@/hooks/useAccountScope";
import { type DevicePosition, useDevicePosition } from "@/hooks/useDevicePosition";
import { useLatestCallback } from "@/hooks/useLatestCallback";
import { useConfirm } from "@/hooks/useOverlays";
import { EUROPE_CAMERA, getViewport, zoomLevels } from "@/lib/geo/camera";
import type { CameraPosition, MapViewHandle, MapViewport } from "@/lib/geo/mapView";
import { getDistanceM, type Position } from "@/lib/geo/position";
import { readJson, writeJson } from "@/lib/storage";

const CAMERA_STORAGE_KEY = "mapCamera";
/** The map libraries round the centre that they report. */
const MOVE_TOLERANCE_M = 100;

interface MapCameraState {
  initialCamera: CameraPosition;
  viewport: MapViewport;
  device: DevicePosition;
  /** True on the very first open, until the device has answered or the member has moved the map. */
  isAwaitingPosition: boolean;
  handleViewportChange: (viewport: MapViewport) => void;
  /** Shows a dialog if the position is unavailable. */
  centerOnDevice: () => void;
}

/** Opens the map where it was left, then moves it to the device unless the member was faster. */
export function useMapCamera(mapRef: RefObject<MapViewHandle | null>): MapCameraState {
  const { t } = useTranslation("places");
  const { appState, links, location } = useServices();
  const { storage } = useAccountScope();
  const confirm = useConfirm();
  const windowSize = useWindowDimensions();
  const device = useDevicePosition();
  const { requestPosition, refreshPosition } = device;
  const [initialCamera] = useState(
    () => readJson<CameraPosition>(storage, CAMERA_STORAGE_KEY) ?? EUROPE_CAMERA,
  );
  const [viewport, setViewport] = useState(() => getViewport(initialCamera, windowSize));
  const hasMoved = getDistanceM(viewport.center, initialCamera.center) > MOVE_TOLERANCE_M;

  const centerMap = useLatestCallback((center: Position) => {
    mapRef.current?.moveCamera({ center, zoom: Math.max(viewport.zoom, zoomLevels.area) });
  });
  const centerUnmovedMap = useLatestCallback((center: Position) => {
    if (!hasMoved) centerMap(center);
  });

  useEffect(() => {
    void location
      .getPermission()
      .then((permission) => (permission === "undetermined" ? requestPosition() : refreshPosition()))
      .then((result) => result.status === "located" && centerUnmovedMap(result.position));
  }, [location, requestPosition, refreshPosition, centerUnmovedMap]);

  // The van moves, and the member may have changed the permission in the system settings.
  const wasFocusedRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (wasFocusedRef.current) void refreshPosition();
      wasFocusedRef.current = true;
      return appState.subscribe((isForeground) => isForeground && void refreshPosition());
    }, [appState, refreshPosition]),
  );

  async function centerOnDevice(): Promise<void> {
    const result = await requestPosition();
    if (result.status === "located") return centerMap(result.position);
    const isConfirmed = await confirm({
      title: t(`location.${result.status}.title`),
      message: t(`location.${result.status}.message`),
      confirmLabel: t(`location.${result.status}.action`),
    });
    if (isConfirmed) await (result.status === "denied" ? links.openSettings() : centerOnDevice());
  }

  function handleViewportChange(nextViewport: MapViewport): void {
    setViewport(nextViewport);
    writeJson(storage, CAMERA_STORAGE_KEY, {
      center: nextViewport.center,
      zoom: nextViewport.zoom,
    });
  }

  const isAwaitingPosition =
    initialCamera === EUROPE_CAMERA && !hasMoved && !device.position && !device.failure;
  return {
    initialCamera,
    viewport,
    device,
    isAwaitingPosition,
    handleViewportChange,
    centerOnDevice: () => void centerOnDevice(),
  };
}
