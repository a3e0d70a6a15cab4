import { Map as MapLibreMap, type MapMouseEvent, type StyleSpecification } from "maplibre-gl";
import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";

import { sizes } from "@/constants/theme";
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

import { addPinImages, browserAssetUrls, registerMapProtocols } from "./browserMapAssets";

registerMapProtocols();

/** Draws the phone's tiles and style with maplibre-gl. `data-idle` tells tests that it is drawn. */
export function BrowserMapView(props: MapViewProps): ReactElement {
  const { appearance, camera, markers, lines, onPress, onMarkerPress, onCameraChange, onError } =
    props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap>();

  const handleClick = useEffectEvent(({ target: map, point, lngLat }: MapMouseEvent) => {
    const radius = sizes.touchTarget / 2;
    const features = map
      .queryRenderedFeatures([
        [point.x - radius, point.y - radius],
        [point.x + radius, point.y + radius],
      ])
      .filter((feature) => feature.source === MARKER_SOURCE);
    const position = { lat: lngLat.lat, lon: lngLat.wrap().lng };
    const markerId = findPressedMarkerId(features, position);
    if (markerId && onMarkerPress) onMarkerPress(markerId);
    else onPress?.(position);
  });

  const handleMoveEnd = useEffectEvent((map: MapLibreMap) => {
    const { lat, lng } = map.getCenter().wrap();
    onCameraChange({ center: { lat, lon: lng }, zoom: map.getZoom() });
  });

  const createMap = useEffectEvent(
    (container: HTMLElement) =>
      new MapLibreMap({
        container,
        style: buildMapStyle(appearance, browserAssetUrls) as StyleSpecification,
        center: camera.center,
        zoom: camera.zoom,
        minZoom: zoomLevels.minimum,
        maxZoom: zoomLevels.maximum,
        attributionControl: false,
        dragRotate: false,
        touchPitch: false,
        fadeDuration: 0,
      }),
  );

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const map = createMap(container);
    const controller = new AbortController();
    map.touchZoomRotate.disableRotation();
    map.on("click", (event) => handleClick(event));
    map.on("moveend", () => handleMoveEnd(map));
    map.on("render", () => container.setAttribute("data-idle", "false"));
    map.on("idle", () =>
      container.setAttribute("data-idle", String(Boolean(map.getSource(MARKER_SOURCE)))),
    );
    void map.once("style.load", () => {
      addPinImages(map, controller.signal).then(() => setLoadedMap(map), onError);
    });
    return () => {
      controller.abort();
      map.remove();
    };
  }, [onError]);

  useEffect(() => {
    const style = buildMapStyle(appearance, browserAssetUrls);
    style.sources[LINE_SOURCE] = { type: "geojson", data: buildLineFeatures(lines) };
    style.sources[MARKER_SOURCE] = {
      type: "geojson",
      data: buildMarkerFeatures(markers, appearance.language),
    };
    style.layers.push(...buildLineLayers(appearance), ...buildMarkerLayers(appearance));
    // setStyle applies only the difference to the current style.
    loadedMap?.setStyle(style as StyleSpecification, { validate: false });
  }, [loadedMap, appearance, lines, markers]);

  useEffect(() => {
    loadedMap?.easeTo({ center: camera.center, zoom: camera.zoom, duration: camera.durationMs });
  }, [loadedMap, camera]);

  return <div ref={containerRef} data-testid="map" style={containerStyle} />;
}

const containerStyle: CSSProperties = {
  position: "absolute",
  inset: 0,
  overflow: "hidden",
  isolation: "isolate",
  touchAction: "none",
};
