import type { Position } from "@/lib/geo/position";

export const MAP_APPS = ["apple", "google", "waze"] as const;

export type MapApp = (typeof MAP_APPS)[number];

export const MAP_APP_NAMES: Record<MapApp, string> = {
  apple: "Apple Maps",
  google: "Google Maps",
  waze: "Waze",
};

/** Where a link will open, which decides its format and how many stops it can carry. */
export interface MapAppTarget {
  app: MapApp;
  /** False means that the link opens in a browser. */
  isInstalled: boolean;
  /** For example "18.3.1". Absent on Android. */
  iosVersion?: string;
}

/** One link of a trip. The next part starts at this part's last stop. */
export interface TripLinkPart {
  url: string;
  firstStopIndex: number;
  lastStopIndex: number;
}

const MAX_LINK_STOP_COUNT = 10;
/** Google Maps in a mobile browser takes an origin, three waypoints and a destination. */
const GOOGLE_BROWSER_STOP_COUNT = 5;
const LEGACY_APPLE_STOP_COUNT = 2;

/** Splits a trip into the links that cover it. Waze takes no route, so it gets the last stop only. */
export function buildTripLinks(target: MapAppTarget, stops: Position[]): TripLinkPart[] {
  const buildPart = (firstStopIndex: number, lastStopIndex: number): TripLinkPart => ({
    url: buildDirectionsUrl(target, stops.slice(firstStopIndex, lastStopIndex + 1)),
    firstStopIndex,
    lastStopIndex,
  });
  const lastIndex = stops.length - 1;
  if (target.app === "waze") return [buildPart(lastIndex, lastIndex)];

  const legsPerPart = getMaxStopCount(target) - 1;
  return Array.from({ length: Math.ceil(lastIndex / legsPerPart) }, (_, partIndex) =>
    buildPart(partIndex * legsPerPart, Math.min((partIndex + 1) * legsPerPart, lastIndex)),
  );
}

/** Builds a driving link through `stops`. With one stop it starts at the device's position. */
export function buildDirectionsUrl(target: MapAppTarget, stops: Position[]): string {
  const waypoints = stops.map(({ lat, lon }) => `${lat.toFixed(6)},${lon.toFixed(6)}`);
  const destination = waypoints.pop();
  const origin = waypoints.shift();

  if (target.app === "waze") {
    return buildUrl("https://waze.com/ul", { ll: destination, navigate: "yes" });
  }
  if (target.app === "google") {
    return buildUrl("https://www.google.com/maps/dir/", {
      api: "1",
      origin,
      destination,
      waypoints: waypoints.join("|"),
      travelmode: "driving",
    });
  }
  if (isLegacyAppleMaps(target)) {
    return buildUrl("https://maps.apple.com/", { saddr: origin, daddr: destination, dirflg: "d" });
  }
  return buildUrl("https://maps.apple.com/directions", {
    source: origin,
    waypoint: waypoints,
    destination,
    mode: "driving",
  });
}

function getMaxStopCount(target: MapAppTarget): number {
  if (target.app === "google" && !target.isInstalled) return GOOGLE_BROWSER_STOP_COUNT;
  return isLegacyAppleMaps(target) ? LEGACY_APPLE_STOP_COUNT : MAX_LINK_STOP_COUNT;
}

/** Apple Maps reads `/directions` links, the only ones with waypoints, from iOS 18.4. */
function isLegacyAppleMaps({ app, isInstalled, iosVersion }: MapAppTarget): boolean {
  if (app !== "apple" || !isInstalled || iosVersion === undefined) return false;
  const [major = 0, minor = 0] = iosVersion.split(".").map(Number);
  return major < 18 || (major === 18 && minor < 4);
}

/** Omits empty parameters and repeats a parameter whose value is an array. */
function buildUrl(baseUrl: string, query: Record<string, string | string[] | undefined>): string {
  const parameters = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().flatMap((value) => (value ? [`${name}=${encodeURIComponent(value)}`] : [])),
  );
  return `${baseUrl}?${parameters.join("&")}`;
}
