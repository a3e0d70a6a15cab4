import type { Ref } from "react";

import type { Bounds } from "./bounds";
import type { Position } from "./position";

/** Points at each edge of the map that other views cover. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** A centre and zoom, or a box to fit. Both apply to the area inside `padding`. */
export type MapCamera =
  | { center: Position; zoom: number; padding?: MapPadding }
  | { bounds: Bounds; padding?: MapPadding };

export interface MapViewport {
  center: Position;
  zoom: number;
  bounds: Bounds;
}

/** A place type, or `position` for any other point: an event, a town or a picked position. */
export type PinIcon = "park" | "sleep" | "explore" | "position";

export type MapMarker = Position & { id: string } & (
    | { kind: "pin"; icon: PinIcon; isSelected?: boolean; isFavourite?: boolean; isDimmed?: boolean }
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
  ref?: Ref<MapViewHandle>;
  appearance: MapAppearance;
  initialCamera: MapCamera;
  /** The duration of `moveCamera`; 0 disables the animation. */
  animationDurationMs: number;
  markers?: readonly MapMarker[];
  lines?: readonly MapLine[];
  /** False disables every gesture. Defaults to true. */
  isInteractive?: boolean;
  /** Called for a tap that hits no marker. */
  onPress?: (position: Position) => void;
  onMarkerPress?: (markerId: string) => void;
  /** Called once the map has loaded and whenever the camera stops moving. */
  onViewportChange?: (viewport: MapViewport) => void;
}
