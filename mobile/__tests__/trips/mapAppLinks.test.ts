import { buildDirectionsUrl, buildTripLinks, type MapAppTarget } from "@/lib/trips/mapAppLinks";

const APPLE: MapAppTarget = { app: "apple", isInstalled: true, iosVersion: "18.4" };
const LEGACY_APPLE: MapAppTarget = { ...APPLE, iosVersion: "18.3.2" };
const GOOGLE: MapAppTarget = { app: "google", isInstalled: true };
const WAZE: MapAppTarget = { app: "waze", isInstalled: true };

function createPositions(count: number) {
  return Array.from({ length: count }, (_, index) => ({ lat: 40 + index, lon: -0.5 }));
}

test.each([
  [
    APPLE,
    "https://maps.apple.com/directions?source=40.000000%2C-0.500000&waypoint=41.000000%2C-0.500000&waypoint=42.000000%2C-0.500000&destination=43.000000%2C-0.500000&mode=driving",
  ],
  [
    GOOGLE,
    "https://www.google.com/maps/dir/?api=1&origin=40.000000%2C-0.500000&destination=43.000000%2C-0.500000&waypoints=41.000000%2C-0.500000%7C42.000000%2C-0.500000&travelmode=driving",
  ],
  [
    LEGACY_APPLE,
    "https://maps.apple.com/?saddr=40.000000%2C-0.500000&daddr=41.000000%2C-0.500000&dirflg=d",
  ],
  [WAZE, "https://waze.com/ul?ll=43.000000%2C-0.500000&navigate=yes"],
])("the first link of four stops for %j has the documented format", (target, expectedUrl) => {
  expect(buildTripLinks(target, createPositions(4))[0]?.url).toBe(expectedUrl);
});

test.each([
  [APPLE, "https://maps.apple.com/directions?destination=40.000000%2C-0.500000&mode=driving"],
  [LEGACY_APPLE, "https://maps.apple.com/?daddr=40.000000%2C-0.500000&dirflg=d"],
  [
    GOOGLE,
    "https://www.google.com/maps/dir/?api=1&destination=40.000000%2C-0.500000&travelmode=driving",
  ],
])("a link to one stop for %j names no origin", (target, expectedUrl) => {
  expect(buildDirectionsUrl(target, createPositions(1))).toBe(expectedUrl);
});

test.each([
  [GOOGLE, 10, "0-9"],
  [GOOGLE, 11, "0-9 9-10"],
  [APPLE, 25, "0-9 9-18 18-24"],
  [{ ...APPLE, iosVersion: "26.0" }, 10, "0-9"],
  [LEGACY_APPLE, 3, "0-1 1-2"],
  [{ ...LEGACY_APPLE, isInstalled: false }, 3, "0-2"],
  [{ ...GOOGLE, isInstalled: false }, 10, "0-4 4-8 8-9"],
  [WAZE, 25, "24-24"],
])("%j splits %i stops into the parts %s", (target, stopCount, expectedRanges) => {
  const parts = buildTripLinks(target, createPositions(stopCount));

  const ranges = parts.map((part) => `${part.firstStopIndex}-${part.lastStopIndex}`);
  expect(ranges.join(" ")).toBe(expectedRanges);
});
