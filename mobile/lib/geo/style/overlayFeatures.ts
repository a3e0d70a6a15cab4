import type { Feature, FeatureCollection, GeoJsonProperties } from "geojson";

import { getNumberFormatter } from "@/lib/format/intl";

import type { MapLine, MapMarker } from "../mapView";
import { getDistanceM, type Position } from "../position";

export function buildMarkerFeatures(
  markers: readonly MapMarker[],
  language: string,
): FeatureCollection {
  return {
    type: "FeatureCollection",
    features: markers.map((marker) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [marker.lon, marker.lat] },
      properties: {
        markerId: marker.id,
        kind: marker.kind,
        ...getDrawingProperties(marker, language),
      },
    })),
  };
}

export function buildLineFeatures(lines: readonly MapLine[]): FeatureCollection {
  return {
    type: "FeatureCollection",
    features: lines
      // MapLibre Native rejects the whole source if one line has fewer than two points.
      .filter((line) => line.coordinates.length >= 2)
      .map(({ coordinates, isDashed = false }) => ({
        type: "Feature",
        geometry: { type: "LineString", coordinates },
        properties: { isDashed },
      })),
  };
}

/** Returns the id of the marker nearest to a tap, among the `features` inside its touch target. */
export function findPressedMarkerId(
  features: readonly Feature[],
  tap: Position,
): string | undefined {
  const candidates = features.flatMap(({ geometry, properties }) => {
    if (geometry.type !== "Point" || !properties || properties.kind === "device") return [];
    const [lon = 0, lat = 0] = geometry.coordinates;
    return { id: String(properties.markerId), distanceM: getDistanceM(tap, { lat, lon }) };
  });
  return candidates.sort((a, b) => a.distanceM - b.distanceM)[0]?.id;
}

function getDrawingProperties(marker: MapMarker, language: string): GeoJsonProperties {
  switch (marker.kind) {
    case "pin": {
      const { icon, isSelected = false, isFavourite = false, isDimmed = false } = marker;
      return { icon, isSelected, isFavourite, isDimmed };
    }
    case "cluster":
      return { count: marker.count, label: formatClusterCount(marker.count, language) };
    case "stop":
      return { label: String(marker.number) };
    case "device":
      return {};
  }
}

function formatClusterCount(count: number, language: string): string {
  if (count < 1000) return String(count);
  const maximumFractionDigits = count < 10_000 ? 1 : 0;
  return `${getNumberFormatter(language, { maximumFractionDigits }).format(count / 1000)}k`;
}
