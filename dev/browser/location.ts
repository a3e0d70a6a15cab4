import type { LocationPermission, LocationService, PositionResult } from "@/lib/services";

import { DEFAULT_POSITION } from "../defaultPosition";

const FIX_TIMEOUT_MS = 3_000;

export const location: LocationService = {
  getPermission,
  requestPermission: async () => ((await requestFix()).status === "denied" ? "denied" : "granted"),
  getPosition: async () =>
    (await getPermission()) === "granted" ? requestFix() : { status: "denied" },
};

async function getPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  return state === "prompt" ? "undetermined" : state;
}

/** Prompts for permission if necessary. A computer without a fix gets `DEFAULT_POSITION`. */
function requestFix(): Promise<PositionResult> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ status: "located", position: { lat: coords.latitude, lon: coords.longitude } }),
      (error) =>
        resolve(
          error.code === error.PERMISSION_DENIED
            ? { status: "denied" }
            : { status: "located", position: DEFAULT_POSITION },
        ),
      { timeout: FIX_TIMEOUT_MS },
    ),
  );
}
