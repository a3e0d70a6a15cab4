import { Appearance, AppState } from "react-native";

import { appState, createId, getDeviceLocales, setColorScheme } from "@/adapters/device";

jest.mock("expo-clipboard", () => ({}));
jest.mock("expo-crypto", () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(0xff) }));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "de-CH" }, { languageTag: "en-US" }],
}));
jest.mock("react-native", () => ({
  Appearance: { setColorScheme: jest.fn() },
  AppState: { addEventListener: jest.fn() },
}));

test("an id is a version 4 UUID of expo-crypto's bytes", () => {
  expect(createId()).toBe("ffffffff-ffff-4fff-bfff-ffffffffffff");
});

test("the device's locales keep their order of preference", () => {
  expect(getDeviceLocales()).toEqual(["de-CH", "en-US"]);
});

test("the inactive state of iOS is not reported as the background", () => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const emitState = jest.mocked(AppState.addEventListener).mock.lastCall![1];

  for (const state of ["inactive", "background", "active"] as const) emitState(state);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test.each([
  ["dark", "dark"],
  ["system", "unspecified"],
] as const)("the %s appearance sets the native scheme %s", (appearance, expectedScheme) => {
  setColorScheme(appearance);

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
