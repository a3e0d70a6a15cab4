import * as Location from "expo-location";

import type { LocationPermission, LocationService, PositionResult } from "@/lib/services";

export const FIX_TIMEOUT_MS = 15_000;
const RECENT_FIX = { maxAge: 30_000, requiredAccuracy: 100 };
const FALLBACK_FIX = { maxAge: 10 * 60_000 };

export const location: LocationService = {
  getPermission,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  getPosition: () => locateDevice().catch((): PositionResult => ({ status: "no_fix" })),
};

async function getPermission(): Promise<LocationPermission> {
  return (await Location.getForegroundPermissionsAsync()).status;
}

async function locateDevice(): Promise<PositionResult> {
  // With location services off, iOS also reports the permission as denied.
  if (!(await Location.hasServicesEnabledAsync())) return { status: "services_off" };
  if ((await getPermission()) !== "granted") return { status: "denied" };

  const fix =
    (await Location.getLastKnownPositionAsync(RECENT_FIX)) ??
    (await requestFix()) ??
    (await Location.getLastKnownPositionAsync(FALLBACK_FIX));
  if (!fix) return { status: "no_fix" };
  return { status: "located", position: { lat: fix.coords.latitude, lon: fix.coords.longitude } };
}

/** Resolves to `null` on a failure and after `FIX_TIMEOUT_MS`; the library has no timeout. */
function requestFix(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    // Below `High`, Android uses cell towers and Wi-Fi, which are absent off-grid.
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
