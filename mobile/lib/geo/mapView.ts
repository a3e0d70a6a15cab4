import type { Bounds } from "./bounds";
import type { Position } from "./position";

/** Points at each edge of the map that other views cover. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface CameraPosition {
  center: Position;
  zoom: number;
}

/** A centre and zoom, or a box to fit. Both apply to the area inside `padding`. */
export type MapCamera = (CameraPosition | { bounds: Bounds }) & { padding?: MapPadding };

export interface MapViewport extends CameraPosition {
  bounds: Bounds;
}

/** A place type, or `position` for any other point: an event, a town or a picked position. */
export type PinIcon = "park" | "sleep" | "explore" | "position";

export type MapMarker = Position & { id: string } & (
    | {
        kind: "pin";
        icon: PinIcon;
        isSelected?: boolean;
        isFavourite?: boolean;
        isDimmed?: boolean;
      }
    | { kind: "cluster"; count: number }
    | { kind: "stop"; number: number }
    | { kind: "device" }
  );

export interface MapLine {
  /** `[lon, lat]` pairs, as in a route's `geometry`. */
  coordinates: number[][];
  isDashed?: boolean;
}

export interface StreetTileSource {
  /** A template with `{z}`, `{x}` and `{y}`. */
  url: string;
  bounds: Bounds;
  maxZoom: number;
}

export interface MapAppearance {
  colorScheme: "dark" | "light";
  /** Selects the names of countries. */
  language: string;
  streetTiles?: StreetTileSource;
}

export interface MapViewHandle {
  moveCamera(camera: MapCamera): void;
}

/** The contract of a map adapter. The map fills its parent; screens use it through `AppMap`. */
export interface MapViewProps {
  appearance: MapAppearance;
  /** The map moves whenever this is a new object. Gestures move it in between. */
  camera: CameraPosition & { durationMs: number };
  markers: readonly MapMarker[];
  lines: readonly MapLine[];
  /** Called for a tap that hits no marker. */
  onPress?: (position: Position) => void;
  onMarkerPress?: (markerId: string) => void;
  /** Called whenever the camera stops moving. */
  onCameraChange: (camera: CameraPosition) => void;
  /** Called if the map cannot be drawn at all, such as on a device without free storage. */
  onError: (error: unknown) => void;
}
