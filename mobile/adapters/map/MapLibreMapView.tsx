import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Images,
  Layer,
  Map,
  type MapProps,
} from "@maplibre/maplibre-react-native";
import { type ReactElement, useEffect, useMemo, useRef, useState } from "react";

import { zoomLevels } from "@/lib/geo/camera";
import type { MapViewProps } from "@/lib/geo/mapView";
import { buildMapStyle } from "@/lib/geo/style/mapStyle";
import {
  buildLineFeatures,
  buildMarkerFeatures,
  findPressedMarkerId,
} from "@/lib/geo/style/overlayFeatures";
import {
  buildLineLayers,
  buildMarkerLayers,
  LINE_SOURCE,
  MARKER_SOURCE,
} from "@/lib/geo/style/overlayLayers";
import { pinImages } from "@/lib/geo/style/pinImages";

import { useMapAssets } from "./useMapAssets";

export function MapLibreMapView({
  appearance,
  camera,
  markers,
  lines,
  onPress,
  onMarkerPress,
  onCameraChange,
  onError,
}: MapViewProps): ReactElement | null {
  const assetUrls = useMapAssets(onError);
  const cameraRef = useRef<CameraRef>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const mapStyle = useMemo(
    () => assetUrls && buildMapStyle(appearance, assetUrls),
    [appearance, assetUrls],
  );
  const markerFeatures = useMemo(
    () => buildMarkerFeatures(markers, appearance.language),
    [markers, appearance.language],
  );
  const lineFeatures = useMemo(() => buildLineFeatures(lines), [lines]);

  useEffect(() => {
    // The camera's methods throw until the native map exists.
    if (!isLoaded) return;
    const { center, zoom, durationMs } = camera;
    const stop = { center: [center.lon, center.lat] satisfies [number, number], zoom };
    if (durationMs > 0) cameraRef.current?.easeTo({ ...stop, duration: durationMs });
    else cameraRef.current?.jumpTo(stop);
  }, [camera, isLoaded]);

  const handlePress: MapProps["onPress"] = (event) => {
    // A press on the marker source would otherwise bubble up to the map as a second press.
    event.stopPropagation();
    const [lon, lat] = event.nativeEvent.lngLat;
    const features = "features" in event.nativeEvent ? event.nativeEvent.features : [];
    const markerId = findPressedMarkerId(features, { lat, lon });
    if (markerId && onMarkerPress) onMarkerPress(markerId);
    else onPress?.({ lat, lon });
  };

  const handleRegionChange: MapProps["onRegionDidChange"] = ({ nativeEvent: { center, zoom } }) => {
    // Before the style has loaded, the map reports its default camera at 0°, 0°.
    if (isLoaded) onCameraChange({ center: { lon: center[0], lat: center[1] }, zoom });
  };

  if (!mapStyle) return null;
  return (
    <Map
      mapStyle={mapStyle}
      // A surface view ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onPress={handlePress}
      onRegionDidChange={handleRegionChange}
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
    >
      <Camera
        ref={cameraRef}
        initialViewState={{ center: [camera.center.lon, camera.center.lat], zoom: camera.zoom }}
        minZoom={zoomLevels.minimum}
        maxZoom={zoomLevels.maximum}
      />
      <Images images={pinImages} />
      <GeoJSONSource id={LINE_SOURCE} data={lineFeatures}>
        {buildLineLayers(appearance).map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
      <GeoJSONSource id={MARKER_SOURCE} data={markerFeatures} onPress={handlePress}>
        {buildMarkerLayers(appearance).map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
    </Map>
  );
}
