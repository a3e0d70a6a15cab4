import * as ExpoLocation from "expo-location";

import { FIX_TIMEOUT_MS, location } from "@/adapters/location";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const library = jest.mocked(ExpoLocation);
const fix = { coords: { latitude: 45.9, longitude: 6.1 } } as ExpoLocation.LocationObject;
const located = { status: "located", position: { lat: 45.9, lon: 6.1 } };

function setPermission(status: string) {
  library.getForegroundPermissionsAsync.mockResolvedValue({ status } as never);
}

function setLastKnownFixAge(ageMs: number) {
  library.getLastKnownPositionAsync.mockImplementation(async ({ maxAge = Infinity } = {}) =>
    ageMs <= maxAge ? fix : null,
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  library.hasServicesEnabledAsync.mockResolvedValue(true);
  library.getCurrentPositionAsync.mockReset().mockResolvedValue(fix);
  setPermission("granted");
  setLastKnownFixAge(3_600_000);
});

test("getPosition returns the current fix", async () => {
  expect(await location.getPosition()).toEqual(located);
});

test("a recent fix is used without waiting for a new one", async () => {
  setLastKnownFixAge(5_000);

  expect(await location.getPosition()).toEqual(located);
  expect(library.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test("a denied permission is reported", async () => {
  setPermission("denied");

  expect(await location.getPosition()).toEqual({ status: "denied" });
});

test("disabled services are reported although iOS calls the permission denied", async () => {
  library.hasServicesEnabledAsync.mockResolvedValue(false);
  setPermission("denied");

  expect(await location.getPosition()).toEqual({ status: "services_off" });
});

test("a fix that never arrives ends as no_fix", async () => {
  library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const result = location.getPosition();

  await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);

  expect(await result).toEqual({ status: "no_fix" });
});

test("a failed fix falls back to one from five minutes ago", async () => {
  library.getCurrentPositionAsync.mockRejectedValue(new Error("Location unavailable"));
  setLastKnownFixAge(5 * 60_000);

  expect(await location.getPosition()).toEqual(located);
});
